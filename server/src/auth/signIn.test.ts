import { describe, expect } from 'vitest';

import { it, RIDER_EMAIL as email } from '../../test/accountFixtures';
import { countParallelStatuses, formatStatus } from '../../test/apiClient';

async function requestCode(client, mailer) {
  await client.post('/auth/codes', { email });
  return mailer.codesByEmail.get(email);
}

function submitCode(client, code) {
  return client.post('/auth/sessions', { email, code });
}

function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('POST /auth/codes', () => {
  it('mails a six-digit code', async ({ anonymous, mailer }) => {
    expect(await requestCode(anonymous, mailer)).toMatch(/^\d{6}$/);
  });

  it('answers alike with and without an account', async ({ anonymous, signIn }) => {
    await signIn(email);

    const responses = [
      await anonymous.post('/auth/codes', { email }),
      await anonymous.post('/auth/codes', { email: 'unknown@example.test' }),
    ];

    expect(responses.map(formatStatus)).toEqual(['204', '204']);
  });

  it('reports that the mail could not be sent', async ({ anonymous, mailer }) => {
    mailer.isAvailable = false;

    const response = await anonymous.post('/auth/codes', { email });

    expect(formatStatus(response)).toBe('503 mail_unavailable');
  });

  it('keeps the previous code when the mail fails', async ({ anonymous, mailer }) => {
    const code = await requestCode(anonymous, mailer);
    mailer.isAvailable = false;

    await anonymous.post('/auth/codes', { email });

    expect(formatStatus(await submitCode(anonymous, code))).toBe('200');
  });
});

describe('POST /auth/sessions', () => {
  it('creates the account on the first sign-in', async ({ anonymous, mailer }) => {
    const response = await submitCode(anonymous, await requestCode(anonymous, mailer));

    expect(response.json()).toMatchObject({
      token: expect.stringMatching(/^[\w-]{43}$/),
      user: { email, displayName: 'ada', isModerator: false, units: 'km', savedPointIds: [] },
    });
  });

  it('returns the same account on the next sign-in', async ({ rider, signIn }) => {
    const secondSession = await signIn(email);

    expect(await secondSession.getJson('/me')).toEqual(await rider.getJson('/me'));
  });

  it('gives a new account the requested units', async ({ anonymous, mailer }) => {
    const code = await requestCode(anonymous, mailer);

    const { user } = await anonymous.postJson('/auth/sessions', { email, code, units: 'mi' });

    expect(user.units).toBe('mi');
  });

  it('keeps the units of an existing account', async ({ rider, mailer }) => {
    const code = await requestCode(rider, mailer);

    const { user } = await rider.postJson('/auth/sessions', { email, code, units: 'mi' });

    expect(user.units).toBe('km');
  });

  it('ignores letter case and surrounding spaces', async ({ anonymous, mailer }) => {
    await anonymous.post('/auth/codes', { email: ' Ada@Example.test ' });
    const code = ` ${mailer.codesByEmail.get(email)}\n`;

    const response = await anonymous.post('/auth/sessions', { email: 'ADA@example.TEST ', code });

    expect(response.json().user.email).toBe(email);
  });

  it('refuses the code of another address', async ({ anonymous, mailer }) => {
    const code = await requestCode(anonymous, mailer);

    const response = await anonymous.post('/auth/sessions', { email: 'ben@example.test', code });

    expect(formatStatus(response)).toBe('400 expired_code');
  });

  it('accepts a code once among parallel attempts', async ({ anonymous, mailer }) => {
    const code = await requestCode(anonymous, mailer);

    const counts = await countParallelStatuses(4, () => submitCode(anonymous, code));

    expect(counts).toEqual({ 200: 1, '400 expired_code': 3 });
  });

  it('compares only five of many parallel attempts', async ({ anonymous, mailer }) => {
    const wrongCode = createWrongCode(await requestCode(anonymous, mailer));

    const counts = await countParallelStatuses(20, () => submitCode(anonymous, wrongCode));

    expect(counts).toEqual({ '400 invalid_code': 5, '400 expired_code': 15 });
  });

  it.for([
    [4, '200'],
    [5, '400 expired_code'],
  ])('after %i wrong attempts answers %s', async ([count, expected], { anonymous, mailer }) => {
    const code = await requestCode(anonymous, mailer);
    await countParallelStatuses(count, () => submitCode(anonymous, createWrongCode(code)));

    expect(formatStatus(await submitCode(anonymous, code))).toBe(expected);
  });

  it('gives a new code its own attempts', async ({ anonymous, mailer }) => {
    const wrongCode = createWrongCode(await requestCode(anonymous, mailer));
    await countParallelStatuses(5, () => submitCode(anonymous, wrongCode));

    const response = await submitCode(anonymous, await requestCode(anonymous, mailer));

    expect(formatStatus(response)).toBe('200');
  });

  it.for([
    [599, '200'],
    [600, '400 expired_code'],
  ])('after %i s answers %s', async ([ageS, expected], { anonymous, mailer, clock }) => {
    const code = await requestCode(anonymous, mailer);
    clock.advanceTime(ageS * 1000);

    expect(formatStatus(await submitCode(anonymous, code))).toBe(expected);
  });
});
