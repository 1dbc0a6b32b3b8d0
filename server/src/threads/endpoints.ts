import {
  guestHeadersSchema,
  idParamsSchema,
  threadPostHeadersSchema,
  threadRequestSchema,
  threadSchema,
  threadsResponseSchema,
  threadUpdateSchema,
} from '@pedalane/core';

import { getSender, registerPrivateEndpoints } from '../auth/authentication';
import { noContentSchema } from '../http/noContent';
import type { Server, ServerDependencies } from '../http/types';
import { createResourceOnce } from '../idempotency/createResourceOnce';
import { issueGuestToken, limitGuestMessages, transferGuestThreads } from './guestThreads';
import { createThread, editThread, getOwnThread } from './ownerActions';
import { deleteThread, findOwnThread, listOwnThreads } from './queries';
import { registerReplyEndpoints } from './replyEndpoints';

const threadRouteSchema = { headers: guestHeadersSchema, params: idParamsSchema };

export function registerThreadEndpoints(server: Server, dependencies: ServerDependencies): void {
  registerPrivateEndpoints(server, dependencies, 'guest', (scope) => {
    // Sign-in transfers a guest's threads, but misses one whose request is still in flight.
    scope.addHook('preHandler', async (request) => {
      const { userId, guestTokenHash } = getSender(request);
      if (!userId || !guestTokenHash) return;
      await dependencies.database
        .transaction()
        .execute((transaction) => transferGuestThreads(transaction, guestTokenHash, userId));
    });
    registerOwnThreadEndpoints(scope, dependencies);
    registerReplyEndpoints(scope, dependencies);
  });
}

function registerOwnThreadEndpoints(server: Server, { database, clock }: ServerDependencies): void {
  server.post(
    '/threads',
    {
      onRequest: issueGuestToken,
      schema: {
        summary: 'Start a thread; a caller without a token gets one in the Guest-Token header',
        security: [{ bearerToken: [] }, { guestToken: [] }, {}],
        headers: threadPostHeadersSchema,
        body: threadRequestSchema,
        response: { 201: threadSchema },
      },
    },
    async (request, reply) => {
      const sender = getSender(request);
      const thread = await createResourceOnce(database, request, {
        collection: 'threads',
        create: async (transaction) => {
          const now = clock.getCurrentTime();
          await limitGuestMessages(transaction, request, now);
          return createThread(transaction, sender, request.body, now);
        },
        find: (transaction, id) => findOwnThread(transaction, sender, id),
      });
      return reply.status(201).send(thread);
    },
  );

  server.get(
    '/threads',
    {
      schema: {
        summary: "List the sender's threads, latest activity first",
        headers: guestHeadersSchema,
        response: { 200: threadsResponseSchema },
      },
    },
    async (request) => ({ threads: await listOwnThreads(database, getSender(request)) }),
  );

  server.get(
    '/threads/:id',
    {
      schema: {
        summary: "Get one of the sender's threads",
        ...threadRouteSchema,
        response: { 200: threadSchema },
      },
    },
    (request) => getOwnThread(database, getSender(request), request.params.id),
  );

  server.patch(
    '/threads/:id',
    {
      schema: {
        summary: 'Edit the subject or first message of an unanswered thread',
        ...threadRouteSchema,
        body: threadUpdateSchema,
        response: { 200: threadSchema },
      },
    },
    (request) =>
      database
        .transaction()
        .execute((transaction) =>
          editThread(transaction, getSender(request), request.params.id, request.body),
        ),
  );

  server.delete(
    '/threads/:id',
    {
      schema: {
        summary: 'Delete a thread',
        ...threadRouteSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const thread = await getOwnThread(database, getSender(request), request.params.id);
      await deleteThread(database, thread.id);
      return reply.status(204).send();
    },
  );
}
