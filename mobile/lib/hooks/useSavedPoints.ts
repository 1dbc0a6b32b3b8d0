import type { Point } from '@pedalane/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useEffect } from 'react';

import { useLocalStore } from '@/contexts/LocalStoreContext';
import { useOutbox, useOutboxItems } from '@/contexts/OutboxContext';
import { useSignedInUser } from '@/contexts/SessionContext';
import { fetchSavedPoints } from '@/lib/api/account';
import { selectPointsToStore } from '@/lib/map/pointCache';
import { mergeListEntries, type ListEntry } from '@/lib/outbox/listEntries';
import { createRecord, type WriteOfKind } from '@/lib/outbox/outboxItem';
import { savedPointsEntry } from '@/lib/session/savedPointsEntry';

import { useAccountList, type AccountList } from './useAccountList';

export type SavedPointEntry = ListEntry<WriteOfKind<'savedPoint'>, Point>;

/** Last saved first, retired points included. Empty for a guest. */
export function useSavedPoints(): AccountList<SavedPointEntry> {
  const store = useLocalStore();
  const userId = useSignedInUser()?.id;
  const query = useAccountList('savedPoints', fetchSavedPoints, { enabled: userId !== undefined });
  const storedList = store.getValue(savedPointsEntry);
  const items = useOutboxItems(['savedPoint']);

  useEffect(() => {
    if (!userId || !query.data) return;
    const points = selectPointsToStore(query.data);
    // After a failed write, an offline launch only shows an older list.
    store.updateValue(savedPointsEntry, () => ({ userId, points })).catch(noop);
  }, [query.data, store, userId]);

  const storedPoints = storedList && storedList.userId === userId ? storedList.points : [];
  return { query, entries: mergeListEntries(query.data ?? storedPoints, items, convertToWrite) };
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
