import { randomUUID } from 'node:crypto';

import { userSchema } from '@pedalane/core';
import type { Page } from '@playwright/test';

import type { CREDENTIALS_KEY, Credentials } from '@/lib/session/credentials';

import { getSignInCode, type Account } from './accounts';
import { getServerUrls } from './serverUrls';

// Playwright cannot import values from mobile/, which is not an ES module package.
const STORAGE_KEY: typeof CREDENTIALS_KEY = 'credentials.v1';

/** Makes the app start signed in as `account`. Call it before the first `phone.launchApp()`. */
export async function storeSession(page: Page, { api, ...account }: Account): Promise<void> {
  const response = await api.post(`${getServerUrls().standInUrl}/accounts`, { data: account });
  const user = userSchema.parse(await (await api.get('/me')).json());
  const credentials: Credentials = {
    guestToken: randomUUID(),
    session: { token: await response.text(), user },
    unrevokedTokens: [],
  };
  await page.addInitScript(
    // The script runs at every launch, and must not undo a sign-out.
    ({ key, text }) => sessionStorage.setItem(key, sessionStorage.getItem(key) ?? text),
    { key: STORAGE_KEY, text: JSON.stringify(credentials) },
  );
}

/** Goes through both steps of the sign-in screen, which must be open. */
export async function completeSignIn(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeInput = page.getByRole('textbox', { name: 'Six-digit code' });
  await codeInput.waitFor();
  await codeInput.fill(await getSignInCode(email));
  await codeInput.waitFor({ state: 'detached' });
}
