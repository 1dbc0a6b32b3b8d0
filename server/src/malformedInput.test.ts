import fc from 'fast-check';
import { expect } from 'vitest';

import { it as accountTest } from '../test/accountFixtures';
import {
  BUSINESS_REQUEST,
  DRAFT,
  insertTestPoint,
  offsetFromDraft,
  startThread,
  submitPoint,
  submitReport,
  THREAD_REQUEST,
} from '../test/contributionFixtures';
import { importStreet } from '../test/importedStreet';
import { createMalformedArbitrary } from '../test/malformedValues';
import { createTestServer } from '../test/testServer';
import { leaseCurrentGraph } from './osm-import/graphVersions';
import { openRoutingEngine } from './routing/routingEngine';

const it = accountTest.extend({
  routingEngine: [
    async ({ testDatabase }, use) => {
      const { dataDirectory, removeFiles } = await importStreet(testDatabase.databaseUrl);
      await use(openRoutingEngine(await leaseCurrentGraph(testDatabase.database, dataDirectory)));
      await removeFiles();
    },
    { scope: 'file' },
  ],
});

async function listEndpoints() {
  const server = await createTestServer({});
  await server.ready();
  return Object.entries(server.swagger().paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({ method, path, ...operation })),
  );
}

/** Stores one resource of each kind, and returns field values that `path` accepts. */
async function createValidValues(path, database, client) {
  const pointId = await insertTestPoint(database, offsetFromDraft(500));
  const thread = await startThread(client);
  const ids = {
    submissions: (await submitPoint(client)).id,
    reports: (await submitReport(client, pointId)).id,
    threads: thread.id,
  };
  const [, id = pointId] = Object.entries(ids).find(([name]) => path.includes(name)) ?? [];
  return {
    ...DRAFT,
    ...THREAD_REQUEST,
    contact: BUSINESS_REQUEST.contact,
    expectedVersion: 1,
    id,
    pointId,
    messageId: thread.messages[0].id,
  };
}

function createRequestArbitrary({ method, path, parameters = [], requestBody }, validValues) {
  const urlParameters = parameters.filter((parameter) => parameter.in !== 'header');
  const urlSchema = {
    properties: Object.fromEntries(urlParameters.map(({ name, schema }) => [name, schema])),
    required: urlParameters.filter(({ required }) => required).map(({ name }) => name),
  };
  const bodySchema = requestBody?.content['application/json'].schema ?? {};

  return fc
    .tuple(
      createMalformedArbitrary(urlSchema, validValues),
      createMalformedArbitrary(bodySchema, validValues),
    )
    .map(([urlValues, body]) => {
      const query = new URLSearchParams(
        Object.entries(urlValues ?? {}).map(([name, value]) => [
          name,
          typeof value === 'string' ? value : JSON.stringify(value),
        ]),
      );
      const pathname = path.replace(/{(\w+)}/g, (_match, name) =>
        encodeURIComponent(query.get(name)),
      );
      return { method, url: `${pathname}?${query}`, body: requestBody && JSON.stringify(body) };
    });
}

it.for(await listEndpoints())(
  'answers malformed input to $method $path without a 5xx',
  async (endpoint, { database, mailer, clock, routingEngine, moderator }) => {
    const server = await createTestServer({ database, mailer, clock, routingEngine });
    const validValues = await createValidValues(endpoint.path, database, moderator);
    const headers = {
      ...moderator.headers,
      ...(endpoint.requestBody && { 'content-type': 'application/json' }),
    };

    await fc.assert(
      fc.asyncProperty(createRequestArbitrary(endpoint, validValues), async (request) => {
        expect((await server.inject({ ...request, headers })).statusCode).toBeLessThan(500);
      }),
      { seed: 1, numRuns: 200 },
    );
  },
);
