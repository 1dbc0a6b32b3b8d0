import {
  computeBearingDeg,
  convertToCoordinate,
  findEdge,
  interpolatePosition,
  measureLine,
  type MeasuredLine,
  type Position,
} from '@pedalane/core';
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';

import type { FakeLocation } from '@/test/fakeLocation';

import { findVisibleMap } from './map/mountedMaps';
import { findOffRoutePosition } from './offRoutePosition';
import type { DeviceSettings } from './simulatorTypes';

const FIX_INTERVAL_S = 1;
const FAST_FORWARD_STEP_M = 10;
const FAST_FORWARD_SPEED_MPS = 5;

export interface SimulatedRider {
  moveTo: (position: Position) => void;
  /** Rides `distanceM` further along the route at once, with a fix every few metres. */
  rideAlongRoute: (distanceM: number) => void;
  /** Moves to a position `distanceM` from the route; 0 returns to the route. */
  moveOffRoute: (distanceM: number) => void;
}

/** The rider follows the route on the visible map, and reports a fix every second during a ride. */
export function createSimulatedRider(
  location: FakeLocation,
  startPosition: Position,
  getSettings: () => DeviceSettings,
): SimulatedRider {
  let position = startPosition;
  let route: MeasuredLine | undefined;
  let progressM = 0;
  let offsetM = 0;
  let timestampMs = 0;

  function emitFix(speedMps: number = 0, headingDeg: number | null = null): void {
    timestampMs = Math.max(timestampMs + 1, Date.now());
    const { accuracyM } = getSettings();
    location.emitFix({ ...position, timestampMs, accuracyM, speedMps, headingDeg });
  }

  /** Restarts the progress when the app draws another route. */
  function refreshRoute(): void {
    const drawnRoute = findDrawnRoute();
    if (isEqual(drawnRoute, route)) return;
    route = drawnRoute;
    progressM = 0;
    offsetM = 0;
  }

  function advanceRider(distanceM: number, speedMps: number): void {
    if (!route) return;
    progressM = Math.min(route.lengthM, progressM + distanceM);
    position = findOffRoutePosition(route, interpolatePosition(route, progressM), offsetM);
    const { start, end } = findEdge(route, progressM);
    emitFix(speedMps, computeBearingDeg(start, end));
  }

  emitFix();
  setInterval(() => {
    const { hasGpsSignal, speedMps } = getSettings();
    if (!location.isTrackingRide() || !hasGpsSignal) return;
    refreshRoute();
    if (speedMps > 0) advanceRider(speedMps * FIX_INTERVAL_S, speedMps);
    else emitFix();
  }, FIX_INTERVAL_S * 1000);

  return {
    moveTo: ({ lat, lng }) => {
      position = { lat, lng };
      emitFix();
    },
    rideAlongRoute: (distanceM) => {
      refreshRoute();
      const endM = Math.min(progressM + distanceM, route?.lengthM ?? 0);
      while (progressM < endM) {
        advanceRider(Math.min(FAST_FORWARD_STEP_M, endM - progressM), FAST_FORWARD_SPEED_MPS);
      }
    },
    moveOffRoute: (distanceM) => {
      refreshRoute();
      offsetM = distanceM;
      advanceRider(0, getSettings().speedMps);
    },
  };
}

/** The widest line on the map is the casing of the selected route. */
function findDrawnRoute(): MeasuredLine | undefined {
  const casing = maxBy(findVisibleMap()?.lines, (line) => line.width);
  return casing && measureLine(casing.positions.map(convertToCoordinate));
}
