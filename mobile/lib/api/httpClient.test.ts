import { openSessionStore } from '@/lib/session/sessionStore';
import { createFakeServices } from '@/test/fakeServices';
import { mockApi } from '@/test/mockApi';
import { createSignedInServices } from '@/test/session';

import { authorizeRequests, createAuthorizationHeader, createHttpClient } from './httpClient';
import { ConnectionError, describeRequestError } from './requestError';

function requestErrorDescription() {
  return createHttpClient(createFakeServices()).get('/health').catch(describeRequestError);
}

it('sends no request while the device is offline', async () => {
  const services = createFakeServices();
  services.connectivity.setOnline(false);

  await expect(createHttpClient(services).get('/health')).rejects.toBeInstanceOf(ConnectionError);

  expect(mockApi.history.get).toEqual([]);
});

it('times out after 15 s', () => {
  expect(createHttpClient(createFakeServices()).defaults.timeout).toBe(15_000);
});

it('describes a timeout as no connection', async () => {
  mockApi.onGet().timeout();

  expect(await requestErrorDescription()).toBe('No connection');
});

it("describes a refusal with the server's message", async () => {
  mockApi.onGet().reply(429, { code: 'too_many_requests', message: 'Please wait.' });

  expect(await requestErrorDescription()).toBe('Please wait.');
});

it("hides a proxy's error page", async () => {
  mockApi.onGet().reply(502, '<h1>Bad Gateway</h1>');

  expect(await requestErrorDescription()).toBe('Something went wrong. Please try again.');
});

describe('with a session', () => {
  async function createAuthorizedClient() {
    const services = await createSignedInServices();
    const sessionStore = await openSessionStore(services.tokenStore, jest.fn());
    const client = createHttpClient(services);
    authorizeRequests(client, sessionStore);
    return { client, sessionStore };
  }

  it('sends the guest token to /threads, but not to other calls', async () => {
    const { client } = await createAuthorizedClient();
    mockApi.onGet().reply(200);

    const responses = await Promise.all([client.get('/threads'), client.get('/geocode')]);

    expect(responses.map(({ config }) => config.headers.has('guest-token'))).toEqual([true, false]);
  });

  it("does not add the bearer token to a guest's request", async () => {
    const { client } = await createAuthorizedClient();

    const { config } = await client.get('/me', { headers: createAuthorizationHeader(undefined) });

    expect(config.headers.toJSON()).not.toHaveProperty('authorization');
  });

  it('ignores a 401 for an earlier token', async () => {
    const { client, sessionStore } = await createAuthorizedClient();
    mockApi.onGet('/me').reply(401);

    const request = client.get('/me', { headers: createAuthorizationHeader('earlier-token') });

    await expect(request).rejects.toMatchObject({ status: 401 });
    expect(sessionStore.getUserId()).not.toBeNull();
  });
});
