import { containsPosition } from '@pedalane/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ConnectionError } from '@/lib/api/requestError';
import { computeScreenBox, type MapCamera } from '@/lib/map/mapArea';
import type { LoadedArea } from '@/lib/map/pointCache';

import { useIsOnline } from './useIsOnline';

/** `noMatch` is an area without points of the chosen categories; `empty` is one without any. */
export type AreaStatus =
  'offline' | 'failed' | 'loading' | 'truncated' | 'complete' | 'noMatch' | 'empty';

/** Returns the state of the points on the screen. */
export function useAreaStatus(
  query: UseQueryResult<LoadedArea>,
  camera: MapCamera | undefined,
): AreaStatus {
  const isOnline = useIsOnline();
  const screenSize = useSafeAreaFrame();

  if (!isOnline || query.error instanceof ConnectionError) return 'offline';
  if (query.isError) return 'failed';
  if (query.isPending || !camera) return 'loading';
  const { points, isTruncated, categories } = query.data;
  if (isTruncated) return 'truncated';
  const screenBox = computeScreenBox(camera, screenSize);
  if (points.some((point) => containsPosition(screenBox, point))) return 'complete';
  return categories.length > 0 ? 'noMatch' : 'empty';
}
