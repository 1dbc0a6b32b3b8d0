import {
  computeBearingDeg,
  computeTurnAngleDeg,
  convertToCoordinate,
  encodePolyline,
  measureLine,
  offsetPosition,
  type LaneKind,
  type LaneSegment,
  type MeasuredLine,
  type Position,
  type RouteOption,
  type RouteStep,
  interpolatePosition,
} from '@pedalane/core';

import type { Place } from '@/lib/planner/place';

import { mockApi } from './mockApi';

const SPEED_MPS = 5;

/** Metres from `routeOrigin`. */
type Offset = [eastM: number, northM: number];

export const routeOrigin: Place = { lat: 48.2, lng: 11.4, label: '12 Mill Lane' };

export function getPositionAt([eastM, northM]: Offset): Position {
  return offsetPosition(routeOrigin, { eastM, northM });
}

/** 3 km north of `routeOrigin`. */
export const routeDestination: Place = { ...getPositionAt([0, 3000]), label: '40 Harbour Road' };

/** Returns a route through `offsets`, with a turn onto "Street N" at the Nth inner vertex. */
export function createRouteOption(
  offsets: Offset[],
  overrides: Partial<RouteOption> = {},
): RouteOption {
  const coords = offsets.map(getPositionAt).map(convertToCoordinate);
  const line = measureLine(coords);
  return {
    distanceM: Math.round(line.lengthM),
    durationS: Math.round(line.lengthM / SPEED_MPS),
    polyline: encodePolyline(coords),
    steps: createSteps(line),
    routingProfile: 'mostLanes',
    routeWarnings: [],
    ...overrides,
  };
}

function createSteps(line: MeasuredLine): RouteStep[] {
  const steps = line.edges.map(({ start, end, startDistanceM }, index): RouteStep => {
    const previous = line.edges[index - 1];
    if (!previous)
      return { ...start, startDistanceM, maneuverType: 'depart', text: 'Start on Mill Lane' };
    const angleDeg = computeTurnAngleDeg(
      computeBearingDeg(previous.start, start),
      computeBearingDeg(start, end),
    );
    const side = angleDeg < 0 ? 'left' : 'right';
    return {
      ...start,
      startDistanceM,
      maneuverType: side,
      text: `Turn ${side} onto Street ${index}`,
    };
  });
  const arrival: RouteStep = {
    ...interpolatePosition(line, line.lengthM),
    startDistanceM: line.lengthM,
    maneuverType: 'arrive',
    text: 'Arrive at your destination',
  };
  return [...steps, arrival];
}

function createDetour(eastM: number): Offset[] {
  return [
    [0, 0],
    [eastM, 0],
    [eastM, 3000],
    [0, 3000],
  ];
}

function createLane(kind: LaneKind, start: Offset, end: Offset): LaneSegment {
  const coords = [start, end].map(getPositionAt).map(convertToCoordinate);
  return { id: kind, kind, coords, geohash: 'u283' };
}

/** Straight north: 3.0 km, 10 min, 20% on a signed route. */
export const fastestOption = createRouteOption(
  [
    [0, 0],
    [0, 3000],
  ],
  { routingProfile: 'fastest' },
);
/** 150 m west, north, then east: 3.3 km, 11 min, 50% on a painted lane. */
export const balancedOption = createRouteOption(createDetour(-150), { routingProfile: 'balanced' });
/** 300 m east, north, then west: 3.6 km, 12 min, 84% on a cycle path. */
export const mostLanesOption = createRouteOption(createDetour(300));

const corridorLanes = [
  createLane('signedRoute', [0, 1015], [0, 1585]),
  createLane('lane', [-150, 515], [-150, 2135]),
  createLane('path', [300, 0], [300, 3000]),
];

/** Answers `POST /routes` with `options`, and `POST /lanes/corridor` with `corridorLanes`. */
export function mockRouteApi(
  options: RouteOption[] = [fastestOption, balancedOption, mostLanesOption],
): void {
  mockApi.onPost('/routes').reply(200, { options });
  mockApi.onPost('/lanes/corridor').reply(200, { lanes: corridorLanes });
}
