import { offsetPosition } from '@pedalane/core';
import { describe, expect, it, vi } from 'vitest';

import { createImportTarget, HEIDELBERG } from '../../test/importFixtures';
import { OsmFixture } from '../../test/osmFixture';
import { parseOffsets, planOnlyOption, STREET } from '../../test/routingFixtures';
import { createTestServer } from '../../test/testServer';

function sendTrip(server, distanceM) {
  const destination = offsetPosition(HEIDELBERG, { northM: distanceM });
  return server.inject({
    method: 'POST',
    url: '/routes',
    payload: { origin: HEIDELBERG, destination },
  });
}

/** Returns a server with two trips of 150 km in progress, which end when `failSearches` is called. */
async function createOverloadedServer(dependencies = {}) {
  let rejectSearch;
  const search = new Promise((_resolve, reject) => (rejectSearch = reject));
  const findPath = vi.fn(() => search);
  const server = await createTestServer({ routingEngine: { findPath }, ...dependencies });
  const responses = Promise.all([sendTrip(server, 150_000), sendTrip(server, 150_000)]);
  await vi.waitUntil(() => findPath.mock.calls.length === 6, { timeout: 30_000 });
  return {
    server,
    failSearches: () => {
      rejectSearch(new Error('The search failed'));
      return responses;
    },
  };
}

describe('trip length', () => {
  it('refuses a trip of over 150 km without a search', async () => {
    const response = await sendTrip(await createTestServer({}), 150_100);

    expect([response.statusCode, response.json().code]).toEqual([422, 'trip_too_long']);
  });

  it('plans a trip of 150 km', async () => {
    const region = new OsmFixture(HEIDELBERG);
    for (let northM = 0; northM < 150_000; northM += 5000)
      region.addWay(parseOffsets(`0,${northM} 0,${northM + 5000}`), STREET);

    const { distanceM } = await planOnlyOption(region, { from: [0, 0], to: [0, 150_000] });

    expect(distanceM).toBeCloseTo(150_000, -1);
  });
});

describe('overload', () => {
  it('answers 503 without waiting for the searches in progress', async () => {
    const { server } = await createOverloadedServer();

    const response = await sendTrip(server, 3000);

    expect([response.statusCode, response.json().code]).toEqual([503, 'routing_overloaded']);
  });

  it('keeps answering other endpoints', async () => {
    const { database } = await createImportTarget();
    const { server } = await createOverloadedServer({ database });

    const response = await server.inject('/lanes?bbox=8.68,49.40,8.70,49.42');

    expect(response.statusCode).toBe(200);
  });

  it('accepts trips again after the searches have ended, even in failure', async () => {
    const { server, failSearches } = await createOverloadedServer();
    await failSearches();

    const response = await sendTrip(server, 0);

    expect(response.statusCode).toBe(200);
  });
});
