import { describe, expect, it } from 'vitest';

import { emailSchema, sessionRequestSchema } from './accounts';

describe('emailSchema', () => {
  it.each([' Ada@Example.com\n', '\u202aada@example.com\u202c', 'ada@example.com\u00a0'])(
    'normalises %j',
    (text) => {
      expect(emailSchema.parse(text)).toBe('ada@example.com');
    },
  );

  it.each(["o'neil+bike@mail.example.co.uk", 'r&d@example.xn--p1ai'])('accepts %s', (text) => {
    expect(emailSchema.parse(text)).toBe(text);
  });

  it.each([
    '',
    'ada',
    'ada@example',
    'a@example.com,b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    'a\0@example.com',
  ])('rejects %j', (text) => {
    expect(emailSchema.safeParse(text).success).toBe(false);
  });
});

describe('the code of sessionRequestSchema', () => {
  const codeSchema = sessionRequestSchema.shape.code;

  it.each([' 042917\n', '042 917', '042917.', '\u200e042917', '０４２９１７'])(
    'normalises %j',
    (text) => {
      expect(codeSchema.parse(text)).toBe('042917');
    },
  );

  it.each(['04291', '0429170', 'abcdef'])('rejects %j', (text) => {
    expect(codeSchema.safeParse(text).success).toBe(false);
  });
});
