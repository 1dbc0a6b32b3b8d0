import { computeDistanceM, type GeocodeResult, type ResultType } from '@pedalane/core';

import { createNameKey } from '../text/wordClasses';

/** Two results of one name are duplicates when a row has both their types and covers their distance. */
const DUPLICATE_RULES: [resultTypes: ResultType[], maxDistanceM: number][] = [
  [['town'], 10_000],
  [['district'], 2000],
  [['station'], 400],
  [['park', 'landmark'], 400],
  [['station', 'ferryTerminal', 'school', 'landmark'], 150],
  [['street', 'landmark'], 100],
  [['address'], 200],
  [['store', 'repair', 'fuelAir', 'shop', 'food'], 50],
  [['rack'], 50],
  [['guardedParking'], 50],
  [['bikeShare'], 50],
];

export function areDuplicates(left: GeocodeResult, right: GeocodeResult): boolean {
  if (left === right) return true;
  const distanceM = computeDistanceM(left, right);
  const isNear = DUPLICATE_RULES.some(
    ([resultTypes, maxDistanceM]) =>
      distanceM <= maxDistanceM &&
      resultTypes.includes(left.resultType) &&
      resultTypes.includes(right.resultType),
  );
  return isNear && createNameKey(left.label) === createNameKey(right.label);
}
