import type { User } from '@pedalane/core';

import { CREDENTIALS_KEY, type Credentials } from '@/lib/session/credentials';

import { createFakeServices, type FakeServices } from './fakeServices';
import { mockApi } from './mockApi';

export const SESSION_TOKEN = 'session-token';

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: '00000000-0000-4000-9000-000000000001',
    email: 'ada@example.com',
    displayName: 'Ada Moss',
    isModerator: false,
    units: 'km',
    savedPointIds: [],
    createdAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** Returns the services of a phone on which a user is signed in, and answers `GET /me`. */
export async function createSignedInServices(overrides: Partial<User> = {}): Promise<FakeServices> {
  const services = createFakeServices();
  const user = createUser(overrides);
  const credentials: Credentials = {
    guestToken: crypto.randomUUID(),
    session: { token: SESSION_TOKEN, user },
    unrevokedTokens: [],
  };
  await services.tokenStore.writeToken(CREDENTIALS_KEY, JSON.stringify(credentials));
  mockApi.onGet('/me').reply(200, user);
  return services;
}
