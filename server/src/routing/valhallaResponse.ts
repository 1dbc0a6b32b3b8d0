import { decodePolyline, measureLine, type Coordinate, type MeasuredLine } from '@pedalane/core';

import type { Path, PathSection, Side, TravelMode } from './types';
import { formatSidePathName } from './wayNames';

interface ValhallaManeuver {
  type: number;
  begin_shape_index: number;
  travel_mode: 'bicycle' | 'pedestrian';
  street_names?: string[];
  /** Set where the first edge has more names than the later ones. */
  begin_street_names?: string[];
  roundabout_exit_count?: number;
  ferry?: boolean;
}

export interface ValhallaRoute {
  trip: {
    legs: [{ shape: string; maneuvers: ValhallaManeuver[] }];
    summary: { time: number };
  };
}

const SHAPE_PRECISION = 6;
const POLYLINE_UNITS_PER_DEGREE = 1e5;

// Values of Maneuver.Type in Valhalla's directions.proto.
const MANEUVER_TYPE = {
  slightRight: 9,
  right: 10,
  left: 15,
  slightLeft: 16,
  stayRight: 23,
  stayLeft: 24,
  stairs: 40,
};
const BRANCH_SIDES_BY_MANEUVER_TYPE: Record<number, Side> = {
  [MANEUVER_TYPE.right]: 'right',
  [MANEUVER_TYPE.slightRight]: 'right',
  [MANEUVER_TYPE.stayRight]: 'right',
  [MANEUVER_TYPE.left]: 'left',
  [MANEUVER_TYPE.slightLeft]: 'left',
  [MANEUVER_TYPE.stayLeft]: 'left',
};

export function parsePath({ trip }: ValhallaRoute): Path {
  const [{ shape, maneuvers }] = trip.legs;
  const coords = decodePolyline(shape, SHAPE_PRECISION).map(roundCoordinate);
  const line = measureLine(coords);
  const vertexDistancesM = measureVertices(coords, line);
  // The last manoeuvre is the arrival.
  const sections = maneuvers
    .slice(0, -1)
    .map((maneuver) =>
      parseSection(maneuver, vertexDistancesM[maneuver.begin_shape_index] ?? line.lengthM),
    );
  return {
    coords,
    line,
    sections,
    distanceM: Math.round(line.lengthM),
    durationS: Math.round(trip.summary.time),
  };
}

function parseSection(maneuver: ValhallaManeuver, startM: number): PathSection {
  const [name, ...otherNames] = maneuver.begin_street_names ?? maneuver.street_names ?? [];
  return {
    startM,
    name,
    sidePathName: name && otherNames.find((otherName) => otherName === formatSidePathName(name)),
    travelMode: getTravelMode(maneuver),
    branchSide: BRANCH_SIDES_BY_MANEUVER_TYPE[maneuver.type],
    roundaboutExitNumber: maneuver.roundabout_exit_count,
  };
}

function roundCoordinate([lat, lng]: Coordinate): Coordinate {
  return [
    Math.round(lat * POLYLINE_UNITS_PER_DEGREE) / POLYLINE_UNITS_PER_DEGREE,
    Math.round(lng * POLYLINE_UNITS_PER_DEGREE) / POLYLINE_UNITS_PER_DEGREE,
  ];
}

/** Returns the distance of each vertex along `line`, which has no edge for a repeated vertex. */
function measureVertices(coords: Coordinate[], line: MeasuredLine): number[] {
  let edgeIndex = 0;
  return coords.map(([lat, lng]) => {
    const end = line.edges[edgeIndex]?.end;
    if (end?.lat === lat && end.lng === lng) edgeIndex += 1;
    return line.edges[edgeIndex]?.startDistanceM ?? line.lengthM;
  });
}

function getTravelMode({ type, ferry, travel_mode }: ValhallaManeuver): TravelMode {
  if (ferry) return 'ferry';
  if (type === MANEUVER_TYPE.stairs) return 'stairs';
  return travel_mode === 'pedestrian' ? 'dismount' : 'ride';
}
