import { defineConfig } from '@playwright/test';

import type { PhoneOptions } from '../fixtures';
import acceptanceConfig from '../playwright.config';

export default defineConfig<PhoneOptions>(acceptanceConfig, {
  testIgnore: [],
  projects: [
    { name: 'small', use: { viewport: { width: 320, height: 568 } } },
    { name: 'large' },
    { name: 'android', use: { viewport: { width: 412, height: 915 }, platformStyle: 'android' } },
  ],
});
