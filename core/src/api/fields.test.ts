import { describe, expect, it } from 'vitest';

import { boundingBoxSchema, createTextSchema } from './fields';

describe('boundingBoxSchema', () => {
  it('reads west, south, east and north in that order', () => {
    expect(boundingBoxSchema.parse('1, 2, 3, 4')).toEqual({ west: 1, south: 2, east: 3, north: 4 });
  });

  it.each(['1,2,3', '1,,3,4', '1,NaN,3,4', '1,4,3,2', '1,2,181,4'])('rejects %s', (text) => {
    expect(boundingBoxSchema.safeParse(text).success).toBe(false);
  });
});

describe('createTextSchema', () => {
  const schema = createTextSchema({ min: 2, max: 8 });

  it('does not count surrounding white space towards the minimum', () => {
    expect(schema.safeParse(' a ').success).toBe(false);
  });

  it('drops characters that PostgreSQL cannot store', () => {
    expect(schema.parse('ra\0c\ud83dk')).toBe('rack');
  });

  it('counts a letter and its combining accent as one character', () => {
    expect(schema.parse('e\u0301'.repeat(8))).toBe('\u00e9'.repeat(8));
  });

  it('keeps surrogate pairs', () => {
    expect(schema.parse('rack 🚲')).toBe('rack 🚲');
  });
});
