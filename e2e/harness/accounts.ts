import { randomInt } from 'node:crypto';

import type { TestAccount } from '../../dev/backend/testAccounts';
import type { SentCode } from '../../dev/stand-ins/mailer';
import { expect, request, type APIRequestContext } from '@playwright/test';

import { getServerUrls } from './serverUrls';

export interface Account extends TestAccount {
  /** Calls the API as this account. A response with an error status throws. */
  api: APIRequestContext;
}

export async function createAccount(options: Partial<TestAccount> = {}): Promise<Account> {
  const { apiUrl, standInUrl } = getServerUrls();
  const account: TestAccount = {
    email: `alex${randomInt(1_000_000)}@example.com`,
    displayName: 'Alex Novak',
    isModerator: false,
    ...options,
  };
  const response = await fetch(`${standInUrl}/accounts`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(account),
  });
  expect(response.status).toBe(200);
  const api = await request.newContext({
    baseURL: apiUrl,
    extraHTTPHeaders: { authorization: `Bearer ${await response.text()}` },
    failOnStatusCode: true,
  });
  return { ...account, api };
}

/** Returns the last code for `email`. Call it once the app asks for the code. */
export async function getSignInCode(email: string): Promise<string> {
  const response = await fetch(`${getServerUrls().standInUrl}/sign-in-codes`);
  const sentCodes = (await response.json()) as SentCode[];
  const sentCode = sentCodes.findLast((candidate) => candidate.email === email);
  if (!sentCode) throw new Error(`No sign-in code was sent to ${email}`);
  return sentCode.code;
}
