import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { projects: ['{core,server,dev,bench,e2e/release}/vitest.config.{ts,mts}'] },
});
