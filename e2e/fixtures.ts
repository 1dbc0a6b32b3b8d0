import { test as baseTest } from '@playwright/test';

import type { PlatformStyle } from '@/constants/appTheme';

import { createAccount, type Account } from './harness/accounts';
import { captureScreen } from './harness/captureScreen';
import { Phone } from './harness/phone';

export { LANDMARKS, NEARBY_POINTS, SAMPLE_TRIP, STALE_STATION } from '../dev/sample-town/places';
export { expect } from '@playwright/test';
export { getSignInCode } from './harness/accounts';

export interface PhoneOptions {
  platformStyle: PlatformStyle;
}

interface Fixtures {
  /** Also fails the test if the app throws an uncaught error. */
  phone: Phone;
  /** The account is deleted after the test, and with it whatever it left in the queue. */
  createAccount: typeof createAccount;
  /** Captures the iOS look in light and dark, and the Android look in light. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = baseTest.extend<PhoneOptions & Fixtures>({
  platformStyle: ['ios', { option: true }],

  phone: async ({ page, platformStyle }, use) => {
    await use(new Phone(page, { platformStyle }));
    baseTest.expect(await page.pageErrors()).toEqual([]);
  },

  createAccount: async ({}, use) => {
    const accounts: Account[] = [];
    await use(async (options) => {
      const account = await createAccount(options);
      accounts.push(account);
      return account;
    });
    for (const { api } of accounts) await api.delete('/me', { failOnStatusCode: false });
  },

  captureScreen: ({ page, platformStyle }, use, { project }) =>
    use((name) =>
      captureScreen(
        page,
        `${name}.${project.name}`,
        platformStyle === 'ios' ? ['light', 'dark'] : ['light'],
      ),
    ),
});
