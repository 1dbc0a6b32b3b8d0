import { expect, it } from 'vitest';

import { readDevConfig } from './devConfig';

it('uses pedalane_dev, whichever database DATABASE_URL names', () => {
  const { databaseName } = readDevConfig({ DATABASE_URL: 'postgres://localhost/production' });

  expect(databaseName).toBe('pedalane_dev');
});

it('rejects a DEV_DATABASE without the development prefix', () => {
  expect(() => readDevConfig({ DEV_DATABASE: 'pedalane' })).toThrow('DEV_DATABASE');
});

it('takes four consecutive ports from DEV_PORT', () => {
  const { ports } = readDevConfig({ DEV_PORT: '5000' });

  expect(ports).toEqual({ metro: 5000, preview: 5001, api: 5002, standIn: 5003 });
});
