import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { findChromium } from './harness/chromium';
import { OUTPUT_DIRECTORY } from './harness/outputDirectory';

export default defineConfig({
  testMatch: '*.spec.ts',
  testIgnore: 'screenshots/**',
  globalSetup: path.join(import.meta.dirname, 'harness/globalSetup.ts'),
  outputDir: path.join(OUTPUT_DIRECTORY, 'results'),
  // The specs share one database, and with it one moderation queue.
  workers: 1,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 430, height: 932 },
    // An English-speaking region that measures in kilometres.
    locale: 'en-IE',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    navigationTimeout: 120_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // The map needs WebGL, also on a machine without a GPU.
      args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
    },
  },
});
