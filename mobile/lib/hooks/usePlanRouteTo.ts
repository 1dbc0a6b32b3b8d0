import type { Place } from '@/lib/planner/place';

import { useChooseWaypoint } from './useWaypoints';

/** Returns the action of "Route here": it sets the destination and opens the Route planner. */
export function usePlanRouteTo(): (destination: Place) => void {
  return useChooseWaypoint('destination');
}
