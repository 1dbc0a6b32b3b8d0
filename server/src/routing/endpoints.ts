import {
  computeDistanceM,
  MAX_TRIP_DISTANCE_M,
  routeRequestSchema,
  routeResponseSchema,
} from '@pedalane/core';

import { HttpError } from '../http/httpError';
import type { Server, ServerDependencies } from '../http/types';
import { planRoutes } from './planRoutes';

/**
 * The time that a search takes grows with the trip's distance, so load is the summed distance of
 * the requests in progress. The limit admits 60 short trips, or 2 of the longest.
 */
const MAX_LOAD_M = 2 * MAX_TRIP_DISTANCE_M;
const MIN_REQUEST_LOAD_M = 5000;

export function registerRoutingEndpoints(server: Server, dependencies: ServerDependencies): void {
  let loadM = 0;

  server.post(
    '/routes',
    {
      schema: {
        summary: 'Plan up to three bicycle routes',
        body: routeRequestSchema,
        response: { 200: routeResponseSchema },
      },
    },
    async ({ body }, reply) => {
      const tripDistanceM = Math.round(computeDistanceM(body.origin, body.destination));
      if (tripDistanceM > MAX_TRIP_DISTANCE_M) throw createTripTooLongError(tripDistanceM);
      if (loadM >= MAX_LOAD_M) {
        void reply.header('retry-after', 1);
        throw new HttpError(503, {
          code: 'routing_overloaded',
          message: 'Route planning is busy right now. Try again in a moment.',
        });
      }

      const requestLoadM = Math.max(tripDistanceM, MIN_REQUEST_LOAD_M);
      loadM += requestLoadM;
      try {
        return await planRoutes(dependencies, body);
      } finally {
        loadM -= requestLoadM;
      }
    },
  );
}

function createTripTooLongError(tripDistanceM: number): HttpError {
  return new HttpError(422, {
    code: 'trip_too_long',
    message: `These places are too far apart. Pedalane plans trips of up to ${MAX_TRIP_DISTANCE_M / 1000} km.`,
    details: { tripDistanceM, maxTripDistanceM: MAX_TRIP_DISTANCE_M },
  });
}
