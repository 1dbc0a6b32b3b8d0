import { positionSchema, submissionRequestSchema } from '@pedalane/core';
import { describe, expect, it } from 'vitest';

import { DRAFT } from '../../test/contributionFixtures';
import { createHttpServer } from './httpServer';

async function createExampleServer(options = {}) {
  const server = await createHttpServer({ rateLimitPerMinute: 100, ...options });
  server.get('/text', () => 'x'.repeat(10_000));
  server.post('/position', { schema: { body: positionSchema } }, (request) => request.body);
  server.get('/failure', (request) => {
    throw new Error(`invalid input\n"${request.query.q}"`);
  });
  return server;
}

describe('errors', () => {
  it('names the invalid parameter', async () => {
    const server = await createExampleServer();

    const response = await server.inject().post('/position').body({ lat: 91, lng: 0 });

    expect(response.json()).toMatchObject({
      code: 'invalid_request',
      details: [{ parameter: '/lat' }],
    });
  });

  it.each([
    [{ name: 'A' }, 'Name: Enter at least 2 characters.'],
    [{ name: undefined }, 'Name: Fill in this field.'],
    [{ lat: 91, category: 'cafe' }, 'Category: Choose a category.'],
    [{ lat: 91 }, 'Something in this request is not valid. Check it and try again.'],
  ])("explains the invalid values %o in a rider's words", async (values, expectedMessage) => {
    const server = await createExampleServer();
    server.post('/submissions', { schema: { body: submissionRequestSchema } }, () => 'stored');
    const body = { type: 'newPoint', draft: { ...DRAFT, ...values } };

    const response = await server.inject().post('/submissions').body(body);

    expect(response.json().message).toBe(expectedMessage);
  });

  it('refuses a body over the size limit', async () => {
    const server = await createExampleServer();

    const response = await server
      .inject()
      .post('/position')
      .body({ text: 'x'.repeat(600_000) });

    expect(response.statusCode).toBe(413);
  });

  it('hides the message of an unexpected error', async () => {
    const server = await createExampleServer();

    const response = await server.inject('/failure?q=secret');

    expect(response.json()).toEqual({
      code: 'internal_error',
      message: expect.not.stringContaining('secret'),
    });
  });

  it.each([
    ['/missing', 'not_found'],
    ['/%zz', 'invalid_request'],
  ])('answers %s with the code %s', async (url, code) => {
    const server = await createExampleServer();

    expect((await server.inject(url)).json().code).toBe(code);
  });
});

describe('rate limit', () => {
  async function requestFromTwoForwardedClients(trustProxy) {
    const server = await createExampleServer({ rateLimitPerMinute: 1, trustProxy });
    await server.inject().get('/text').headers({ 'x-forwarded-for': '192.0.2.1' });
    return server.inject().get('/text').headers({ 'x-forwarded-for': '192.0.2.2' });
  }

  it('counts each client of a trusted proxy separately', async () => {
    expect((await requestFromTwoForwardedClients(['127.0.0.1'])).statusCode).toBe(200);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    expect((await requestFromTwoForwardedClients(false)).statusCode).toBe(429);
  });
});

describe('logs', () => {
  it.each(['/text', '/failure', '/missing', '/%zz'])(
    'hold no query or token of a request to %s',
    async (path) => {
      const lines = [];
      const server = await createExampleServer({
        logger: { stream: { write: (line) => lines.push(line) } },
      });
      await server.inject('/text');

      await server.inject().get(`${path}?q=secret`).headers({ authorization: 'Bearer secret' });

      expect(lines).not.toEqual([]);
      expect(lines.join()).not.toContain('secret');
    },
  );
});

it('compresses a large response', async () => {
  const server = await createExampleServer();

  const response = await server.inject().get('/text').headers({ 'accept-encoding': 'gzip' });

  expect(response.headers['content-encoding']).toBe('gzip');
});

it('accepts a JSON content type on a request without a body', async () => {
  const server = await createExampleServer();
  server.delete('/item', () => 'deleted');

  const response = await server
    .inject()
    .delete('/item')
    .headers({ 'content-type': 'application/json' });

  expect(response.statusCode).toBe(200);
});
