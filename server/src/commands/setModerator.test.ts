import { fileURLToPath } from 'node:url';

import { execa } from 'execa';
import { describe, expect } from 'vitest';

import { it } from '../../test/accountFixtures';
import { formatStatus } from '../../test/apiClient';

const SCRIPT_PATH = fileURLToPath(new URL('setModerator.ts', import.meta.url));

function runSetModerator({ databaseUrl }, ...commandArguments) {
  return execa('tsx', [SCRIPT_PATH, ...commandArguments], {
    env: { DATABASE_URL: databaseUrl },
    preferLocal: true,
    reject: false,
  });
}

describe('setModerator', () => {
  it('grants access, whatever the letter case', async ({ rider, testDatabase }) => {
    await runSetModerator(testDatabase, 'grant', 'Ada@Example.test');

    expect(formatStatus(await rider.get('/moderation/queue'))).toBe('200');
  });

  it('revokes access for an open session', async ({ moderator, testDatabase }) => {
    const { email } = await moderator.getJson('/me');

    await runSetModerator(testDatabase, 'revoke', email);

    expect(formatStatus(await moderator.get('/moderation/queue'))).toBe('403 forbidden');
  });

  it('grants access before the first sign-in', async ({ signIn, testDatabase }) => {
    await runSetModerator(testDatabase, 'grant', 'new@example.test');

    const client = await signIn('new@example.test');

    expect(formatStatus(await client.get('/moderation/queue'))).toBe('200');
  });

  it('leaves the units to the first sign-in', async ({ anonymous, mailer, testDatabase }) => {
    const email = 'new@example.test';
    await runSetModerator(testDatabase, 'grant', email);
    await anonymous.post('/auth/codes', { email });
    const code = mailer.codesByEmail.get(email);

    const { user } = await anonymous.postJson('/auth/sessions', { email, code, units: 'mi' });

    expect(user.units).toBe('mi');
  });

  it('fails to revoke for an address without an account', async ({ testDatabase }) => {
    const result = await runSetModerator(testDatabase, 'revoke', 'typo@example.test');

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('No account') });
  });

  it('prints the usage without an address', async ({ testDatabase }) => {
    const result = await runSetModerator(testDatabase, 'grant');

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('Usage:') });
  });
});
