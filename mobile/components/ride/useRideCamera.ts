import { offsetPosition, sliceLine, type Position } from '@pedalane/core';
import { useMemo, useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { CameraTarget } from '@/lib/device/mapView';
import type { NearbyParking } from '@/lib/hooks/useNearestParking';
import type { RideState } from '@/lib/ride/rideState';

/** Wider off the route, so that the way back to it stays in view. */
const FOLLOW_ZOOM = { onRoute: 17.5, offRoute: 16.5 };
/** The interval between fixes, so that one movement runs into the next. */
const FOLLOW_DURATION_MS = 1000;
/**
 * Of the height above the trip panel. It puts the rider low, with the way ahead in view, and keeps
 * the map still when the banner changes its height.
 */
const FOLLOW_TOP_PADDING_FRACTION = 0.5;
const MIN_ARRIVAL_RADIUS_M = 50;

type CameraMode = 'overview' | 'follow' | 'arrival';

interface CameraView {
  target: CameraTarget;
  padding: { top: number; bottom: number };
}

export interface RideCamera extends CameraView {
  mode: CameraMode;
  /** Leaves the camera to the rider's gestures, until `recenter` or a change of `mode`. */
  release: () => void;
  /** Undefined unless the camera is released. */
  recenter: (() => void) | undefined;
}

/** `top` and `bottom` are the heights that the controls cover. */
export function useRideCamera(
  state: RideState,
  parking: NearbyParking[] | undefined,
  { top, bottom }: CameraView['padding'],
): RideCamera {
  const { route, pose, destination } = state;
  const mode = getCameraMode(state);
  const zoom = state.deviation ? FOLLOW_ZOOM.offRoute : FOLLOW_ZOOM.onRoute;
  const followTop = Math.round((useSafeAreaFrame().height - bottom) * FOLLOW_TOP_PADDING_FRACTION);
  const [released, setReleased] = useState<{ mode: CameraMode; target: CameraTarget }>();
  // The map moves only when the target's identity changes.
  const heldTarget = released?.mode === mode ? released.target : undefined;

  const view = useMemo((): CameraView => {
    if (mode === 'follow') {
      const { position: center, headingDeg } = pose;
      const target = { center, headingDeg, zoom, durationMs: FOLLOW_DURATION_MS };
      return { target: heldTarget ?? target, padding: { top: followTop, bottom } };
    }
    const fitPositions =
      mode === 'overview'
        ? sliceLine(route.line, 0, route.line.lengthM)
        : [destination, ...listArrivalPositions(pose.position, parking)];
    return { target: heldTarget ?? { fitPositions }, padding: { top, bottom } };
  }, [heldTarget, mode, route, pose, zoom, destination, parking, top, bottom, followTop]);

  return {
    ...view,
    mode,
    release: () => setReleased({ mode, target: view.target }),
    recenter: heldTarget && (() => setReleased(undefined)),
  };
}

function getCameraMode({ hasArrived, fix }: RideState): CameraMode {
  if (hasArrived) return 'arrival';
  return fix ? 'follow' : 'overview';
}

function listArrivalPositions(rider: Position, parking: NearbyParking[] = []): Position[] {
  return [
    offsetPosition(rider, { northM: MIN_ARRIVAL_RADIUS_M }),
    offsetPosition(rider, { northM: -MIN_ARRIVAL_RADIUS_M }),
    ...parking.map(({ point }) => point),
  ];
}
