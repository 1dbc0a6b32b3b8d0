import { computeDistanceM, createBoxAround, type Point, type QueueItem } from '@pedalane/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';

import { useHttpClient } from '@/contexts/ApiContext';
import { fetchPoints } from '@/lib/api/points';
import { getItemPoint } from '@/lib/moderation/queueItem';

/** Reaches the twin of a pin that was placed on the wrong side of a block. */
export const MERGE_DISTANCE_M = 200;

/** Loads the active points of any category that `item` can be merged into, nearest first. */
export function useMergeTargets(item: QueueItem): UseQueryResult<Point[]> {
  const client = useHttpClient();
  const center = getItemPoint(item);
  const box = createBoxAround(center, MERGE_DISTANCE_M);
  const reportedPointId = item.type === 'report' ? item.pointId : undefined;

  return useQuery({
    queryKey: ['points', 'mergeTargets', box, reportedPointId],
    queryFn: async ({ signal }) => {
      const { points } = await fetchPoints(client, { box, categories: [] }, signal);
      const targets = points.filter(
        (point) =>
          point.id !== reportedPointId && computeDistanceM(center, point) <= MERGE_DISTANCE_M,
      );
      return sortBy(targets, (point) => computeDistanceM(center, point));
    },
    gcTime: 0,
  });
}
