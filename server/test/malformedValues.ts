import fc from 'fast-check';
import mapValues from 'lodash/mapValues.js';

interface JsonSchema {
  type?: string;
  enum?: unknown[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  oneOf?: JsonSchema[];
  anyOf?: JsonSchema[];
}

const malformedText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'ten letters\0',
    'ten letters\ud800',
    "'; --",
    '\\',
    '%_',
    'a:* & !',
  ),
  fc.constantFrom('NaN', '1e999', '-180,-90,180,90', '0,0,0,0', '~'.repeat(40), 'x'.repeat(10_000)),
  fc.string({ unit: 'binary' }),
  fc.string(),
);

const malformedNumber = fc.oneof(
  fc.constantFrom(NaN, -1, 0, 0.5, 90, -90, 180, -180, 2 ** 31, 2 ** 53 - 1, 1e308, 5e-324),
  fc.double(),
);

const malformedValue = fc.oneof(malformedText, malformedNumber, fc.jsonValue({ maxDepth: 1 }));

/**
 * Generates values that mostly have the shape of `schema`, so that they get past validation and
 * reach the handler. A property named in `validValues` often takes that value.
 */
export function createMalformedArbitrary(
  schema: JsonSchema,
  validValues: Record<string, unknown>,
): fc.Arbitrary<unknown> {
  return preferArbitrary(createShapedArbitrary(schema, validValues), malformedValue);
}

function createShapedArbitrary(
  schema: JsonSchema,
  validValues: Record<string, unknown>,
): fc.Arbitrary<unknown> {
  const alternatives = schema.oneOf ?? schema.anyOf;
  if (alternatives)
    return fc.oneof(...alternatives.map((option) => createShapedArbitrary(option, validValues)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.items)
    return fc.array(createMalformedArbitrary(schema.items, validValues), { maxLength: 3 });
  if (schema.properties) {
    const properties = mapValues(schema.properties, (property, name) => {
      const arbitrary = createMalformedArbitrary(property, validValues);
      return name in validValues
        ? preferArbitrary(fc.constant(validValues[name]), arbitrary)
        : arbitrary;
    });
    return fc.record(properties, { requiredKeys: schema.required ?? [] });
  }
  if (schema.type === 'boolean') return fc.boolean();
  return schema.type === 'string' ? malformedText : malformedNumber;
}

function preferArbitrary(
  frequent: fc.Arbitrary<unknown>,
  rare: fc.Arbitrary<unknown>,
): fc.Arbitrary<unknown> {
  return fc.oneof({ arbitrary: frequent, weight: 4 }, { arbitrary: rare, weight: 1 });
}
