import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyServerOptions,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Mailer } from '../auth/mailer';
import type { Clock } from '../clock';
import type { Database } from '../database/connection';
import type { RoutingEngine } from '../routing/routingEngine';

export type Server = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface ServerDependencies {
  database: Database;
  mailer: Mailer;
  routingEngine: RoutingEngine;
  clock: Clock;
}

export interface ServerOptions extends Pick<FastifyServerOptions, 'logger' | 'trustProxy'> {
  rateLimitPerMinute: number;
}
