import type { Thread, ThreadMessage, ThreadRequest, ThreadUpdate } from '@pedalane/core';

import type { Sender } from '../auth/authentication';
import type { Database } from '../database/connection';
import {
  createAlreadyAnsweredError,
  createReplyNotFoundError,
  createThreadNotFoundError,
} from './errors';
import { insertMessage, updateMessageText } from './messageQueries';
import { findOwnThread, insertThread, updateThreadSubject } from './queries';

/** Throws 404 for another sender's thread too, so that its existence stays private. */
export async function getOwnThread(database: Database, owner: Sender, id: string): Promise<Thread> {
  const thread = await findOwnThread(database, owner, id);
  if (!thread) throw createThreadNotFoundError(id);
  return thread;
}

export async function createThread(
  transaction: Database,
  owner: Sender,
  { subject, text }: ThreadRequest,
  now: Date,
): Promise<Thread> {
  const threadId = await insertThread(transaction, owner, subject, now);
  await insertMessage(transaction, { threadId, author: 'user', text, createdAt: now });
  return getOwnThread(transaction, owner, threadId);
}

export async function editThread(
  transaction: Database,
  owner: Sender,
  id: string,
  { subject, text }: ThreadUpdate,
): Promise<Thread> {
  const { messages } = await getOwnThread(transaction, owner, id);
  const [firstMessage] = messages;
  if (!firstMessage) throw new Error(`Thread ${id} has no messages`);
  assertUnanswered(messages, firstMessage);

  if (subject) await updateThreadSubject(transaction, id, subject);
  if (text) await updateMessageText(transaction, firstMessage.id, text);
  return getOwnThread(transaction, owner, id);
}

/** The first message is not a reply: it is edited and deleted with its thread. */
export async function lockEditableReply(
  transaction: Database,
  owner: Sender,
  { id, messageId }: { id: string; messageId: string },
): Promise<ThreadMessage> {
  const { messages } = await getOwnThread(transaction, owner, id);
  const reply = messages.slice(1).find((message) => message.id === messageId.toLowerCase());
  if (reply?.from !== 'user') throw createReplyNotFoundError(messageId);
  assertUnanswered(messages, reply);
  return reply;
}

function assertUnanswered(messages: ThreadMessage[], message: ThreadMessage): void {
  const laterMessages = messages.slice(messages.indexOf(message) + 1);
  if (laterMessages.some(({ from }) => from === 'team')) {
    throw createAlreadyAnsweredError(message.id);
  }
}
