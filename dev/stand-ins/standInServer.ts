import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';

import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';

import type { Basemap } from '../basemap/loadBasemap';
import { PREVIEW_CORS_OPTIONS } from '../network';
import type { PreviewConfig } from '../preview/simulatorTypes';

const require = createRequire(import.meta.url);
const MAP_WORKER_PATH = require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs');
const OCEANS_PATH = require.resolve('@geo-maps/earth-seas-10km/map.geo.json');

/** Creates the server for all that the preview needs besides the API. It listens on loopback only. */
export async function createStandInServer(
  basemap: Basemap,
  getPreviewConfig: () => PreviewConfig,
): Promise<FastifyInstance> {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(cors, PREVIEW_CORS_OPTIONS);

  server.get('/preview-config', getPreviewConfig);
  server.get('/maplibre-worker.mjs', (_request, reply) =>
    reply.type('text/javascript').send(createReadStream(MAP_WORKER_PATH)),
  );
  server.get('/oceans.json', () => createReadStream(OCEANS_PATH));
  server.get<{ Params: Record<'zoom' | 'x' | 'y', string> }>('/tiles/:zoom/:x/:y', ({ params }) =>
    basemap.renderTile(Number(params.zoom), Number(params.x), Number(params.y)),
  );
  return server;
}
