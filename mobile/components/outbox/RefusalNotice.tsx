import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { DuplicateSheet } from '@/components/contributions/DuplicateSheet';
import { ErrorText } from '@/components/forms/ErrorText';
import { AppButton, type ButtonAction } from '@/components/ui/AppButton';
import { useOutbox } from '@/contexts/OutboxContext';
import { describeRequestError } from '@/lib/api/requestError';
import { t } from '@/lib/i18n';
import { parseDuplicateWarning, type DuplicateWarning } from '@/lib/outbox/duplicateWarning';
import type { OutboxItem } from '@/lib/outbox/outboxItem';

import { EntryNote } from './EntryNote';

/** The server's message about a refused item, with the action that settles it. Key it by item. */
export function RefusalNotice({ item }: { item: OutboxItem }): ReactNode {
  const outbox = useOutbox();
  const resend = useMutation({ mutationFn: outbox.saveRecord });
  const discard = useMutation({ mutationFn: outbox.discardChange });
  const [openWarning, setOpenWarning] = useState<DuplicateWarning>();
  const storageError = resend.error ?? discard.error;
  if (!item.refusal) return null;

  const warning = parseDuplicateWarning(item.write, item.refusal);
  const actions: ButtonAction[] = [];
  if (warning) {
    actions.push({
      label: t('contributions.duplicate.review'),
      onPress: () => setOpenWarning(warning),
    });
  }
  if (item.resourceId !== null || item.isDeleted) {
    actions.push({
      label: t('contributions.item.discardChange'),
      onPress: () => discard.mutate(item),
    });
  } else if (!warning) {
    actions.push({ label: t('contributions.item.sendAgain'), onPress: () => resend.mutate(item) });
  }

  return (
    <>
      <EntryNote isError title={getRefusalTitle(item)} text={item.refusal.message} />
      {actions.map((action) => (
        <AppButton key={action.label} size="small" variant="secondary" {...action} />
      ))}
      {storageError && <ErrorText message={describeRequestError(storageError)} />}
      {openWarning && (
        <DuplicateSheet
          warning={openWarning}
          onConfirm={() => resend.mutate({ ...item, write: openWarning.confirmedWrite })}
          onClose={() => setOpenWarning(undefined)}
        />
      )}
    </>
  );
}

function getRefusalTitle({ isDeleted, resourceId }: OutboxItem): string {
  if (isDeleted) return t('contributions.item.deletionRefused');
  return t(resourceId ? 'contributions.item.changeRefused' : 'contributions.item.refused');
}
