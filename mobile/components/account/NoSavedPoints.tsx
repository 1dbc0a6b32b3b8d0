import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useSignedInUser } from '@/contexts/SessionContext';
import { t } from '@/lib/i18n';

import { SignedOutState } from './SignedOutState';

export function NoSavedPoints(): ReactNode {
  const user = useSignedInUser();
  return user ? (
    <EmptyState
      icon="bookmark-outline"
      title={t('planner.saved.emptyTitle')}
      message={t('planner.saved.emptyMessage')}
    />
  ) : (
    <SignedOutState
      icon="bookmark-outline"
      title={t('account.saved.signedOutTitle')}
      message={t('account.saved.signedOutMessage')}
    />
  );
}
