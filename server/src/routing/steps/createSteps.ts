import { interpolatePosition, type MeasuredLine, type RouteStep } from '@pedalane/core';

import type { Path } from '../types';
import { ARRIVAL, describeDeparture, describeManeuver, type Instruction } from './instructions';
import { computeCourseDeg, findManeuvers } from './maneuvers';

export function createSteps(path: Path): RouteStep[] {
  const { line, sections } = path;
  const maneuvers = findManeuvers(path);
  const departureCourseDeg = computeCourseDeg(line, 0, maneuvers[0]?.startM);
  return [
    createStep(line, 0, describeDeparture(sections[0]?.name, departureCourseDeg)),
    ...maneuvers.map((maneuver) => {
      const position = interpolatePosition(line, maneuver.startM);
      return createStep(line, maneuver.startM, describeManeuver(maneuver, position));
    }),
    createStep(line, line.lengthM, ARRIVAL),
  ];
}

function createStep(
  line: MeasuredLine,
  distanceM: number,
  { text, maneuverType }: Instruction,
): RouteStep {
  const { lat, lng } = interpolatePosition(line, distanceM);
  return { text, maneuverType, lat, lng, startDistanceM: Math.round(distanceM) };
}
