import { formatDistanceLabel } from '@/lib/format/distance';

import { useDistanceUnits } from './useDistanceUnits';

/** Returns a function that formats the distance between neighbouring points to 1 m or 1 ft. */
export function useShortDistanceFormat(): (distanceM: number) => string {
  const units = useDistanceUnits();
  return (distanceM) => formatDistanceLabel(distanceM, units, 1);
}
