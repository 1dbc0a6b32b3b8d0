import {
  idempotencyHeadersSchema,
  idParamsSchema,
  submissionRequestSchema,
  submissionSchema,
  submissionsResponseSchema,
  submissionUpdateSchema,
} from '@pedalane/core';

import { getSession } from '../auth/authentication';
import { noContentSchema } from '../http/noContent';
import type { Server, ServerDependencies } from '../http/types';
import { createResourceOnce } from '../idempotency/createResourceOnce';
import { assertEditable } from './guards';
import { createSubmission, editSubmission } from './submissionActions';
import {
  deleteSubmission,
  findSubmission,
  getSubmission,
  listUserSubmissions,
} from './submissionQueries';

export function registerSubmissionEndpoints(
  server: Server,
  { database, clock }: ServerDependencies,
): void {
  server.post(
    '/submissions',
    {
      schema: {
        summary: 'Submit a new point or a business listing',
        headers: idempotencyHeadersSchema,
        body: submissionRequestSchema,
        response: { 201: submissionSchema },
      },
    },
    async (request, reply) => {
      const { userId } = getSession(request);
      const submission = await createResourceOnce(database, request, {
        collection: 'submissions',
        create: (transaction) =>
          createSubmission(transaction, userId, request.body, clock.getCurrentTime()),
        find: findSubmission,
      });
      return reply.status(201).send(submission);
    },
  );

  server.get(
    '/submissions',
    {
      schema: {
        summary: "List the user's submissions, newest first",
        response: { 200: submissionsResponseSchema },
      },
    },
    async (request) => ({
      submissions: await listUserSubmissions(database, getSession(request).userId),
    }),
  );

  server.patch(
    '/submissions/:id',
    {
      schema: {
        summary: 'Edit a pending submission',
        params: idParamsSchema,
        body: submissionUpdateSchema,
        response: { 200: submissionSchema },
      },
    },
    (request) =>
      database.transaction().execute(async (transaction) => {
        const submission = await getSubmission(transaction, request.params.id);
        assertEditable(submission, getSession(request).userId);
        return editSubmission(transaction, submission, request.body);
      }),
  );

  server.delete(
    '/submissions/:id',
    {
      schema: {
        summary: 'Delete a pending submission',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await database.transaction().execute(async (transaction) => {
        const submission = await getSubmission(transaction, request.params.id);
        assertEditable(submission, getSession(request).userId);
        await deleteSubmission(transaction, submission.id);
      });
      return reply.status(204).send();
    },
  );
}
