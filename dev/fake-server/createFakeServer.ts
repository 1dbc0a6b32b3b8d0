import cors from '@fastify/cors';
import type { ErrorResponse } from '@pedalane/core';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';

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

  server.post('/auth/codes', sendNoContent);
  server.post('/auth/sessions', () => ({ token: 'fake-token', user }));
  server.delete('/auth/sessions/current', sendNoContent);
  server.get('/me', () => user);
  server.patch('/me', () => user);
  server.delete('/me', sendNoContent);
  server.get('/me/saved-points', () => ({ points: points.slice(-1) }));
  server.put('/me/saved-points/:id', sendNoContent);
  server.delete('/me/saved-points/:id', sendNoContent);

  const point = points.find(({ id }) => id === report.pointId);
  const items = { submissions: submission, reports: { ...report, point }, threads: thread };
  for (const [resourceName, item] of Object.entries(items)) {
    server.get(`/${resourceName}`, () => ({ [resourceName]: [item] }));
    server.post(`/${resourceName}`, (_request, reply) => reply.status(201).send(item));
    server.patch(`/${resourceName}/:id`, () => item);
    server.delete(`/${resourceName}/:id`, sendNoContent);
  }
  server.get(`/threads/${thread.id}`, () => thread);
  server.post(`/threads/${thread.id}/messages`, (_request, reply) =>
    reply.status(201).send(thread.messages[0]),
  );
  return server;
}

function sendNoContent(_request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return reply.status(204).send();
}
