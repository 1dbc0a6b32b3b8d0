import type { Waypoint, WaypointField, Waypoints } from './place';

/** What the rider has chosen. The options themselves are server state, keyed by `searchId`. */
export interface RoutePlan extends Waypoints {
  /** Null until "Find routes" is pressed, and again after either field changes. */
  searchId: string | null;
  /** Null selects the first card. An index would go stale when late lane shares reorder the cards. */
  selectedPolyline: string | null;
}

export type RoutePlanAction =
  | { type: 'waypointChosen'; field: WaypointField; waypoint: Waypoint }
  | { type: 'waypointsSwapped' }
  | { type: 'searchStarted'; searchId: string }
  | { type: 'routeSelected'; polyline: string };

export const initialRoutePlan: RoutePlan = {
  origin: 'currentLocation',
  destination: null,
  searchId: null,
  selectedPolyline: null,
};

export function updateRoutePlan(plan: RoutePlan, action: RoutePlanAction): RoutePlan {
  const { origin, destination } = plan;
  switch (action.type) {
    case 'waypointChosen':
      return { ...initialRoutePlan, origin, destination, [action.field]: action.waypoint };
    case 'waypointsSwapped':
      return { ...initialRoutePlan, origin: destination, destination: origin };
    case 'searchStarted':
      return { ...plan, searchId: action.searchId, selectedPolyline: null };
    case 'routeSelected':
      return { ...plan, selectedPolyline: action.polyline };
  }
}
