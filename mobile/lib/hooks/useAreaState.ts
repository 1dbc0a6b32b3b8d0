import { containsPosition } from '@pedalane/core';
import { useQueryClient } from '@tanstack/react-query';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ConnectionError } from '@/lib/api/requestError';
import { computeScreenBox, type MapCamera } from '@/lib/map/mapArea';

import { useIsOnline } from './useIsOnline';
import type { MapPoints } from './useMapPoints';

export interface AreaState {
  /** `noMatch` is an area without points of the chosen categories; `empty` is one without any. */
  status: 'offline' | 'failed' | 'loading' | 'truncated' | 'complete' | 'noMatch' | 'empty';
  /** True if the screen shows a point, whether cached or just loaded. */
  hasPoints: boolean;
  /** Repeats the failed requests, those for lanes included. */
  retryRequests: () => void;
}

export function useAreaState(mapPoints: MapPoints, camera: MapCamera | undefined): AreaState {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const screenSize = useSafeAreaFrame();
  const screenBox = camera && computeScreenBox(camera, screenSize);
  const hasPoints = mapPoints.points.some(
    (point) => screenBox && containsPosition(screenBox, point),
  );

  return {
    status: isOnline ? getAreaStatus(mapPoints, hasPoints) : 'offline',
    hasPoints,
    retryRequests: () =>
      void queryClient.invalidateQueries({ predicate: ({ state }) => state.status === 'error' }),
  };
}

function getAreaStatus({ query, isTruncated }: MapPoints, hasPoints: boolean): AreaState['status'] {
  if (query.isError) return query.error instanceof ConnectionError ? 'offline' : 'failed';
  // This precedes 'loading', so that the hint does not blink during each pan.
  if (isTruncated) return 'truncated';
  if (query.isPending) return 'loading';
  if (hasPoints) return 'complete';
  return query.data.categories.length > 0 ? 'noMatch' : 'empty';
}
