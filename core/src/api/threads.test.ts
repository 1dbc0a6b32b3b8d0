import { describe, expect, it } from 'vitest';

import { threadRequestSchema } from './threads';

describe('threadRequestSchema', () => {
  it.each([
    [9, false],
    [10, true],
    [2000, true],
    [2001, false],
  ])('for a text of %i characters gives success %s', (length, expected) => {
    const result = threadRequestSchema.safeParse({ subject: 'Lanes', text: 'x'.repeat(length) });

    expect(result.success).toBe(expected);
  });
});
