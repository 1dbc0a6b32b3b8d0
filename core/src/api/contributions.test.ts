import { describe, expect, it } from 'vitest';

import { businessFormSchema, pointDraftUpdateSchema, reportFormSchema } from './contributions';

describe('the contact of businessFormSchema', () => {
  const contactSchema = businessFormSchema.shape.contact;

  it.each(['shop@example.com', '+1 (415) 555-0134', 'Ask for Ana, 555 0134', '٠١٢٣٤٥٦٧'])(
    'accepts %s',
    (text) => {
      expect(contactSchema.parse(text)).toBe(text);
    },
  );

  it.each(['', 'call me', '@shop'])('says what to enter in place of %j', (text) => {
    expect(contactSchema.safeParse(text).error?.issues).toMatchObject([
      { message: 'Enter a phone number or an e-mail address.' },
    ]);
  });
});

describe('pointDraftUpdateSchema', () => {
  it('adds no default for an omitted field', () => {
    expect(pointDraftUpdateSchema.parse({ name: 'Rack' })).toStrictEqual({ name: 'Rack' });
  });
});

describe('the length limits', () => {
  const fieldSchemas = { ...businessFormSchema.shape, ...reportFormSchema.shape };

  it.each([
    ['name', 80],
    ['hours', 200],
    ['notes', 500],
    ['comment', 300],
  ] as const)('end %s at %i characters', (field, maxLength) => {
    expect(fieldSchemas[field].safeParse('x'.repeat(maxLength)).success).toBe(true);
    expect(fieldSchemas[field].safeParse('x'.repeat(maxLength + 1)).success).toBe(false);
  });
});
