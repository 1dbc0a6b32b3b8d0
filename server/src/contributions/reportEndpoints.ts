import {
  idempotencyHeadersSchema,
  idParamsSchema,
  reportRequestSchema,
  reportSchema,
  reportsResponseSchema,
  reportUpdateSchema,
} from '@pedalane/core';
import isMatch from 'lodash/isMatch.js';

import { getSession } from '../auth/authentication';
import { noContentSchema } from '../http/noContent';
import type { Server, ServerDependencies } from '../http/types';
import { createResourceOnce } from '../idempotency/createResourceOnce';
import { getActivePoint } from '../points/getPoint';
import { assertEditable } from './guards';
import {
  deleteReport,
  findReport,
  getReport,
  insertReport,
  listUserReports,
  updateReport,
} from './reportQueries';

export function registerReportEndpoints(
  server: Server,
  { database, clock }: ServerDependencies,
): void {
  server.post(
    '/reports',
    {
      schema: {
        summary: 'Report a problem with a point',
        headers: idempotencyHeadersSchema,
        body: reportRequestSchema,
        response: { 201: reportSchema },
      },
    },
    async (request, reply) => {
      const { userId } = getSession(request);
      const report = await createResourceOnce(database, request, {
        collection: 'reports',
        create: async (transaction) => {
          await getActivePoint(transaction, request.body.pointId);
          const createdAt = clock.getCurrentTime();
          return insertReport(transaction, { ...request.body, userId, createdAt });
        },
        find: findReport,
      });
      return reply.status(201).send(report);
    },
  );

  server.get(
    '/reports',
    {
      schema: {
        summary: "List the user's reports, newest first",
        response: { 200: reportsResponseSchema },
      },
    },
    async (request) => ({
      reports: await listUserReports(database, getSession(request).userId),
    }),
  );

  server.patch(
    '/reports/:id',
    {
      schema: {
        summary: 'Edit an open report',
        params: idParamsSchema,
        body: reportUpdateSchema,
        response: { 200: reportSchema },
      },
    },
    (request) =>
      database.transaction().execute(async (transaction) => {
        const report = await getReport(transaction, request.params.id);
        assertEditable(report, getSession(request).userId);
        if (isMatch(report, request.body)) return report;
        const version = report.version + 1;
        return updateReport(transaction, report.id, { ...request.body, version });
      }),
  );

  server.delete(
    '/reports/:id',
    {
      schema: {
        summary: 'Delete an open report',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await database.transaction().execute(async (transaction) => {
        const report = await getReport(transaction, request.params.id);
        assertEditable(report, getSession(request).userId);
        await deleteReport(transaction, report.id);
      });
      return reply.status(204).send();
    },
  );
}
