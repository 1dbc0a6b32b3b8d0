import { GUEST_TOKEN_HEADER } from '@pedalane/core';
import type { FastifyRequest, FastifySchema } from 'fastify';

import type { Server, ServerDependencies } from '../http/types';
import { createForbiddenError, createUnauthenticatedError } from './errors';
import { computeHash } from './secrets';
import { findSession, type Session } from './sessionQueries';

const SESSION_DECORATOR = 'session';

/** Each role may do what the roles before it may. A guest needs a guest token. */
type Role = 'guest' | 'user' | 'moderator';

/** In OpenAPI, each element of `security` is one alternative. */
const SECURITY_BY_ROLE: Record<Role, FastifySchema['security']> = {
  guest: [{ bearerToken: [] }, { guestToken: [] }],
  user: [{ bearerToken: [] }],
  moderator: [{ bearerToken: ['moderator'] }],
};

/** Both fields are set when a signed-in user's phone also sends its guest token. */
export interface Sender {
  userId: string | null;
  guestTokenHash: string | null;
}

/** Returns undefined when the bearer token is absent, unknown or expired. */
export async function findRequestSession(
  request: FastifyRequest,
  { database, clock }: ServerDependencies,
): Promise<Session | undefined> {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  return token ? findSession(database, token, clock.getCurrentTime()) : undefined;
}

/** Every endpoint that `registerEndpoints` adds refuses a caller without `role`. */
export function registerPrivateEndpoints(
  server: Server,
  dependencies: ServerDependencies,
  role: Role,
  registerEndpoints: (server: Server, dependencies: ServerDependencies) => void,
): void {
  server.register((scope: Server, _options, done) => {
    scope.decorateRequest(SESSION_DECORATOR);
    scope.addHook('onRoute', (route) => {
      route.schema = { security: SECURITY_BY_ROLE[role], ...route.schema };
    });
    // preParsing runs after the request rate limit, and before body parsing and validation.
    scope.addHook('preParsing', async (request, reply) => {
      reply.header('cache-control', 'no-store');
      if (role === 'guest' && isGuestRequest(request)) return;

      const session = await findRequestSession(request, dependencies);
      if (!session) throw createUnauthenticatedError();
      if (role === 'moderator' && !session.isModerator) throw createForbiddenError();
      request.setDecorator(SESSION_DECORATOR, session);
    });
    registerEndpoints(scope, dependencies);
    done();
  });
}

/** For endpoints with the role `user` or `moderator`. */
export function getSession(request: FastifyRequest): Session {
  return request.getDecorator<Session>(SESSION_DECORATOR);
}

export function getSender(request: FastifyRequest): Sender {
  const session = request.getDecorator<Session | undefined>(SESSION_DECORATOR);
  return { userId: session?.userId ?? null, guestTokenHash: getGuestTokenHash(request) };
}

export function getGuestTokenHash(request: FastifyRequest): string | null {
  const token = request.headers[GUEST_TOKEN_HEADER];
  return typeof token === 'string' ? computeHash(token) : null;
}

/** False for an expired bearer token, so that a user's message is never stored as a guest's. */
function isGuestRequest({ headers }: FastifyRequest): boolean {
  return headers.authorization === undefined && headers[GUEST_TOKEN_HEADER] !== undefined;
}
