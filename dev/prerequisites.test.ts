import { afterEach, expect, it, vi } from 'vitest';

import { assertPrerequisites, checkOsmium, checkPostgres } from './prerequisites';

afterEach(() => vi.unstubAllEnvs());

it('reports each missing prerequisite in one line with its remedy', async ({ signal }) => {
  vi.stubEnv('DATABASE_URL', '');
  vi.stubEnv('PATH', import.meta.dirname);

  await expect(assertPrerequisites([checkPostgres(), checkOsmium(signal)])).rejects.toThrow(
    /^DATABASE_URL: must be set.*\nCannot find osmium\. Install it.*$/,
  );
});
