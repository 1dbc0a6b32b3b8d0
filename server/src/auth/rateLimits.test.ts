import { describe, expect } from 'vitest';

import { it, RIDER_EMAIL as email } from '../../test/accountFixtures';
import { ApiClient, countParallelStatuses, formatStatus } from '../../test/apiClient';
import { THREAD_REQUEST } from '../../test/contributionFixtures';
import { createTestServer } from '../../test/testServer';
import { MAX_REQUEST_COUNTS } from './rateLimits';

const { codesPerEmail, codesPerClient, guestMessagesPerClient } = MAX_REQUEST_COUNTS;

function requestCodes(client, requestCount) {
  return countParallelStatuses(requestCount, () => client.post('/auth/codes', { email }));
}

function requestCodeFrom(server, remoteAddress, index) {
  const body = { email: `rider${index}@example.test` };
  return server.inject({ method: 'POST', url: '/auth/codes', body, remoteAddress });
}

describe('the limit of codes for an address', () => {
  it('holds for parallel requests to two instances', async ({
    anonymous,
    database,
    mailer,
    clock,
  }) => {
    const clients = [anonymous, new ApiClient(await createTestServer({ database, mailer, clock }))];

    const counts = await countParallelStatuses(codesPerEmail + 7, (index) =>
      clients[index % 2].post('/auth/codes', { email }),
    );

    expect(counts).toEqual({ 204: codesPerEmail, '429 too_many_requests': 7 });
  });

  it('says when to try again', async ({ anonymous, clock }) => {
    await requestCodes(anonymous, codesPerEmail);
    clock.advanceTime(45 * 60_000);

    const response = await anonymous.post('/auth/codes', { email });

    expect(response.json().message).toContain('Try again in 15 min.');
    expect(response.headers['retry-after']).toBe('900');
  });

  it('resets after an hour', async ({ anonymous, clock }) => {
    await requestCodes(anonymous, codesPerEmail + 1);
    clock.advanceTime(60 * 60_000);

    expect(await requestCodes(anonymous, codesPerEmail)).toEqual({ 204: codesPerEmail });
  });

  it('resets on sign-in', async ({ anonymous, signIn }) => {
    await requestCodes(anonymous, codesPerEmail - 1);
    await signIn(email);

    expect(await requestCodes(anonymous, 1)).toEqual({ 204: 1 });
  });

  it('does not count mail that could not be sent', async ({ anonymous, mailer }) => {
    mailer.isAvailable = false;
    await requestCodes(anonymous, codesPerEmail);
    mailer.isAvailable = true;

    expect(await requestCodes(anonymous, 1)).toEqual({ 204: 1 });
  });
});

describe('the limit of codes for a client', () => {
  it('counts an IPv6 /64 prefix as one client', async ({ server }) => {
    const counts = await countParallelStatuses(codesPerClient + 3, (index) =>
      requestCodeFrom(server, `2001:db8::${index + 1}`, index),
    );

    expect(counts).toEqual({ 204: codesPerClient, '429 too_many_requests': 3 });
  });

  it('does not affect another client', async ({ server }) => {
    await countParallelStatuses(codesPerClient + 1, (index) =>
      requestCodeFrom(server, '192.0.2.1', index),
    );

    expect(formatStatus(await requestCodeFrom(server, '192.0.2.2', 0))).toBe('204');
  });
});

describe('the limit of guest messages', () => {
  it('holds across the guest tokens of a client', async ({ anonymous }) => {
    const counts = await countParallelStatuses(guestMessagesPerClient + 2, () =>
      anonymous.post('/threads', THREAD_REQUEST),
    );

    expect(counts).toEqual({ 201: guestMessagesPerClient, '429 too_many_requests': 2 });
  });
});
