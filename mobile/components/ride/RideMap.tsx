import type { LaneSection } from '@pedalane/core';
import type { ReactNode } from 'react';

import { createPointMarker } from '@/components/map/pointMarkers';
import { createDestinationMarker } from '@/components/planner/tripMarkers';
import { MapCanvas } from '@/components/ui/MapCanvas';
import { createRiderMarker } from '@/components/ui/mapMarkers';
import { useAppTheme } from '@/contexts/AppThemeContext';
import type { NearbyParking } from '@/lib/hooks/useNearestParking';
import type { RideState } from '@/lib/ride/rideState';
import { hasWeakSignal } from '@/lib/ride/selectors';

import { createHeadingMarker } from './headingMarker';
import type { RideCamera } from './useRideCamera';
import { useRideLines } from './useRideLines';

interface RideMapProps {
  state: RideState;
  camera: RideCamera;
  sections: LaneSection[] | undefined;
  parking: NearbyParking[] | undefined;
}

export function RideMap({ state, camera, sections, parking = [] }: RideMapProps): ReactNode {
  const theme = useAppTheme();
  const lines = useRideLines(state.route.line, sections, state.progress.distanceM);

  const markers = [
    createDestinationMarker(state.destination, theme),
    ...parking.map(({ point }) => createPointMarker(point)),
  ];
  if (camera.mode === 'follow')
    markers.push(createHeadingMarker(state.pose, hasWeakSignal(state), theme));
  if (camera.mode === 'arrival') markers.push(createRiderMarker(state.pose.position, theme));

  return (
    <MapCanvas
      cameraTarget={camera.target}
      padding={camera.padding}
      lines={lines}
      markers={markers}
      onGestureStart={camera.release}
    />
  );
}
