import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { projects: ['{core,server,dev,bench}/vitest.config.{ts,mts}'] },
});
