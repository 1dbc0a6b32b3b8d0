import type { ModerationThread, ThreadMessage, ThreadStatus } from '@pedalane/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import unionBy from 'lodash/unionBy';
import { useRef } from 'react';

import { useHttpClient } from '@/contexts/ApiContext';
import { fetchInboxPage, fetchInboxThread, postAnswer, type Answer } from '@/lib/api/inbox';
import { isNotFoundError } from '@/lib/moderation/itemConflict';
import { INBOX_KEY, INBOX_THREAD_KEY } from '@/lib/moderation/queryKeys';

import { removePagedItem, usePagedQuery, type PagedQuery } from './usePagedQuery';

/** Shows a rider's reply or a colleague's answer that arrives while the moderator types. */
const THREAD_REFETCH_INTERVAL_MS = 20_000;

export function useInbox(status: ThreadStatus): PagedQuery<ModerationThread> {
  const client = useHttpClient();
  return usePagedQuery([...INBOX_KEY, status], async (cursor, signal) => {
    const { threads, ...page } = await fetchInboxPage(client, { status, cursor }, signal);
    return { ...page, items: threads };
  });
}

interface InboxThread {
  thread: ModerationThread;
  isDeleted: boolean;
  sendAnswer: (text: string) => Promise<void>;
}

export function useInboxThread(openedThread: ModerationThread): InboxThread {
  const { id } = openedThread;
  const client = useHttpClient();
  const queryClient = useQueryClient();
  const unconfirmedAnswer = useRef<Answer>(null);
  const queryKey = [...INBOX_THREAD_KEY, id];
  const { data: thread = openedThread, error } = useQuery({
    queryKey,
    queryFn: ({ signal }) => fetchInboxThread(client, id, signal),
    refetchInterval: THREAD_REFETCH_INTERVAL_MS,
    gcTime: 0,
  });

  async function sendAnswer(text: string): Promise<void> {
    // A retry keeps its key, so that an answer whose response was lost is not stored twice.
    if (unconfirmedAnswer.current?.text !== text) {
      unconfirmedAnswer.current = { text, idempotencyKey: randomUUID() };
    }
    const message = await postAnswer(client, id, unconfirmedAnswer.current);
    unconfirmedAnswer.current = null;

    queryClient.setQueryData(queryKey, appendAnswer(thread, message));
    removePagedItem(queryClient, [...INBOX_KEY, 'open'], id);
    void queryClient.invalidateQueries({ queryKey });
  }

  return { thread, isDeleted: isNotFoundError(error), sendAnswer };
}

function appendAnswer(thread: ModerationThread, message: ThreadMessage): ModerationThread {
  return { ...thread, status: 'answered', messages: unionBy(thread.messages, [message], 'id') };
}
