import {
  computeDistanceM,
  createBoxAround,
  type Point,
  type PointCategory,
  type Position,
} from '@pedalane/core';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import sortBy from 'lodash/sortBy';

import { useHttpClient } from '@/contexts/ApiContext';
import { fetchPoints } from '@/lib/api/points';

const SEARCH_RADIUS_M = 600;
const DENSE_AREA_RADIUS_M = 200;
const RACK_COUNT = 2;
const GUARDED_PARKING_COUNT = 1;

export interface NearbyParking {
  point: Point;
  distanceM: number;
}

/** Loads the racks and the guarded parking nearest to `center`, in order of distance. */
export function useNearestParking(center: Position | null): UseQueryResult<NearbyParking[]> {
  const client = useHttpClient();
  return useQuery({
    queryKey: ['points', 'nearestParking', center],
    queryFn: center ? () => fetchNearestParking(client, center) : skipToken,
  });
}

/** One request a category, so that a centre full of racks cannot crowd out the guarded parking. */
async function fetchNearestParking(
  client: AxiosInstance,
  center: Position,
): Promise<NearbyParking[]> {
  async function fetchCategory(category: PointCategory, radiusM: number): Promise<NearbyParking[]> {
    const box = createBoxAround(center, radiusM);
    const { points, isTruncated } = await fetchPoints(client, { box, categories: [category] });
    // A truncated result is a sample, which may lack the nearest point.
    if (isTruncated && radiusM === SEARCH_RADIUS_M)
      return fetchCategory(category, DENSE_AREA_RADIUS_M);
    const parking = points.map((point) => ({ point, distanceM: computeDistanceM(center, point) }));
    return sortBy(parking, 'distanceM');
  }

  const [racks, guardedParking] = await Promise.all([
    fetchCategory('rack', SEARCH_RADIUS_M),
    fetchCategory('guardedParking', SEARCH_RADIUS_M),
  ]);
  return sortBy(
    [...racks.slice(0, RACK_COUNT), ...guardedParking.slice(0, GUARDED_PARKING_COUNT)],
    'distanceM',
  );
}
