import { geoJSONToTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { computeDistanceM, type Position } from '@pedalane/core';
import Flatbush from 'flatbush';
import meanBy from 'lodash/meanBy.js';
import minBy from 'lodash/minBy.js';

import { computeBounds, listVertices, type Bounds, type Vertex } from './bounds';
import { readFeatures, type BasemapFeature } from './readFeatures';
import { BASEMAP_LAYER, MAX_TILE_ZOOM, MIN_ZOOM_BY_KIND } from './tileFormat';

/** A wide road just outside a tile is partly drawn in it. The unit is one tile. */
const TILE_MARGIN = 1 / 64;
const TILE_EXTENT = 4096;

/** Stands in for Google's tiles. */
export interface Basemap {
  /** A position on a street near the middle of the street network. */
  center: Position;
  renderTile: (zoom: number, x: number, y: number) => Uint8Array;
}

export async function loadBasemap(extractPath: string, signal: AbortSignal): Promise<Basemap> {
  // As JSON text, a city's features take a fraction of the memory of nested arrays.
  const entries: { json: string; bounds: Bounds; minZoom: number }[] = [];
  const streetPositions: Position[] = [];
  for await (const feature of readFeatures(extractPath, signal)) {
    const { kind } = feature.properties;
    const vertices = listVertices(feature.geometry);
    const bounds = computeBounds(vertices);
    entries.push({ json: JSON.stringify(feature), bounds, minZoom: MIN_ZOOM_BY_KIND[kind] });
    const [start] = vertices;
    if (kind === 'street' && start) streetPositions.push({ lng: start[0], lat: start[1] });
  }

  const spatialIndex = new Flatbush(entries.length);
  for (const { bounds } of entries) spatialIndex.add(...bounds);
  spatialIndex.finish();

  return {
    center: findCentralPosition(streetPositions),
    renderTile: (zoom, x, y) => {
      const southWest = convertTileToVertex(zoom, x - TILE_MARGIN, y + 1 + TILE_MARGIN);
      const northEast = convertTileToVertex(zoom, x + 1 + TILE_MARGIN, y - TILE_MARGIN);
      const features = spatialIndex.search(...southWest, ...northEast).flatMap((index) => {
        const entry = entries[index];
        return entry && entry.minZoom <= zoom ? [JSON.parse(entry.json) as BasemapFeature] : [];
      });
      const options = { clip: true, extent: TILE_EXTENT, maxZoom: MAX_TILE_ZOOM };
      const tile = geoJSONToTile({ type: 'FeatureCollection', features }, zoom, x, y, options);
      return fromGeojsonVt({ [BASEMAP_LAYER]: tile }, { version: 2, extent: TILE_EXTENT });
    },
  };
}

function findCentralPosition(positions: Position[]): Position {
  const mean = { lat: meanBy(positions, 'lat'), lng: meanBy(positions, 'lng') };
  return minBy(positions, (position) => computeDistanceM(position, mean)) ?? mean;
}

/** Inverts the Web Mercator projection. */
function convertTileToVertex(zoom: number, x: number, y: number): Vertex {
  const latRad = Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** zoom)));
  return [(x / 2 ** zoom) * 360 - 180, (latRad * 180) / Math.PI];
}
