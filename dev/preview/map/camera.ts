import type { Position } from '@pedalane/core';
import { LngLatBounds, type LngLat, type Map as MapLibreMap } from 'maplibre-gl';

import {
  DEFAULT_CAMERA_DURATION_MS,
  FIT_MARGIN,
  type CameraTarget,
  type MapViewport,
} from '@/lib/device/mapView';

/** At the same zoom level, MapLibre's world is twice as wide as Google's. */
const GOOGLE_ZOOM_OFFSET = 1;

export function moveCamera(map: MapLibreMap, target: CameraTarget, isAnimated: boolean): void {
  if ('fitPositions' in target) {
    const bounds = new LngLatBounds();
    for (const position of target.fitPositions) bounds.extend(position);
    map.fitBounds(bounds, {
      padding: FIT_MARGIN,
      linear: true,
      duration: DEFAULT_CAMERA_DURATION_MS,
      animate: isAnimated,
    });
    return;
  }
  map.easeTo({
    center: target.center,
    zoom: target.zoom - GOOGLE_ZOOM_OFFSET,
    bearing: target.headingDeg ?? 0,
    duration: target.durationMs ?? DEFAULT_CAMERA_DURATION_MS,
    animate: isAnimated,
  });
}

export function readViewport(map: MapLibreMap): MapViewport {
  const { top = 0, bottom = 0 } = map.getPadding();
  // Unlike the container, the canvas keeps its size while the screen is hidden.
  const width = map.getCanvas().width / map.getPixelRatio();
  const height = map.getCanvas().height / map.getPixelRatio();
  const bounds = new LngLatBounds();
  for (const x of [0, width]) {
    for (const y of [top, height - bottom]) bounds.extend(map.unproject([x, y]));
  }
  const { lat: south, lng: west } = bounds.getSouthWest().wrap();
  const { lat: north, lng: east } = bounds.getNorthEast().wrap();
  return {
    box: { west, south, east, north },
    center: convertFromLngLat(map.getCenter()),
    zoom: map.getZoom() + GOOGLE_ZOOM_OFFSET,
  };
}

export function convertFromLngLat(lngLat: LngLat): Position {
  const { lat, lng } = lngLat.wrap();
  return { lat, lng };
}
