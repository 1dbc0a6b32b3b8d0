import {
  corridorRequestSchema,
  corridorResponseSchema,
  lanesQuerySchema,
  lanesResponseSchema,
} from '@pedalane/core';

import type { Server, ServerDependencies } from '../http/types';
import { findCorridorLanes } from './corridorLanes';
import { findViewportLanes } from './viewportLanes';

export function registerLaneEndpoints(server: Server, { database }: ServerDependencies): void {
  server.get(
    '/lanes',
    {
      schema: {
        summary: 'List the lanes in a bounding box, joined and simplified to suit its size',
        querystring: lanesQuerySchema,
        response: { 200: lanesResponseSchema },
      },
    },
    ({ query }) => findViewportLanes(database, query.bbox),
  );

  server.post(
    '/lanes/corridor',
    {
      schema: {
        summary: 'List every lane segment near the given routes, at full detail',
        body: corridorRequestSchema,
        response: { 200: corridorResponseSchema },
      },
    },
    async ({ body }) => ({ lanes: await findCorridorLanes(database, body.polylines) }),
  );
}
