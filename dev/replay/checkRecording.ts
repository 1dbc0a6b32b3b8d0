import {
  computeMetersPerLngDegree,
  convertToCoordinate,
  encodePolyline,
  METERS_PER_LAT_DEGREE,
  type RouteOption,
} from '@pedalane/core';
import simplify from 'simplify-js';

import type { PositionFix } from '@/lib/device/location';
import { replayFixes, startRide } from '@/test/rideSimulation';

import { createReplayOption } from './readRouteOption';

/** About the distance between a recorded track and the centre line of its street. */
const SIMPLIFY_TOLERANCE_M = 10;

/** Replays `fixes` against their own simplified track. */
export function checkRecording(fixes: PositionFix[]): {
  warningCount: number;
  arrivalCount: number;
} {
  const events = replayFixes(startRide(convertTrackToRoute(fixes)), fixes).flatMap(
    (update) => update.events,
  );
  return {
    warningCount: events.filter(({ type }) => type === 'offRoute' || type === 'wrongWay').length,
    arrivalCount: events.filter(({ type }) => type === 'arrived').length,
  };
}

function convertTrackToRoute(fixes: PositionFix[]): RouteOption {
  const metersPerLngDegree = computeMetersPerLngDegree(fixes[0]?.lat ?? 0);
  const points = fixes.map(({ lat, lng }) => ({
    lat,
    lng,
    x: lng * metersPerLngDegree,
    y: lat * METERS_PER_LAT_DEGREE,
  }));
  const coords = (simplify(points, SIMPLIFY_TOLERANCE_M, true) as typeof points).map(
    convertToCoordinate,
  );
  return createReplayOption(encodePolyline(coords), []);
}
