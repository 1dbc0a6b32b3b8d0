import path from 'node:path';

import { defineProject } from 'vitest/config';

export default defineProject({
  resolve: { alias: { '@': path.join(import.meta.dirname, '../mobile') } },
  test: {
    name: 'dev',
    globalSetup: '../server/test/globalSetup.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
