import { idParamsSchema, savedPointsResponseSchema } from '@pedalane/core';

import { noContentSchema } from '../http/noContent';
import type { Server, ServerDependencies } from '../http/types';
import { getPoint } from '../points/getPoint';
import { findPointsByIds } from '../points/queries';
import { getSession } from './authentication';
import { deleteSavedPoint, insertSavedPoint, listSavedPointIds } from './savedPointQueries';
import { lockUser } from './userQueries';

export function registerSavedPointEndpoints(
  server: Server,
  { database, clock }: ServerDependencies,
): void {
  server.get(
    '/me/saved-points',
    {
      schema: {
        summary: 'List the saved points, last saved first',
        response: { 200: savedPointsResponseSchema },
      },
    },
    async (request) => {
      const pointIds = await listSavedPointIds(database, getSession(request).userId);
      return { points: await findPointsByIds(database, pointIds) };
    },
  );

  server.put(
    '/me/saved-points/:id',
    {
      schema: {
        summary: 'Save a point',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const { userId } = getSession(request);
      const point = await getPoint(database, request.params.id);
      await database.transaction().execute(async (transaction) => {
        await lockUser(transaction, userId);
        await insertSavedPoint(transaction, userId, point.id, clock.getCurrentTime());
      });
      return reply.status(204).send();
    },
  );

  server.delete(
    '/me/saved-points/:id',
    {
      schema: {
        summary: 'Remove a point from the saved points',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteSavedPoint(database, getSession(request).userId, request.params.id);
      return reply.status(204).send();
    },
  );
}
