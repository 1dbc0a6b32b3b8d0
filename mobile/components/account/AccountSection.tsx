import { useState, type ReactNode } from 'react';

import { ConfirmActionSheet } from '@/components/forms/ConfirmActionSheet';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useSessionStore } from '@/contexts/SessionContext';
import { useAccountActions } from '@/lib/hooks/useAccountActions';
import { t } from '@/lib/i18n';

/** Sign-out and account deletion. Both ask first. */
export function AccountSection({ userId }: { userId: string }): ReactNode {
  const { endSession } = useSessionStore();
  const { deleteAllData } = useAccountActions();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <ListSection>
        <ListRow
          isDestructive
          icon="logout"
          title={t('account.signOut.action')}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title={t('account.deletion.action')}
          onPress={() => setOpenSheet('deletion')}
        />
      </ListSection>
      {openSheet === 'signOut' && (
        <ConfirmActionSheet
          title={t('account.signOut.title')}
          message={t('account.signOut.message')}
          confirmLabel={t('account.signOut.confirm')}
          onConfirm={endSession}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'deletion' && (
        <ConfirmActionSheet
          title={t('account.deletion.title')}
          message={t('account.deletion.message')}
          confirmLabel={t('account.deletion.confirm')}
          onConfirm={() => deleteAllData(userId)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
