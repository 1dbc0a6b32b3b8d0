import { useNavigation } from '@react-navigation/native';

import { useRoutePlan } from '@/contexts/RoutePlanContext';
import { providesPosition } from '@/lib/device/location';
import type { Waypoint, WaypointField, Waypoints } from '@/lib/planner/place';

import { useLocationAccess } from './useLocationAccess';

/** True until the access is known, so that the default origin does not flash empty. */
export function useCanUseCurrentLocation(): boolean {
  const access = useLocationAccess();
  return access === undefined || providesPosition(access);
}

/** Returns both fields. The current location counts as empty while location is unavailable. */
export function useWaypoints(): Waypoints {
  const { plan } = useRoutePlan();
  const canUseCurrentLocation = useCanUseCurrentLocation();

  function getWaypoint(field: WaypointField): Waypoint | null {
    return plan[field] === 'currentLocation' && !canUseCurrentLocation ? null : plan[field];
  }

  return { origin: getWaypoint('origin'), destination: getWaypoint('destination') };
}

/** Returns a function that fills `field` and shows the Route planner. */
export function useChooseWaypoint(field: WaypointField): (waypoint: Waypoint) => void {
  const navigation = useNavigation();
  const { dispatch } = useRoutePlan();
  return (waypoint) => {
    dispatch({ type: 'waypointChosen', field, waypoint });
    navigation.navigate('Tabs', { screen: 'Planner' }, { pop: true });
  };
}
