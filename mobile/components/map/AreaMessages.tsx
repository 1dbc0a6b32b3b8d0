import type { ReactNode } from 'react';

import { FloatingNotice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import type { AreaState } from '@/lib/hooks/useAreaState';
import { t } from '@/lib/i18n';

import { MapHint } from './MapHint';

interface AreaNoticeProps extends AreaState {
  onAddPoint: () => void;
}

/** The states of an area that need no action. */
export function AreaHint({ status, hasPoints }: AreaState): ReactNode {
  const isAnnounced = status === 'truncated' || status === 'noMatch';
  useAnnouncement(isAnnounced ? t(`map.hint.${status}`) : undefined);

  switch (status) {
    case 'loading':
      return hasPoints ? null : <MapHint text={t('map.hint.loading')} />;
    case 'truncated':
      return <MapHint icon="magnify-plus-outline" text={t('map.hint.truncated')} />;
    case 'noMatch':
      return <MapHint icon="filter-variant" text={t('map.hint.noMatch')} />;
    default:
      return null;
  }
}

/** The states of an area that offer an action. */
export function AreaNotice({
  status,
  hasPoints,
  retryRequests,
  onAddPoint,
}: AreaNoticeProps): ReactNode {
  const retryAction = { label: t('common.retry'), onPress: retryRequests };

  switch (status) {
    case 'offline':
      return (
        <FloatingNotice
          icon="wifi-off"
          tone="neutral"
          title={t('common.noConnection')}
          message={t(hasPoints ? 'map.offline' : 'common.noConnectionHint')}
          action={retryAction}
        />
      );
    case 'failed':
      return (
        <FloatingNotice
          icon="alert-circle-outline"
          tone="danger"
          title={t('map.loadFailed')}
          action={retryAction}
        />
      );
    case 'empty':
      return (
        <FloatingNotice
          icon="map-marker-plus-outline"
          title={t('map.emptyArea.title')}
          message={t('map.emptyArea.message')}
          action={{ label: t('map.emptyArea.action'), onPress: onAddPoint }}
        />
      );
    default:
      return null;
  }
}
