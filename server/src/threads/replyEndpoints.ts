import {
  guestHeadersSchema,
  idParamsSchema,
  messageParamsSchema,
  replyRequestSchema,
  threadMessageSchema,
  threadPostHeadersSchema,
} from '@pedalane/core';

import { getSender } from '../auth/authentication';
import { noContentSchema } from '../http/noContent';
import type { Server, ServerDependencies } from '../http/types';
import { createResourceOnce } from '../idempotency/createResourceOnce';
import { limitGuestMessages } from './guestThreads';
import { deleteMessage, insertMessage, updateMessageText } from './messageQueries';
import { getOwnThread, lockEditableReply } from './ownerActions';
import { findOwnThread } from './queries';

const replyRouteSchema = { headers: guestHeadersSchema, params: messageParamsSchema };

export function registerReplyEndpoints(
  server: Server,
  { database, clock }: ServerDependencies,
): void {
  server.post(
    '/threads/:id/messages',
    {
      schema: {
        summary: 'Reply in a thread, which opens it again',
        headers: threadPostHeadersSchema,
        params: idParamsSchema,
        body: replyRequestSchema,
        response: { 201: threadMessageSchema },
      },
    },
    async (request, reply) => {
      const sender = getSender(request);
      const threadId = request.params.id;
      const { text } = request.body;
      const message = await createResourceOnce(database, request, {
        collection: `threads/${threadId}/messages`,
        create: async (transaction) => {
          const now = clock.getCurrentTime();
          await limitGuestMessages(transaction, request, now);
          await getOwnThread(transaction, sender, threadId);
          return insertMessage(transaction, { threadId, author: 'user', text, createdAt: now });
        },
        find: async (transaction, messageId) => {
          const thread = await findOwnThread(transaction, sender, threadId);
          return thread?.messages.find(({ id }) => id === messageId);
        },
      });
      return reply.status(201).send(message);
    },
  );

  server.patch(
    '/threads/:id/messages/:messageId',
    {
      schema: {
        summary: 'Edit an unanswered reply',
        ...replyRouteSchema,
        body: replyRequestSchema,
        response: { 200: threadMessageSchema },
      },
    },
    (request) =>
      database.transaction().execute(async (transaction) => {
        const message = await lockEditableReply(transaction, getSender(request), request.params);
        await updateMessageText(transaction, message.id, request.body.text);
        return { ...message, text: request.body.text };
      }),
  );

  server.delete(
    '/threads/:id/messages/:messageId',
    {
      schema: {
        summary: 'Delete an unanswered reply',
        ...replyRouteSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await database.transaction().execute(async (transaction) => {
        const message = await lockEditableReply(transaction, getSender(request), request.params);
        await deleteMessage(transaction, message.id);
      });
      return reply.status(204).send();
    },
  );
}
