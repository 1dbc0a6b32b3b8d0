import { z } from 'zod';

import { createUnavailableError } from '../http/httpError';
import type { Server, ServerDependencies } from '../http/types';
import { findCurrentGraphVersion } from '../osm-import/graphVersions';

const healthResponseSchema = z.object({
  graphVersion: z.string(),
  isRestartPending: z.boolean().describe('True when an import has committed a newer graph'),
});

export function registerHealthEndpoints(
  server: Server,
  { database, routingEngine }: ServerDependencies,
): void {
  server.get(
    '/health',
    {
      schema: {
        summary: 'Check the database and the routing graph',
        response: { 200: healthResponseSchema },
      },
    },
    async () => {
      const [currentVersion] = await Promise.all([
        findCurrentGraphVersion(database).catch(() => {
          throw createUnavailableError('database');
        }),
        routingEngine.checkGraph().catch(() => {
          throw createUnavailableError('routingGraph');
        }),
      ]);
      const { graphVersion } = routingEngine;
      return { graphVersion, isRestartPending: currentVersion !== graphVersion };
    },
  );
}
