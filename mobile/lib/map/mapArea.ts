import type { BoundingBox, Position } from '@pedalane/core';
import round from 'lodash/round';

import { computeDegreesPerPoint, projectLatitude, unprojectLatitude } from './mercator';

/** In screen points. Data is loaded one to two cells beyond each edge of the screen. */
const GRID_CELL_SIZE = 48;

export interface MapCamera {
  center: Position;
  zoom: number;
}

export interface ScreenSize {
  width: number;
  height: number;
}

/** What the map loads and draws for a camera. It stays the same during a small pan or pinch. */
export interface MapArea {
  box: BoundingBox;
  zoomLevel: number;
}

export function computeMapArea(camera: MapCamera, screenSize: ScreenSize): MapArea {
  // A native camera that was sent to zoom 13 can report 12.999999.
  const zoomLevel = Math.floor(round(camera.zoom, 2));
  const cellSizeDeg = GRID_CELL_SIZE * computeDegreesPerPoint(zoomLevel);
  const snapDown = (value: number): number => (Math.floor(value / cellSizeDeg) - 1) * cellSizeDeg;
  const snapUp = (value: number): number => (Math.ceil(value / cellSizeDeg) + 1) * cellSizeDeg;
  const { west, south, east, north } = computeProjectedBox(camera, screenSize);
  const box = unprojectBox({
    west: snapDown(west),
    south: snapDown(south),
    east: snapUp(east),
    north: snapUp(north),
  });
  return { box, zoomLevel };
}

/** Unlike a viewport's box, this includes the map behind the floating controls. */
export function computeScreenBox(camera: MapCamera, screenSize: ScreenSize): BoundingBox {
  return unprojectBox(computeProjectedBox(camera, screenSize));
}

function computeProjectedBox({ center, zoom }: MapCamera, screenSize: ScreenSize): BoundingBox {
  const halfWidthDeg = (screenSize.width / 2) * computeDegreesPerPoint(zoom);
  const halfHeightDeg = (screenSize.height / 2) * computeDegreesPerPoint(zoom);
  return {
    west: center.lng - halfWidthDeg,
    south: projectLatitude(center.lat) - halfHeightDeg,
    east: center.lng + halfWidthDeg,
    north: projectLatitude(center.lat) + halfHeightDeg,
  };
}

function unprojectBox({ west, south, east, north }: BoundingBox): BoundingBox {
  const spansWorld = east - west >= 360;
  return {
    west: spansWorld ? -180 : wrapLongitude(west),
    south: unprojectLatitude(south),
    east: spansWorld ? 180 : wrapLongitude(east),
    north: unprojectLatitude(north),
  };
}

function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}
