import {
  idParamsSchema,
  pointSchema,
  pointsQuerySchema,
  pointsResponseSchema,
} from '@pedalane/core';

import { findRequestSession } from '../auth/authentication';
import type { Server, ServerDependencies } from '../http/types';
import { findPointsInBox } from './boxQueries';
import { getPoint } from './getPoint';
import { findPointCreatorId } from './queries';

export function registerPointEndpoints(server: Server, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  server.get(
    '/points',
    {
      schema: {
        summary: 'List the active points in a bounding box, or an evenly spread sample',
        querystring: pointsQuerySchema,
        response: { 200: pointsResponseSchema },
      },
    },
    ({ query }) => findPointsInBox(database, query.bbox, query.categories),
  );

  server.get(
    '/points/:id',
    {
      schema: {
        summary: 'Get one point, active or retired',
        params: idParamsSchema,
        response: { 200: pointSchema },
      },
    },
    async (request) => {
      const { id } = request.params;
      const point = await getPoint(database, id);
      const session = await findRequestSession(request, dependencies);
      if (!session?.isModerator) return point;
      return { ...point, createdBy: await findPointCreatorId(database, id) };
    },
  );
}
