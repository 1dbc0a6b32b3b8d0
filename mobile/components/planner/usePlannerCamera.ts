import { computeDistanceM, convertToPosition, decodePolyline, type Position } from '@pedalane/core';
import { useMemo } from 'react';

import { useStoredValue } from '@/contexts/LocalStoreContext';
import { useRoutePlan } from '@/contexts/RoutePlanContext';
import type { CameraTarget } from '@/lib/device/mapView';
import { useCoarsePosition } from '@/lib/hooks/useCoarsePosition';
import { lastCameraEntry } from '@/lib/hooks/useMapCamera';

const SINGLE_PLACE_ZOOM = 15;
/** Fitting positions that are closer would zoom in until no street shows. */
const MIN_FITTED_DISTANCE_M = 200;

/** Shows the selected route, or else the chosen places. Each change of the plan moves the camera back. */
export function usePlannerCamera(
  polyline: string | undefined,
  riderPosition: Position | null,
): CameraTarget {
  const { plan } = useRoutePlan();
  // A rider who is studying a route must not lose the camera to a new fix.
  const rider = useCoarsePosition(polyline ? null : riderPosition);
  const lastViewedArea = useStoredValue(lastCameraEntry);

  return useMemo(() => {
    const positions = [plan.origin, plan.destination]
      .map((waypoint) => (waypoint === 'currentLocation' ? rider : waypoint))
      .filter((position) => position !== null);
    if (polyline)
      return { fitPositions: [...positions, ...decodePolyline(polyline).map(convertToPosition)] };

    const [center = rider, otherPosition] = positions;
    if (!center) return lastViewedArea;
    if (otherPosition && computeDistanceM(center, otherPosition) > MIN_FITTED_DISTANCE_M)
      return { fitPositions: positions };
    return { center, zoom: SINGLE_PLACE_ZOOM };
  }, [plan, polyline, rider, lastViewedArea]);
}
