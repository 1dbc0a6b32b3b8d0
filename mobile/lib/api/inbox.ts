import {
  IDEMPOTENCY_KEY_HEADER,
  type ModerationThread,
  type ModerationThreadsResponse,
  type ThreadMessage,
  type ThreadStatus,
} from '@pedalane/core';
import type { AxiosInstance } from 'axios';

const THREADS_PATH = '/moderation/threads';

export interface Answer {
  text: string;
  idempotencyKey: string;
}

export async function fetchInboxPage(
  client: AxiosInstance,
  params: { status: ThreadStatus; cursor: string | undefined },
  signal: AbortSignal,
): Promise<ModerationThreadsResponse> {
  return (await client.get<ModerationThreadsResponse>(THREADS_PATH, { params, signal })).data;
}

export async function fetchInboxThread(
  client: AxiosInstance,
  id: string,
  signal: AbortSignal,
): Promise<ModerationThread> {
  return (await client.get<ModerationThread>(`${THREADS_PATH}/${id}`, { signal })).data;
}

export async function postAnswer(
  client: AxiosInstance,
  threadId: string,
  { text, idempotencyKey }: Answer,
): Promise<ThreadMessage> {
  const path = `${THREADS_PATH}/${threadId}/messages`;
  const headers = { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey };
  return (await client.post<ThreadMessage>(path, { text }, { headers })).data;
}
