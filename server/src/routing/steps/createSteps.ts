import { interpolatePosition, type MeasuredLine, type RouteStep } from '@pedalane/core';

import type { Path } from '../types';
import { ARRIVAL, describeDeparture, describeManeuver, type Instruction } from './instructions';
import { computeCourseDeg, findManeuvers } from './maneuvers';

export function createSteps(path: Path): RouteStep[] {
  const { line, sections } = path;
  const [firstSection] = sections;
  if (!firstSection) throw new RangeError('path.sections is empty');
  return [
    createStep(line, 0, describeDeparture(firstSection, computeCourseDeg(line, 0))),
    ...findManeuvers(path).map((maneuver) => {
      const position = interpolatePosition(line, maneuver.startM);
      return createStep(line, maneuver.startM, describeManeuver(maneuver, position));
    }),
    createStep(line, line.lengthM, ARRIVAL),
  ];
}

function createStep(line: MeasuredLine, distanceM: number, instruction: Instruction): RouteStep {
  return {
    ...instruction,
    ...interpolatePosition(line, distanceM),
    startDistanceM: Math.round(distanceM),
  };
}
