import type { ReactNode } from 'react';

import { InlineNotice, type NoticeProps } from '@/components/ui/Notice';
import { ConnectionError, describeRequestError } from '@/lib/api/requestError';
import type { FailedRouteSearch } from '@/lib/hooks/useRouteSearch';
import { t } from '@/lib/i18n';
import { LocationTimeoutError } from '@/lib/planner/resolveTrip';

export function SearchFailureNotice({ search }: { search: FailedRouteSearch }): ReactNode {
  return <InlineNotice tone="warning" {...describeFailure(search)} />;
}

function describeFailure({ error, noRouteReason }: FailedRouteSearch): NoticeProps {
  if (error instanceof ConnectionError) {
    return {
      icon: 'wifi-off',
      title: t('common.noConnection'),
      message: t('common.noConnectionHint'),
    };
  }
  if (error instanceof LocationTimeoutError) {
    return {
      icon: 'crosshairs-question',
      title: t('planner.locationTimeout.title'),
      message: t('planner.locationTimeout.message'),
    };
  }
  if (noRouteReason === 'sameOriginAndDestination') {
    return {
      icon: 'map-marker-multiple',
      title: t('planner.samePlace.title'),
      message: t('planner.samePlace.message'),
    };
  }
  return {
    icon: 'map-marker-off',
    title: t('planner.noRoute'),
    message: error
      ? describeRequestError(error)
      : noRouteReason && t(`planner.noRouteReason.${noRouteReason}`),
  };
}
