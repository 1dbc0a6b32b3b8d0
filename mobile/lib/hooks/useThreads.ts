import type { Thread, ThreadMessage } from '@pedalane/core';
import partition from 'lodash/partition';

import { useOutboxItems } from '@/contexts/OutboxContext';
import { fetchThreads } from '@/lib/api/threads';
import { mergeListEntries, type ListEntry } from '@/lib/outbox/listEntries';
import type { OutboxItem, WriteOfKind } from '@/lib/outbox/outboxItem';

import { useAccountList, type AccountList } from './useAccountList';

const ANSWER_POLL_INTERVAL_MS = 30_000;

export type ThreadEntry = ListEntry<WriteOfKind<'thread'>, Thread>;
export type MessageEntry = ListEntry<WriteOfKind<'reply'>, ThreadMessage>;

export function useThreads(): AccountList<ThreadEntry> {
  const query = useAccountList('threads', fetchThreads, {
    refetchInterval: ANSWER_POLL_INTERVAL_MS,
  });
  const items = useOutboxItems(['thread']);
  const entries = mergeListEntries(query.data ?? [], items, ({ subject, messages }) => ({
    kind: 'thread' as const,
    body: { subject, text: messages[0]?.text ?? '' },
  }));
  return { query, entries };
}

export function useReplyItems(threadId: string | null): OutboxItem<WriteOfKind<'reply'>>[] {
  return useOutboxItems(['reply']).filter(({ write }) => write.threadId === threadId);
}

/** Returns the replies that the server refused because their thread was deleted. */
export function useOrphanedReplies(): MessageEntry[] {
  return useOutboxItems(['reply'])
    .filter(({ refusal }) => refusal?.code === 'not_found')
    .map((item) => ({ record: item, item }));
}

/** Returns the messages of a thread and then its unsent replies, oldest first. */
export function useMessageEntries({ id: threadId, messages }: Thread): MessageEntry[] {
  const items = useReplyItems(threadId);
  const entries = mergeListEntries(messages, items, ({ text }) => ({
    kind: 'reply' as const,
    threadId,
    body: { text },
  }));
  const [storedEntries, unsentEntries] = partition(entries, 'resource');
  return [...storedEntries, ...unsentEntries.reverse()];
}
