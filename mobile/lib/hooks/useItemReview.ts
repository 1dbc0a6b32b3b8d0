import type { QueueItem } from '@pedalane/core';
import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useHttpClient } from '@/contexts/ApiContext';
import { useServices } from '@/contexts/ServicesContext';
import { fetchQueueItem, postDecision, type Decision } from '@/lib/api/moderation';
import { ResponseError } from '@/lib/api/requestError';
import { createDecisionOutcome, type DecisionOutcome } from '@/lib/moderation/decisionOutcome';
import { findConflict, type ItemConflict } from '@/lib/moderation/itemConflict';
import { invalidatePointQueries, QUEUE_ITEM_KEY, QUEUE_KEY } from '@/lib/moderation/queryKeys';

import { removePagedItem } from './usePagedQuery';

export interface ItemReview<Item extends QueueItem = QueueItem> {
  /** The version with which the screen opened. */
  openedItem: Item;
  item: Item;
  conflict: ItemConflict | undefined;
  isDecidable: boolean;
  /** Changes with each new conflict. A page with this `key` starts again at its notice. */
  conflictKey: string;
  /** Returns to the queue, or sets `conflict`. Rejects after any other failure. */
  submitDecision: (decision: Decision) => Promise<void>;
}

/** Loads the current version of `openedItem`, and sends the decision on it. */
export function useItemReview<Item extends QueueItem>(openedItem: Item): ItemReview<Item> {
  const client = useHttpClient();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const query = useQuery({
    queryKey: [...QUEUE_ITEM_KEY, openedItem.id],
    queryFn: ({ signal }) => fetchQueueItem(client, openedItem, signal),
    // A refetch in the background could let a decision apply to text that the moderator never read.
    staleTime: 'static',
    gcTime: 0,
  });
  const item = query.data ?? openedItem;
  const conflict = findConflict(openedItem, query);

  function returnToQueue(outcome: DecisionOutcome): void {
    removePagedItem(queryClient, QUEUE_KEY, item.id);
    invalidatePointQueries(queryClient);
    haptics.playSuccess();
    // The moderator may have opened another screen while the request ran.
    if (navigation.isFocused()) navigation.navigate('Moderation', { outcome }, { pop: true });
  }

  async function submitDecision(decision: Decision): Promise<void> {
    try {
      const result = await postDecision(client, item, decision);
      returnToQueue(createDecisionOutcome(decision, result));
    } catch (error) {
      if (error instanceof ResponseError && findConflict(item, await query.refetch())) return;
      throw error;
    }
  }

  return {
    openedItem,
    item,
    conflict,
    isDecidable: conflict === undefined || conflict === 'edited',
    conflictKey: `${conflict}:${item.version}`,
    submitDecision,
  };
}
