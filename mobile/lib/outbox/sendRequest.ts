import { IDEMPOTENCY_KEY_HEADER, idParamsSchema } from '@pedalane/core';
import type { AxiosInstance } from 'axios';

import { createAuthorizationHeader } from '@/lib/api/httpClient';

import type { OutboxItem, OutboxWrite } from './outboxItem';

/** Sends the next request of `item` with `token`, or as a guest, and returns the resource's id. */
export async function sendRequest(
  client: AxiosInstance,
  { key, resourceId, isDeleted, write }: OutboxItem,
  token: string | undefined,
): Promise<string> {
  const headers = createAuthorizationHeader(token);
  const path = getPath(write);

  // An edit or a deletion also starts here: only a replay reveals the id after a lost response.
  if (resourceId === null) {
    const { data } = await client.post<unknown>(path, write.body, {
      headers: { ...headers, [IDEMPOTENCY_KEY_HEADER]: key },
    });
    return idParamsSchema.parse(data).id;
  }

  const resourcePath = `${path}/${resourceId}`;
  if (isDeleted) await client.delete(resourcePath, { headers });
  else if (write.kind === 'savedPoint') await client.put(resourcePath, {}, { headers });
  else if (write.kind === 'profile') await client.patch(path, write.body, { headers });
  else await client.patch(resourcePath, write.body, { headers });
  return resourceId;
}

function getPath(write: OutboxWrite): string {
  switch (write.kind) {
    case 'submission':
      return '/submissions';
    case 'report':
      return '/reports';
    case 'thread':
      return '/threads';
    case 'reply':
      return `/threads/${write.threadId}/messages`;
    case 'savedPoint':
      return '/me/saved-points';
    case 'profile':
      return '/me';
  }
}
