import {
  computeDistanceM,
  offsetPosition,
  type BoundingBox,
  type Point,
  type PointCategory,
  type Position,
} from '@pedalane/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';

import { useHttpClient } from '@/contexts/ApiContext';
import { fetchPoints } from '@/lib/api/points';

interface ParkingSearch {
  category: PointCategory;
  radiusM: number;
  maxCount: number;
}

/** One request each, so that a centre full of racks cannot crowd out the guarded parking. */
const parkingSearches: ParkingSearch[] = [
  { category: 'rack', radiusM: 400, maxCount: 2 },
  { category: 'guardedParking', radiusM: 1000, maxCount: 1 },
];

export interface NearbyParking {
  point: Point;
  distanceM: number;
}

/** Loads the nearest racks and the nearest guarded parking, in order of distance. */
export function useNearestParking(center: Position, isEnabled: boolean): UseQueryResult<NearbyParking[]> {
  const client = useHttpClient();

  async function findNearest({ category, radiusM, maxCount }: ParkingSearch): Promise<NearbyParking[]> {
    const box = createBoxAround(center, radiusM);
    const { points } = await fetchPoints(client, { box, categories: [category] });
    const parking = points.map((point) => ({ point, distanceM: computeDistanceM(center, point) }));
    return sortBy(parking, 'distanceM').slice(0, maxCount);
  }

  return useQuery({
    queryKey: ['points', 'nearestParking', isEnabled && center],
    queryFn: async () =>
      sortBy((await Promise.all(parkingSearches.map(findNearest))).flat(), 'distanceM'),
    enabled: isEnabled,
  });
}

function createBoxAround(center: Position, radiusM: number): BoundingBox {
  const southWest = offsetPosition(center, { eastM: -radiusM, northM: -radiusM });
  const northEast = offsetPosition(center, { eastM: radiusM, northM: radiusM });
  return {
    west: Math.max(southWest.lng, -180),
    south: southWest.lat,
    east: Math.min(northEast.lng, 180),
    north: northEast.lat,
  };
}
