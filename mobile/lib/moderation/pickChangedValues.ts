import pickBy from 'lodash/pickBy';

/** Returns the properties of `values` that differ from those of `originalValues`. */
export function pickChangedValues<Values extends object>(
  values: Values,
  originalValues: Record<string, unknown>,
): Partial<Values> {
  return pickBy(values, (value, key) => value !== originalValues[key]);
}
