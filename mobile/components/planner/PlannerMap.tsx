import type { Position } from '@pedalane/core';
import compact from 'lodash/compact';
import { useMemo, type ReactNode } from 'react';

import { MapCanvas } from '@/components/ui/MapCanvas';
import { createRiderMarker } from '@/components/ui/mapMarkers';
import { useRoutePlan } from '@/contexts/RoutePlanContext';
import { useAppTheme } from '@/contexts/AppThemeContext';
import type { MapViewProps } from '@/lib/device/mapView';
import type { FoundRoutes } from '@/lib/hooks/useRouteSearch';
import { isPlace } from '@/lib/planner/place';

import { createOptionLines } from './optionLines';
import { createDestinationMarker, createOriginMarker } from './tripMarkers';
import { usePlannerCamera } from './usePlannerCamera';

interface PlannerMapProps extends Pick<MapViewProps, 'padding'> {
  foundRoutes: FoundRoutes | undefined;
  riderPosition: Position | null;
  /** Must keep its identity between renders, or every line is sent to the map again. */
  onSelectRoute: (polyline: string) => void;
}

export function PlannerMap({
  foundRoutes,
  riderPosition,
  padding,
  onSelectRoute,
}: PlannerMapProps): ReactNode {
  const theme = useAppTheme();
  const { plan } = useRoutePlan();
  const { routes, selectedRoute, trip } = foundRoutes ?? {};
  const { origin, destination } = trip ?? plan;
  const cameraTarget = usePlannerCamera(selectedRoute?.option.polyline, riderPosition);

  // The selected route takes taps too, or they would reach an option that runs beneath it.
  const lines = useMemo(
    () =>
      routes?.flatMap((route) =>
        createOptionLines(route, route === selectedRoute, theme.colors).map((line) => ({
          ...line,
          onPress: () => onSelectRoute(route.option.polyline),
        })),
      ),
    [routes, selectedRoute, theme, onSelectRoute],
  );
  const markers = compact([
    isPlace(origin) && createOriginMarker(origin, theme),
    isPlace(destination) && createDestinationMarker(destination, theme),
    riderPosition && createRiderMarker(riderPosition, theme),
  ]);

  return (
    <MapCanvas cameraTarget={cameraTarget} padding={padding} lines={lines} markers={markers} />
  );
}
