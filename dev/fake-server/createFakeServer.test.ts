import {
  corridorResponseSchema,
  errorResponseSchema,
  geocodeResponseSchema,
  lanesResponseSchema,
  pointSchema,
  pointsResponseSchema,
  reportSchema,
  reportsResponseSchema,
  reverseResponseSchema,
  routeResponseSchema,
  savedPointsResponseSchema,
  sessionResponseSchema,
  STATION_STATUS_MAX_AGE_MS,
  submissionSchema,
  submissionsResponseSchema,
  threadMessageSchema,
  threadSchema,
  threadsResponseSchema,
  userSchema,
} from '@pedalane/core';
import { expect, it } from 'vitest';

import { createFakeServer } from './createFakeServer';
import points from './responses/points.json';
import thread from './responses/thread.json';

const server = await createFakeServer();

it.each([
  ['POST', '/routes', routeResponseSchema],
  ['GET', '/geocode', geocodeResponseSchema],
  ['GET', '/reverse', reverseResponseSchema],
  ['GET', '/lanes', lanesResponseSchema],
  ['POST', '/lanes/corridor', corridorResponseSchema],
  ['GET', '/points', pointsResponseSchema],
  ['GET', `/points/${points[0].id}`, pointSchema],
  ['POST', '/auth/sessions', sessionResponseSchema],
  ['GET', '/me', userSchema],
  ['PATCH', '/me', userSchema],
  ['GET', '/me/saved-points', savedPointsResponseSchema],
  ['GET', '/submissions', submissionsResponseSchema],
  ['POST', '/submissions', submissionSchema],
  ['GET', '/reports', reportsResponseSchema],
  ['POST', '/reports', reportSchema],
  ['GET', '/threads', threadsResponseSchema],
  ['POST', '/threads', threadSchema],
  ['GET', `/threads/${thread.id}`, threadSchema],
  ['PATCH', `/threads/${thread.id}`, threadSchema],
  ['POST', `/threads/${thread.id}/messages`, threadMessageSchema],
  ['GET', '/moderation/queue', errorResponseSchema],
])('answers %s %s in the shape of its schema', async (method, url, schema) => {
  const body = (await server.inject({ method, url })).json();

  expect(schema.parse(body)).toEqual(body);
});

it('returns a route with three options', async () => {
  const { options } = (await server.inject({ method: 'POST', url: '/routes' })).json();

  expect(options).toHaveLength(3);
});

it('returns one station, whose counts are stale', async () => {
  const body = (await server.inject('/points')).json();

  const statuses = body.points.flatMap(({ stationStatus }) => stationStatus ?? []);
  expect(statuses).toHaveLength(1);
  expect(Date.now() - Date.parse(statuses[0].reportedAt)).toBeGreaterThan(
    STATION_STATUS_MAX_AGE_MS,
  );
});
