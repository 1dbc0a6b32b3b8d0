import { describe, expect, it } from 'vitest';

import { readConfig, serverConfigSchema } from './config';

const validEnvironment = {
  DATABASE_URL: 'postgres://localhost/pedalane',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Pedalane <codes@example.test>',
  TRUST_PROXY: 'false',
};

describe('readConfig', () => {
  it.each(Object.keys(validEnvironment))('names %s when it is empty', (name) => {
    expect(() => readConfig(serverConfigSchema, { ...validEnvironment, [name]: '' })).toThrow(name);
  });

  it('ignores white space and empty entries in a list', () => {
    const environment = { ...validEnvironment, GBFS_FEED_URLS: 'https://a.test , https://b.test,' };

    const config = readConfig(serverConfigSchema, environment);

    expect(config.GBFS_FEED_URLS).toEqual(['https://a.test', 'https://b.test']);
  });

  it('has no GBFS feed by default', () => {
    expect(readConfig(serverConfigSchema, validEnvironment).GBFS_FEED_URLS).toEqual([]);
  });
});
