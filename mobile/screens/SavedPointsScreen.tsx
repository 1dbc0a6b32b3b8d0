import type { ReactNode } from 'react';

import { NoSavedPoints } from '@/components/account/NoSavedPoints';
import { SavedPointRow } from '@/components/account/SavedPointRow';
import { EntryList } from '@/components/outbox/EntryList';
import { Page } from '@/components/ui/Page';
import { useSavedPoints } from '@/lib/hooks/useSavedPoints';
import { t } from '@/lib/i18n';

export function SavedPointsScreen(): ReactNode {
  const savedPoints = useSavedPoints();
  return (
    <Page title={t('account.saved.title')}>
      <EntryList
        list={savedPoints}
        renderEntry={(entry) => <SavedPointRow {...entry} />}
        emptyState={<NoSavedPoints />}
      />
    </Page>
  );
}
