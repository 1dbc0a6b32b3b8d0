import { useNavigation } from '@react-navigation/native';

import { useRoutePlan } from '@/contexts/RoutePlanContext';
import type { Place } from '@/lib/planner/place';

/** Returns the action of "Route here": it sets the destination and opens the Route planner. */
export function usePlanRouteTo(): (destination: Place) => void {
  const navigation = useNavigation();
  const { dispatch } = useRoutePlan();
  return (destination) => {
    dispatch({ type: 'waypointChosen', field: 'destination', waypoint: destination });
    navigation.navigate('Tabs', { screen: 'Planner' }, { pop: true });
  };
}
