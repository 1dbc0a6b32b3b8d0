import {
  geocodeQuerySchema,
  geocodeResponseSchema,
  reverseQuerySchema,
  reverseResponseSchema,
} from '@pedalane/core';

import type { Server, ServerDependencies } from '../http/types';
import { describePosition } from './describePosition';
import { searchPlaces } from './searchPlaces';

export function registerGeocodingEndpoints(server: Server, { database }: ServerDependencies): void {
  server.get(
    '/geocode',
    {
      schema: {
        summary: 'Search for addresses, streets, places and points',
        querystring: geocodeQuerySchema,
        response: { 200: geocodeResponseSchema },
      },
    },
    async ({ query: { q, lat, lng } }) => {
      const position = lat === undefined || lng === undefined ? undefined : { lat, lng };
      return { results: await searchPlaces(database, q, position) };
    },
  );

  server.get(
    '/reverse',
    {
      schema: {
        summary: 'Get the address nearest to a position',
        querystring: reverseQuerySchema,
        response: { 200: reverseResponseSchema },
      },
    },
    async ({ query }) => ({ address: await describePosition(database, query) }),
  );
}
