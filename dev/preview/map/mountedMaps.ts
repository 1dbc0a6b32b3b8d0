import type { Map as MapLibreMap } from 'maplibre-gl';

import type { MapLine, MapViewport } from '@/lib/device/mapView';

import { readViewport } from './camera';

interface VisibleMap {
  map: MapLibreMap;
  lines: MapLine[];
  viewport: MapViewport;
}

/** Every loaded map, those of hidden screens included. */
export const linesByMap = new Map<MapLibreMap, MapLine[]>();

export function findVisibleMap(): VisibleMap | undefined {
  for (const [map, lines] of linesByMap) {
    const isScreenHidden = map.getContainer().closest('[aria-hidden="true"]') !== null;
    if (!isScreenHidden) return { map, lines, viewport: readViewport(map) };
  }
  return undefined;
}
