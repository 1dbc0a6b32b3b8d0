import { describe, expect } from 'vitest';

import { it, RIDER_EMAIL } from '../../test/accountFixtures';
import { formatStatus } from '../../test/apiClient';
import { findTablesContaining } from '../../test/findTablesContaining';
import { SESSION_LIFETIME_MS } from './sessionQueries';

describe('a session token', () => {
  it('is not stored in plain text', async ({ rider, database }) => {
    const token = rider.headers.authorization.replace('Bearer ', '');

    expect(await findTablesContaining(database, token)).toEqual([]);
  });

  it('expires', async ({ rider, clock }) => {
    clock.advanceTime(SESSION_LIFETIME_MS);

    expect(formatStatus(await rider.get('/me'))).toBe('401 unauthenticated');
  });
});

describe('DELETE /auth/sessions/current', () => {
  it('revokes the token', async ({ rider }) => {
    await rider.delete('/auth/sessions/current');

    expect(formatStatus(await rider.get('/me'))).toBe('401 unauthenticated');
  });

  it('keeps the other sessions of the user', async ({ rider, signIn }) => {
    const secondSession = await signIn(RIDER_EMAIL);

    await rider.delete('/auth/sessions/current');

    expect(formatStatus(await secondSession.get('/me'))).toBe('200');
  });
});

describe('GET /me', () => {
  it('forbids HTTP caching', async ({ rider }) => {
    const response = await rider.get('/me');

    expect(response.headers['cache-control']).toBe('no-store');
  });
});

describe('PATCH /me', () => {
  it('changes only the given fields', async ({ rider }) => {
    await rider.patch('/me', { units: 'mi' });
    await rider.patch('/me', { displayName: ' Ada L. ' });

    expect(await rider.getJson('/me')).toMatchObject({ units: 'mi', displayName: 'Ada L.' });
  });

  it('cannot set the moderator flag or the address', async ({ rider }) => {
    const response = await rider.patch('/me', { isModerator: true, email: 'eve@example.test' });

    expect(response.json()).toMatchObject({ isModerator: false, email: RIDER_EMAIL });
  });

  it('refuses a blank display name', async ({ rider }) => {
    const response = await rider.patch('/me', { displayName: ' ' });

    expect(formatStatus(response)).toBe('400 invalid_request');
  });
});
