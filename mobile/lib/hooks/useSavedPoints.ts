import type { Point } from '@pedalane/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useOutbox, useOutboxItems } from '@/contexts/OutboxContext';
import { useSignedInUser } from '@/contexts/SessionContext';
import { fetchSavedPoints } from '@/lib/api/account';
import { mergeListEntries, type ListEntry } from '@/lib/outbox/listEntries';
import { createRecord, type WriteOfKind } from '@/lib/outbox/outboxItem';

import { useAccountList, type AccountList } from './useAccountList';

export type SavedPointEntry = ListEntry<WriteOfKind<'savedPoint'>, Point>;

/** Last saved first, retired points included. Empty for a guest. */
export function useSavedPoints(): AccountList<SavedPointEntry> {
  const enabled = useSignedInUser() !== null;
  const query = useAccountList('savedPoints', fetchSavedPoints, { enabled });
  const items = useOutboxItems(['savedPoint']);
  return { query, entries: mergeListEntries(query.data ?? [], items, convertToWrite) };
}

/** The mutation takes whether `point` is to be saved. It fails only if the phone cannot store it. */
export function useSetPointSaved(point: Point): UseMutationResult<void, Error, boolean> {
  const outbox = useOutbox();
  const record = createRecord(point.id, convertToWrite(point));
  return useMutation({
    mutationFn: (isSaved) => (isSaved ? outbox.saveRecord(record) : outbox.deleteRecord(record)),
  });
}

function convertToWrite(point: Point): WriteOfKind<'savedPoint'> {
  return { kind: 'savedPoint', point };
}
