import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

import type { Colors } from '@/constants/colors';

import { BASEMAP_LAYER, MAX_TILE_ZOOM, type FeatureKind } from '../../basemap/tileFormat';
import { STAND_IN_URL } from '../standInApi';

/** The id of the source and of the layer that hold the app's lines. */
export const LINES_ID = 'lines';

/** Widths at MapLibre's zoom levels 10, 14 and 18. */
type LineWidths = [number, number, number];

const BASEMAP = { source: 'basemap', 'source-layer': BASEMAP_LAYER };
const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;
const LABEL_PAINT = {
  'text-color': getColor('label'),
  'text-halo-color': getColor('land'),
  'text-halo-width': 1.2,
};

/** Without `glyphs`, MapLibre draws labels in the fonts that the app has loaded. */
export const MAP_STYLE: StyleSpecification = {
  version: 8,
  transition: { duration: 0 },
  sources: {
    basemap: {
      type: 'vector',
      tiles: [`${STAND_IN_URL}/tiles/{z}/{x}/{y}`],
      maxzoom: MAX_TILE_ZOOM,
    },
    oceans: { type: 'geojson', data: `${STAND_IN_URL}/oceans.json` },
    [LINES_ID]: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
  },
  layers: [
    { id: 'land', type: 'background', paint: { 'background-color': getColor('land') } },
    {
      id: 'oceans',
      type: 'fill',
      source: 'oceans',
      maxzoom: 7,
      paint: { 'fill-color': getColor('water') },
    },
    createFillLayer('park', 'park'),
    createFillLayer('water', 'water'),
    createLineLayer('waterway', 'water', [0.5, 3, 20]),
    createFillLayer('building', 'building'),
    createLineLayer('path', 'road', [0.2, 1, 6]),
    createLineLayer('street', 'road', [0.3, 3.6, 32]),
    createLineLayer('mainRoad', 'road', [1.1, 7, 48]),
    createLabelLayer('street', 'line', 14),
    createLabelLayer('mainRoad', 'line', 13),
    createLabelLayer('waterway', 'line', 13),
    createLabelLayer('parkName', 'point', 14.5),
    { ...createLabelLayer('districtName', 'point', 10.5), maxzoom: 14 },
    { ...createLabelLayer('townName', 'point', 0), maxzoom: 10.5 },
    {
      id: LINES_ID,
      type: 'line',
      source: LINES_ID,
      layout: { ...ROUND_LINE, 'line-sort-key': ['get', 'zIndex'] },
      paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'] },
    },
  ],
};

/** PreviewMapView copies the theme's map colours to the map's global state. */
function getColor(name: keyof Colors['map']): ExpressionSpecification {
  return ['to-color', ['global-state', name], 'transparent'];
}

function matchKind(kind: FeatureKind): ExpressionSpecification {
  return ['==', ['get', 'kind'], kind];
}

function createFillLayer(kind: FeatureKind, colorName: keyof Colors['map']): LayerSpecification {
  return {
    ...BASEMAP,
    id: kind,
    type: 'fill',
    filter: matchKind(kind),
    paint: { 'fill-color': getColor(colorName) },
  };
}

function createLineLayer(
  kind: FeatureKind,
  colorName: keyof Colors['map'],
  [farWidth, middleWidth, nearWidth]: LineWidths,
): LayerSpecification {
  const stops = [10, farWidth, 14, middleWidth, 18, nearWidth];
  return {
    ...BASEMAP,
    id: kind,
    type: 'line',
    filter: matchKind(kind),
    layout: ROUND_LINE,
    paint: {
      'line-color': getColor(colorName),
      'line-width': ['interpolate', ['exponential', 1.6], ['zoom'], ...stops],
    },
  };
}

function createLabelLayer(
  kind: FeatureKind,
  placement: 'line' | 'point',
  minZoom: number,
): LayerSpecification {
  return {
    ...BASEMAP,
    id: `${kind}-label`,
    type: 'symbol',
    minzoom: minZoom,
    filter: matchKind(kind),
    layout: {
      'symbol-placement': placement,
      'text-field': ['get', 'name'],
      'text-font': [placement === 'line' ? 'Inter_400Regular' : 'Inter_600SemiBold'],
      'text-size': ['interpolate', ['linear'], ['zoom'], 14, 10, 18, 13],
      'text-max-width': 7,
      'text-padding': placement === 'line' ? 4 : 16,
    },
    paint: LABEL_PAINT,
  };
}
