import cors from '@fastify/cors';
import type { ErrorResponse } from '@pedalane/core';
import Fastify, { type FastifyInstance } from 'fastify';

import { PREVIEW_CORS_OPTIONS } from '../network';
import lanes from './responses/lanes.json';
import places from './responses/places.json';
import points from './responses/points.json';
import report from './responses/report.json';
import routes from './responses/routes.json';
import submission from './responses/submission.json';
import thread from './responses/thread.json';
import user from './responses/user.json';

const NOT_FOUND_RESPONSE: ErrorResponse = {
  code: 'not_found',
  message: 'The fake server cannot do this. Use npm run dev for the real one.',
};

/** Creates a server that answers the rider's main calls with fixed JSON, and stores nothing. */
export async function createFakeServer(): Promise<FastifyInstance> {
  const server = Fastify();
  await server.register(cors, PREVIEW_CORS_OPTIONS);
  server.setNotFoundHandler((_request, reply) => reply.status(404).send(NOT_FOUND_RESPONSE));

  server.post('/routes', () => routes);
  server.get('/geocode', () => ({ results: places }));
  server.get('/reverse', () => ({ address: submission.draft.address }));
  server.get('/lanes', () => ({ lanes, isTruncated: false }));
  server.post('/lanes/corridor', () => ({ lanes }));
  server.get('/points', () => ({ points, isTruncated: false }));
  for (const point of points) server.get(`/points/${point.id}`, () => point);

  server.post('/auth/codes', (_request, reply) => reply.status(204).send());
  server.post('/auth/sessions', () => ({ token: 'fake-token', user }));
  server.delete('/auth/sessions/current', (_request, reply) => reply.status(204).send());
  server.get('/me', () => user);
  server.get('/me/saved-points', () => ({ points: [] }));

  const point = points.find(({ id }) => id === report.pointId);
  const items = { submissions: submission, reports: { ...report, point }, threads: thread };
  for (const [resourceName, item] of Object.entries(items)) {
    server.get(`/${resourceName}`, () => ({ [resourceName]: [item] }));
    server.post(`/${resourceName}`, (_request, reply) => reply.status(201).send(item));
  }
  server.get(`/threads/${thread.id}`, () => thread);
  return server;
}
