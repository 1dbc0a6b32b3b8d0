import {
  approveRequestSchema,
  idParamsSchema,
  mergeRequestSchema,
  pageQuerySchema,
  pointSchema,
  pointUpdateSchema,
  queueResponseSchema,
  rejectRequestSchema,
  reportQueueItemSchema,
  reportSchema,
  resolveRequestSchema,
  submissionQueueItemSchema,
  submissionSchema,
} from '@pedalane/core';

import { registerPrivateEndpoints } from '../auth/authentication';
import { getPoint } from '../contributions/getPoint';
import type { Server, ServerDependencies } from '../http/types';
import { registerInboxEndpoints } from './inboxEndpoints';
import { applyPointUpdate } from './pointQueries';
import { getQueuePage, getReportItem, getSubmissionItem } from './queue';
import { dismissReport, mergeReportedPoint, resolveReport } from './reportDecisions';
import { approveSubmission, mergeSubmission, rejectSubmission } from './submissionDecisions';

export function registerModerationEndpoints(
  server: Server,
  dependencies: ServerDependencies,
): void {
  registerPrivateEndpoints(server, dependencies, 'moderator', (scope) => {
    registerQueueEndpoints(scope, dependencies);
    registerSubmissionDecisionEndpoints(scope, dependencies);
    registerReportDecisionEndpoints(scope, dependencies);
    registerPointUpdateEndpoint(scope, dependencies);
    registerInboxEndpoints(scope, dependencies);
  });
}

function registerQueueEndpoints(server: Server, { database }: ServerDependencies): void {
  server.get(
    '/moderation/queue',
    { schema: { querystring: pageQuerySchema, response: { 200: queueResponseSchema } } },
    ({ query }) => getQueuePage(database, query),
  );
  server.get(
    '/moderation/submissions/:id',
    { schema: { params: idParamsSchema, response: { 200: submissionQueueItemSchema } } },
    ({ params }) => getSubmissionItem(database, params.id),
  );
  server.get(
    '/moderation/reports/:id',
    { schema: { params: idParamsSchema, response: { 200: reportQueueItemSchema } } },
    ({ params }) => getReportItem(database, params.id),
  );
}

function registerSubmissionDecisionEndpoints(
  server: Server,
  dependencies: ServerDependencies,
): void {
  const schema = { params: idParamsSchema, response: { 200: submissionSchema } };
  server.post(
    '/moderation/submissions/:id/approve',
    { schema: { ...schema, body: approveRequestSchema } },
    ({ params, body }) => approveSubmission(dependencies, params.id, body),
  );
  server.post(
    '/moderation/submissions/:id/reject',
    { schema: { ...schema, body: rejectRequestSchema } },
    ({ params, body }) => rejectSubmission(dependencies, params.id, body),
  );
  server.post(
    '/moderation/submissions/:id/merge',
    { schema: { ...schema, body: mergeRequestSchema } },
    ({ params, body }) => mergeSubmission(dependencies, params.id, body),
  );
}

function registerReportDecisionEndpoints(server: Server, dependencies: ServerDependencies): void {
  const schema = { params: idParamsSchema, response: { 200: reportSchema } };
  server.post(
    '/moderation/reports/:id/resolve',
    { schema: { ...schema, body: resolveRequestSchema } },
    ({ params, body }) => resolveReport(dependencies, params.id, body),
  );
  server.post(
    '/moderation/reports/:id/dismiss',
    { schema: { ...schema, body: rejectRequestSchema } },
    ({ params, body }) => dismissReport(dependencies, params.id, body),
  );
  server.post(
    '/moderation/reports/:id/merge',
    { schema: { ...schema, body: mergeRequestSchema } },
    ({ params, body }) => mergeReportedPoint(dependencies, params.id, body),
  );
}

function registerPointUpdateEndpoint(
  server: Server,
  { database, clock }: ServerDependencies,
): void {
  server.patch(
    '/moderation/points/:id',
    { schema: { params: idParamsSchema, body: pointUpdateSchema, response: { 200: pointSchema } } },
    async ({ params, body }) => {
      await applyPointUpdate(database, params.id, body, clock.getCurrentTime());
      return getPoint(database, params.id);
    },
  );
}
