import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { t } from '@/lib/i18n';

import { ConfirmActionSheet } from './ConfirmActionSheet';

interface DiscardGuardProps {
  hasUnsavedInput: boolean;
  /** Runs before the screen closes. If it rejects, the screen stays. */
  onDiscard?: () => Promise<void>;
}

/** Asks before the back button, the back gesture or any other navigation closes the screen. */
export function DiscardGuard({ hasUnsavedInput, onDiscard }: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmActionSheet
        title={t('contributions.form.discardTitle')}
        message={t('contributions.form.discardMessage')}
        confirmLabel={t('contributions.form.discard')}
        cancelLabel={t('contributions.form.keepEditing')}
        onConfirm={async () => {
          await onDiscard?.();
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
