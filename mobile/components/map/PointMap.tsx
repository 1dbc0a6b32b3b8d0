import type { LaneKind, Point, Position } from '@pedalane/core';
import { useMemo, type ReactNode } from 'react';

import { MapCanvas } from '@/components/ui/MapCanvas';
import { createRiderMarker } from '@/components/ui/mapMarkers';
import { useAppTheme } from '@/contexts/AppThemeContext';
import type { MapLine, MapViewProps } from '@/lib/device/mapView';
import { clusterPoints, computeExpansionCamera } from '@/lib/map/clusters';
import type { LaneLine } from '@/lib/map/laneLines';
import type { MapArea, MapCamera } from '@/lib/map/mapArea';

import { createClusterMarker, createPointMarker } from './pointMarkers';

/** Kinds differ in width as well as in colour: the more protection, the wider. */
export const laneWidths: Record<LaneKind, number> = { path: 3.5, lane: 2.5, signedRoute: 1.5 };

interface PointMapProps extends Omit<MapViewProps, 'markers' | 'lines'> {
  area: MapArea | undefined;
  points: Point[];
  isTruncated: boolean;
  laneLines: LaneLine[];
  selectedPoint: Point | undefined;
  riderPosition: Position | null;
  /** Keep the identity of these two callbacks: a new one renders every marker again. */
  onSelectPoints: (points: Point[]) => void;
  onZoomIn: (camera: MapCamera) => void;
}

export function PointMap({
  area,
  points,
  isTruncated,
  laneLines,
  selectedPoint,
  riderPosition,
  onSelectPoints,
  onZoomIn,
  ...mapProps
}: PointMapProps): ReactNode {
  const theme = useAppTheme();

  const lines = useMemo(
    () =>
      laneLines.map(({ kind, positions }, index): MapLine => ({
        // Keyed by index, so that a pan updates the native polylines instead of replacing them.
        key: String(index),
        positions,
        color: theme.colors.lane[kind],
        width: laneWidths[kind],
        zIndex: Math.floor(laneWidths[kind]),
      })),
    [laneLines, theme],
  );

  const clusterMarkers = useMemo(() => {
    if (!area) return [];
    return clusterPoints(points, area).map((cluster) => ({
      ...createClusterMarker(cluster, isTruncated),
      onPress: () =>
        cluster.isStack
          ? onSelectPoints(cluster.points)
          : onZoomIn(computeExpansionCamera(cluster, area.zoomLevel)),
    }));
  }, [area, points, isTruncated, onSelectPoints, onZoomIn]);

  const replacedKey = selectedPoint && createPointMarker(selectedPoint).key;
  const markers = [
    ...clusterMarkers.filter(({ key }) => key !== replacedKey),
    ...(selectedPoint?.status === 'active'
      ? [createPointMarker(selectedPoint, { isSelected: true })]
      : []),
    ...(riderPosition ? [createRiderMarker(riderPosition, theme)] : []),
  ];

  return <MapCanvas {...mapProps} markers={markers} lines={lines} />;
}
