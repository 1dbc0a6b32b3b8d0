import { createFakeServices } from '@/test/fakeServices';
import { mockApi } from '@/test/mockApi';

import { createHttpClient } from './client';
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
