import type { ThreadMessage } from '@pedalane/core';
import type { Insertable, Selectable } from 'kysely';

import type { Database, Tables } from '../database/connection';

type MessageRow = Selectable<Tables['threadMessages']>;

export function convertToMessage({ id, author, text, createdAt }: MessageRow): ThreadMessage {
  return { id, from: author, text, at: createdAt.toISOString() };
}

export function listMessageRows(database: Database, threadIds: string[]): Promise<MessageRow[]> {
  return database
    .selectFrom('threadMessages')
    .selectAll()
    .where((eb) => eb('threadId', '=', eb.fn.any(eb.val(threadIds))))
    .orderBy('sequenceNumber')
    .execute();
}

export async function findMessage(
  database: Database,
  id: string,
): Promise<ThreadMessage | undefined> {
  const row = await database
    .selectFrom('threadMessages')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return row && convertToMessage(row);
}

/** `transaction` must hold the lock of the thread. */
export async function insertMessage(
  transaction: Database,
  values: Insertable<Tables['threadMessages']>,
): Promise<ThreadMessage> {
  const row = await transaction
    .insertInto('threadMessages')
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
  await refreshThreadStatus(transaction, row.threadId);
  return convertToMessage(row);
}

export async function updateMessageText(
  database: Database,
  id: string,
  text: string,
): Promise<void> {
  await database.updateTable('threadMessages').set({ text }).where('id', '=', id).execute();
}

/** `transaction` must hold the lock of the thread. */
export async function deleteMessage(transaction: Database, id: string): Promise<void> {
  const { threadId } = await transaction
    .deleteFrom('threadMessages')
    .where('id', '=', id)
    .returning('threadId')
    .executeTakeFirstOrThrow();
  await refreshThreadStatus(transaction, threadId);
}

async function refreshThreadStatus(transaction: Database, threadId: string): Promise<void> {
  const { author, createdAt } = await transaction
    .selectFrom('threadMessages')
    .select(['author', 'createdAt'])
    .where('threadId', '=', threadId)
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  await transaction
    .updateTable('threads')
    .set({ status: author === 'team' ? 'answered' : 'open', lastMessageAt: createdAt })
    .where('id', '=', threadId)
    .execute();
}
