import { IDEMPOTENCY_KEY_HEADER } from '@pedalane/core';
import type { FastifyRequest } from 'fastify';

import { getSender } from '../auth/authentication';
import { lockUser } from '../auth/userQueries';
import type { Database } from '../database/connection';
import { HttpError } from '../http/httpError';
import { findResourceId, insertIdempotencyKey, lockIdempotencyKey } from './queries';

interface ResourceOperations<Resource> {
  /** The same key in another collection is another request. */
  collection: string;
  create: (transaction: Database) => Promise<Resource>;
  /** Returns undefined when the resource is deleted or no longer belongs to the sender. */
  find: (transaction: Database, id: string) => Promise<Resource | undefined>;
}

/**
 * Runs `create` in a transaction that holds the lock of the signed-in user. When the sender has used
 * the `Idempotency-Key` of `request` before, returns the current state of that resource instead.
 */
export function createResourceOnce<Resource extends { id: string }>(
  database: Database,
  request: FastifyRequest,
  { collection, create, find }: ResourceOperations<Resource>,
): Promise<Resource> {
  const sender = getSender(request);
  const key = request.headers[IDEMPOTENCY_KEY_HEADER];

  return database.transaction().execute(async (transaction) => {
    if (sender.userId) await lockUser(transaction, sender.userId);
    if (typeof key !== 'string') return create(transaction);

    await lockIdempotencyKey(transaction, key);
    const idempotencyKey = { ...sender, key, collection };
    const storedId = await findResourceId(transaction, idempotencyKey);
    if (storedId) {
      const storedResource = await find(transaction, storedId);
      if (!storedResource) throw createGoneError();
      return storedResource;
    }

    const resource = await create(transaction);
    await insertIdempotencyKey(transaction, idempotencyKey, resource.id);
    return resource;
  });
}

function createGoneError(): HttpError {
  return new HttpError(410, {
    code: 'gone',
    message: 'This was sent before, and has since been deleted or moved to your account.',
  });
}
