import type { Point, PointCategory } from '@pedalane/core';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useEffect, useMemo, useState } from 'react';

import { useHttpClient } from '@/contexts/ApiContext';
import { useLocalStore } from '@/contexts/LocalStoreContext';
import { fetchPoints } from '@/lib/api/points';
import type { MapArea } from '@/lib/map/mapArea';
import {
  matchesCategories,
  selectPointsToStore,
  storedPointsEntry,
  updatePointCache,
  type LoadedArea,
  type PointCache,
} from '@/lib/map/pointCache';

export interface MapPoints {
  /** The cached points of the categories. They stay while a request is pending or has failed. */
  points: Point[];
  /** True if `points` are only a sample. */
  isTruncated: boolean;
  query: UseQueryResult<LoadedArea>;
}

/** Loads the points of `area`, again each time that the screen gets the focus. */
export function useMapPoints(area: MapArea | undefined, categories: PointCategory[]): MapPoints {
  const client = useHttpClient();
  const store = useLocalStore();
  const query = useQuery({
    queryKey: ['points', 'area', area, categories],
    queryFn: area
      ? async ({ signal }): Promise<LoadedArea> => {
          const request = { ...area, categories };
          return { ...request, ...(await fetchPoints(client, request, signal)) };
        }
      : skipToken,
    enabled: useIsFocused(),
    // `cache` holds earlier areas. An old response of theirs would overwrite newer points.
    gcTime: 0,
  });

  const [cache, setCache] = useState<PointCache>(() => ({
    points: store.getValue(storedPointsEntry),
  }));
  if (query.data && query.data !== cache.lastArea) setCache(updatePointCache(cache, query.data));

  useEffect(() => {
    if (!cache.lastArea) return;
    // After a failed write, the offline map only shows older points.
    store.updateValue(storedPointsEntry, () => selectPointsToStore(cache.points)).catch(noop);
  }, [cache, store]);

  const points = useMemo(
    () => cache.points.filter((point) => matchesCategories(point, categories)),
    [cache, categories],
  );
  return { points, isTruncated: cache.lastArea?.isTruncated ?? false, query };
}
