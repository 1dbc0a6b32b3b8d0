import type { User, UserUpdate } from '@pedalane/core';
import difference from 'lodash/difference.js';

import type { Database } from '../database/connection';
import { createPointNotFoundError } from '../points/errors';
import { findPointsByIds } from '../points/queries';
import { replaceSavedPoints } from './savedPointQueries';
import { getUser, lockUser, updateUser } from './userQueries';

export function updateAccount(
  database: Database,
  userId: string,
  { savedPointIds, ...update }: UserUpdate,
  now: Date,
): Promise<User> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    await updateUser(transaction, userId, update);
    if (savedPointIds) {
      await assertPointsExist(transaction, savedPointIds);
      await replaceSavedPoints(transaction, userId, savedPointIds, now);
    }
    return getUser(transaction, userId);
  });
}

async function assertPointsExist(database: Database, ids: string[]): Promise<void> {
  const storedIds = (await findPointsByIds(database, ids)).map(({ id }) => id);
  const [unknownId] = difference(ids, storedIds);
  if (unknownId) throw createPointNotFoundError(unknownId);
}
