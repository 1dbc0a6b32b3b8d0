import {
  idempotencyHeadersSchema,
  idParamsSchema,
  moderationThreadSchema,
  moderationThreadsQuerySchema,
  moderationThreadsResponseSchema,
  replyRequestSchema,
  threadMessageSchema,
  type ModerationThread,
  type Thread,
} from '@pedalane/core';

import type { Server, ServerDependencies } from '../http/types';
import { createResourceOnce } from '../idempotency/createResourceOnce';
import { createThreadNotFoundError } from '../threads/errors';
import { findMessage, insertMessage } from '../threads/messageQueries';
import { lockThread } from '../threads/queries';
import { slicePage } from './pagination';
import { findAuthorNames, findThread, listThreadsByStatus, type AuthorNames } from './queries';

export function registerInboxEndpoints(
  server: Server,
  { database, clock }: ServerDependencies,
): void {
  server.get(
    '/moderation/threads',
    {
      schema: {
        summary: 'List the open or the answered threads of all senders',
        querystring: moderationThreadsQuerySchema,
        response: { 200: moderationThreadsResponseSchema },
      },
    },
    async ({ query }) => {
      const { threads, totalCount } = await listThreadsByStatus(database, query);
      const page = slicePage(threads, query.limit, ({ lastMessageAt }) => lastMessageAt);
      const authorNames = await findAuthorNames(database, page.items);
      return {
        threads: page.items.map((thread) => attachAuthorName(thread, authorNames)),
        totalCount,
        nextCursor: page.nextCursor,
      };
    },
  );

  server.get(
    '/moderation/threads/:id',
    {
      schema: {
        summary: 'Get a thread of any sender',
        params: idParamsSchema,
        response: { 200: moderationThreadSchema },
      },
    },
    async ({ params }) => {
      const thread = await findThread(database, params.id);
      if (!thread) throw createThreadNotFoundError(params.id);
      return attachAuthorName(thread, await findAuthorNames(database, [thread]));
    },
  );

  server.post(
    '/moderation/threads/:id/messages',
    {
      schema: {
        summary: 'Answer a thread',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: replyRequestSchema,
        response: { 201: threadMessageSchema },
      },
    },
    async (request, reply) => {
      const threadId = request.params.id;
      const { text } = request.body;
      const message = await createResourceOnce(database, request, {
        collection: `moderation/threads/${threadId}/messages`,
        create: async (transaction) => {
          await lockThread(transaction, threadId);
          const createdAt = clock.getCurrentTime();
          return insertMessage(transaction, { threadId, author: 'team', text, createdAt });
        },
        find: findMessage,
      });
      return reply.status(201).send(message);
    },
  );
}

function attachAuthorName(thread: Thread, authorNames: AuthorNames): ModerationThread {
  return { ...thread, authorName: authorNames.get(thread.userId) ?? null };
}
