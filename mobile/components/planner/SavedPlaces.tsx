import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/lib/i18n';

import type { PlaceListProps } from './PlaceRow';

export function SavedPlaces(_listProps: PlaceListProps): ReactNode {
  return (
    <EmptyState
      icon="bookmark-outline"
      title={t('planner.saved.emptyTitle')}
      message={t('planner.saved.emptyMessage')}
    />
  );
}
