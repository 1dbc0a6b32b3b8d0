import type { Thread } from '@pedalane/core';
import type { Selectable } from 'kysely';
import groupBy from 'lodash/groupBy.js';

import type { Sender } from '../auth/authentication';
import { buildOwnerFilter } from '../auth/ownership';
import type { Database, Tables } from '../database/connection';
import { createThreadNotFoundError } from './errors';
import { convertToMessage, listMessageRows } from './messageQueries';

type ThreadRow = Selectable<Tables['threads']>;

/** Returns the threads of `owner`, the one with the newest message first. */
export async function listOwnThreads(database: Database, owner: Sender): Promise<Thread[]> {
  const rows = await database
    .selectFrom('threads')
    .selectAll()
    .where(buildOwnerFilter(owner))
    .orderBy('lastMessageAt', 'desc')
    .execute();
  return attachMessages(database, rows);
}

/** Inside a transaction, locks the thread, so that its messages stay as returned. */
export async function findOwnThread(
  database: Database,
  owner: Sender,
  id: string,
): Promise<Thread | undefined> {
  const rows = await database
    .selectFrom('threads')
    .selectAll()
    .where('id', '=', id)
    .where(buildOwnerFilter(owner))
    .$if(database.isTransaction, (query) => query.forUpdate())
    .execute();
  const [thread] = await attachMessages(database, rows);
  return thread;
}

/** Locks the thread whoever owns it, or throws 404. */
export async function lockThread(transaction: Database, id: string): Promise<void> {
  await transaction
    .selectFrom('threads')
    .select('id')
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createThreadNotFoundError(id));
}

export async function attachMessages(database: Database, rows: ThreadRow[]): Promise<Thread[]> {
  const threadIds = rows.map(({ id }) => id);
  const messageRows = groupBy(await listMessageRows(database, threadIds), 'threadId');
  return rows.map(({ id, userId, subject, status, lastMessageAt }) => ({
    id,
    userId,
    subject,
    status,
    lastMessageAt: lastMessageAt.toISOString(),
    messages: (messageRows[id] ?? []).map(convertToMessage),
  }));
}

export async function insertThread(
  database: Database,
  { userId, guestTokenHash }: Sender,
  subject: string,
  now: Date,
): Promise<string> {
  const owner = userId ? { userId } : { guestTokenHash };
  const { id } = await database
    .insertInto('threads')
    .values({ ...owner, subject, lastMessageAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateThreadSubject(
  database: Database,
  id: string,
  subject: string,
): Promise<void> {
  await database.updateTable('threads').set({ subject }).where('id', '=', id).execute();
}

export async function deleteThread(database: Database, id: string): Promise<void> {
  await database.deleteFrom('threads').where('id', '=', id).execute();
}

export async function assignGuestThreadsToUser(
  database: Database,
  guestTokenHash: string,
  userId: string,
): Promise<void> {
  await database
    .updateTable('threads')
    .set({ userId, guestTokenHash: null })
    .where('guestTokenHash', '=', guestTokenHash)
    .execute();
}
