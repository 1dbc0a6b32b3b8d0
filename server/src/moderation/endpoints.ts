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
import type { Server, ServerDependencies } from '../http/types';
import { getPoint } from '../points/getPoint';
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
    {
      schema: {
        summary: 'List the pending submissions and open reports, oldest first',
        querystring: pageQuerySchema,
        response: { 200: queueResponseSchema },
      },
    },
    ({ query }) => getQueuePage(database, query),
  );
  server.get(
    '/moderation/submissions/:id',
    {
      schema: {
        summary: 'Get a submission, with the points near it',
        params: idParamsSchema,
        response: { 200: submissionQueueItemSchema },
      },
    },
    ({ params }) => getSubmissionItem(database, params.id),
  );
  server.get(
    '/moderation/reports/:id',
    {
      schema: {
        summary: 'Get a report, with the points near it',
        params: idParamsSchema,
        response: { 200: reportQueueItemSchema },
      },
    },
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
    {
      schema: {
        summary: 'Approve a submission, which creates its point',
        ...schema,
        body: approveRequestSchema,
      },
    },
    ({ params, body }) => approveSubmission(dependencies, params.id, body),
  );
  server.post(
    '/moderation/submissions/:id/reject',
    {
      schema: {
        summary: 'Reject a submission with a reason',
        ...schema,
        body: rejectRequestSchema,
      },
    },
    ({ params, body }) => rejectSubmission(dependencies, params.id, body),
  );
  server.post(
    '/moderation/submissions/:id/merge',
    {
      schema: {
        summary: 'Merge a submission into an existing point',
        ...schema,
        body: mergeRequestSchema,
      },
    },
    ({ params, body }) => mergeSubmission(dependencies, params.id, body),
  );
}

function registerReportDecisionEndpoints(server: Server, dependencies: ServerDependencies): void {
  const schema = { params: idParamsSchema, response: { 200: reportSchema } };
  server.post(
    '/moderation/reports/:id/resolve',
    {
      schema: {
        summary: 'Resolve a report by editing or retiring its point',
        ...schema,
        body: resolveRequestSchema,
      },
    },
    ({ params, body }) => resolveReport(dependencies, params.id, body),
  );
  server.post(
    '/moderation/reports/:id/dismiss',
    { schema: { summary: 'Dismiss a report with a reason', ...schema, body: rejectRequestSchema } },
    ({ params, body }) => dismissReport(dependencies, params.id, body),
  );
  server.post(
    '/moderation/reports/:id/merge',
    {
      schema: {
        summary: 'Resolve a report by merging its point into another',
        ...schema,
        body: mergeRequestSchema,
      },
    },
    ({ params, body }) => mergeReportedPoint(dependencies, params.id, body),
  );
}

function registerPointUpdateEndpoint(
  server: Server,
  { database, clock }: ServerDependencies,
): void {
  server.patch(
    '/moderation/points/:id',
    {
      schema: {
        summary: 'Edit, verify or retire a point',
        params: idParamsSchema,
        body: pointUpdateSchema,
        response: { 200: pointSchema },
      },
    },
    async ({ params, body }) => {
      await applyPointUpdate(database, params.id, body, clock.getCurrentTime());
      return getPoint(database, params.id);
    },
  );
}
