import type { Thread, ThreadsResponse } from '@pedalane/core';
import type { AxiosInstance } from 'axios';

/** Returns the threads of the user or guest, latest activity first. */
export async function fetchThreads(client: AxiosInstance, signal?: AbortSignal): Promise<Thread[]> {
  return (await client.get<ThreadsResponse>('/threads', { signal })).data.threads;
}
