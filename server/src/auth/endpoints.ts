import {
  codeRequestSchema,
  guestHeadersSchema,
  sessionRequestSchema,
  sessionResponseSchema,
  userSchema,
  userUpdateSchema,
} from '@pedalane/core';

import { noContentSchema } from '../http/noContent';
import type { Server, ServerDependencies } from '../http/types';
import { getGuestTokenHash, getSession, registerPrivateEndpoints } from './authentication';
import { scheduleCleanup } from './cleanup';
import { deleteAccount } from './deleteAccount';
import { getClientAddress } from './rateLimits';
import { registerSavedPointEndpoints } from './savedPointEndpoints';
import { deleteSession } from './sessionQueries';
import { issueSignInCode, signIn } from './signIn';
import { updateAccount } from './updateAccount';
import { getUser } from './userQueries';

export function registerAuthEndpoints(server: Server, dependencies: ServerDependencies): void {
  registerSignInEndpoints(server, dependencies);
  registerPrivateEndpoints(server, dependencies, 'user', registerAccountEndpoints);
  registerPrivateEndpoints(server, dependencies, 'user', registerSavedPointEndpoints);
  scheduleCleanup(server, dependencies);
}

function registerSignInEndpoints(server: Server, dependencies: ServerDependencies): void {
  server.post(
    '/auth/codes',
    {
      schema: {
        summary: 'Mail a sign-in code',
        body: codeRequestSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const codeRequest = { email: request.body.email, clientAddress: getClientAddress(request) };
      await issueSignInCode(dependencies, codeRequest, request.log);
      return reply.status(204).send();
    },
  );

  server.post(
    '/auth/sessions',
    {
      schema: {
        summary: 'Sign in with a code; the first sign-in creates the account',
        headers: guestHeadersSchema,
        body: sessionRequestSchema,
        response: { 200: sessionResponseSchema },
      },
    },
    (request) => signIn(dependencies, request.body, getGuestTokenHash(request)),
  );
}

function registerAccountEndpoints(server: Server, { database, clock }: ServerDependencies): void {
  server.delete(
    '/auth/sessions/current',
    { schema: { summary: 'Sign out', response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteSession(database, getSession(request).tokenHash);
      return reply.status(204).send();
    },
  );

  server.get(
    '/me',
    { schema: { summary: 'Get the signed-in user', response: { 200: userSchema } } },
    (request) => getUser(database, getSession(request).userId),
  );

  server.patch(
    '/me',
    {
      schema: {
        summary: 'Change the display name, the units or the saved points',
        body: userUpdateSchema,
        response: { 200: userSchema },
      },
    },
    (request) =>
      updateAccount(database, getSession(request).userId, request.body, clock.getCurrentTime()),
  );

  server.delete(
    '/me',
    {
      schema: {
        summary: 'Delete the account; its approved points stay',
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteAccount(database, getSession(request).userId);
      return reply.status(204).send();
    },
  );
}
