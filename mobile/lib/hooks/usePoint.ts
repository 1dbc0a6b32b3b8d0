import type { Point } from '@pedalane/core';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useHttpClient } from '@/contexts/ApiContext';
import { fetchPoint } from '@/lib/api/points';

const STATION_REFETCH_INTERVAL_MS = 30_000;

/** Loads one point, active or retired, and keeps a station's counts current. */
export function usePoint(id: string | undefined): UseQueryResult<Point> {
  const client = useHttpClient();
  return useQuery({
    queryKey: ['points', 'id', id],
    queryFn: id ? ({ signal }) => fetchPoint(client, id, signal) : skipToken,
    enabled: useIsFocused(),
    refetchInterval: ({ state }) =>
      state.data?.category === 'bikeShare' && STATION_REFETCH_INTERVAL_MS,
    gcTime: 0,
  });
}
