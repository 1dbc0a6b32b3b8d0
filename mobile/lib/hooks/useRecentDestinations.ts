import noop from 'lodash/noop';

import { useLocalStore, useStoredValue } from '@/contexts/LocalStoreContext';
import type { Place } from '@/lib/planner/place';
import { addRecentDestination, recentDestinationsEntry } from '@/lib/planner/recentDestinations';

interface RecentDestinations {
  places: Place[];
  addPlace: (destination: Place) => void;
  clearPlaces: () => void;
}

export function useRecentDestinations(): RecentDestinations {
  const store = useLocalStore();

  function updatePlaces(update: (places: Place[]) => Place[]): void {
    // After a failed write the list visibly stays as it was, and the route search must go on.
    store.updateValue(recentDestinationsEntry, update).catch(noop);
  }

  return {
    places: useStoredValue(recentDestinationsEntry),
    addPlace: (destination) => updatePlaces((places) => addRecentDestination(places, destination)),
    clearPlaces: () => updatePlaces(() => []),
  };
}
