import {
  computeBearingDeg,
  computeTurnAngleDeg,
  interpolatePosition,
  type MeasuredLine,
} from '@pedalane/core';

import type { Path, PathSection } from '../types';
import { isGenericName } from '../wayNames';

/** Turns that begin within this distance of the first one are one manoeuvre. */
const MERGE_DISTANCE_M = 22;
/** Bearings are taken over this length, which hides the kinks of kerbs and traffic islands. */
const CHORD_LENGTH_M = 20;
export const MIN_TURN_ANGLE_DEG = 30;
/** A new name on a straight course gets a step only if it lasts this long. */
const MIN_RENAMED_LENGTH_M = 100;

/** A change from one section to a later one, which ends at `to.startM`. */
export interface Maneuver {
  startM: number;
  from: PathSection;
  to: PathSection;
  /** Net change of direction; positive is to the right. */
  turnAngleDeg: number;
  roundaboutExitNumber?: number;
}

/** Returns the manoeuvres between origin and destination for which the rider needs a step. */
export function findManeuvers(path: Path): Maneuver[] {
  const maneuvers = mergeSections(path);
  let currentName = path.sections[0]?.name;
  return maneuvers.filter((maneuver, index) => {
    const { name } = maneuver.to;
    const lengthM = (maneuvers[index + 1]?.startM ?? path.line.lengthM) - maneuver.startM;
    const isRenamed =
      name !== currentName && !isGenericName(name) && lengthM >= MIN_RENAMED_LENGTH_M;
    if (!isRenamed && !requiresAction(maneuver)) return false;
    currentName = name;
    return true;
  });
}

function mergeSections({ line, sections }: Path): Maneuver[] {
  const maneuvers: Omit<Maneuver, 'turnAngleDeg'>[] = [];
  for (const [index, to] of sections.entries()) {
    const from = sections[index - 1];
    if (!from) continue;
    const previous = maneuvers.at(-1);
    const next = { startM: to.startM, from, to, roundaboutExitNumber: to.roundaboutExitNumber };
    const isClose = previous && to.startM - previous.startM <= MERGE_DISTANCE_M;
    if (previous && from.roundaboutExitNumber && isPlainTurn(next)) previous.to = to;
    else if (isClose && isPlainTurn(previous) && isPlainTurn(next)) previous.to = to;
    else maneuvers.push(next);
  }
  return maneuvers.map((maneuver) => ({
    ...maneuver,
    turnAngleDeg: computeTurnAngleDeg(
      computeCourseDeg(line, maneuver.startM - CHORD_LENGTH_M),
      computeCourseDeg(line, maneuver.to.startM),
    ),
  }));
}

function isPlainTurn({ from, to, roundaboutExitNumber }: Omit<Maneuver, 'turnAngleDeg'>): boolean {
  return from.travelMode === to.travelMode && !roundaboutExitNumber;
}

function requiresAction(maneuver: Maneuver): boolean {
  const isTurn = Math.abs(maneuver.turnAngleDeg) >= MIN_TURN_ANGLE_DEG;
  return isTurn || maneuver.to.forkSide !== undefined || !isPlainTurn(maneuver);
}

/** Returns the bearing of the chord of `line` that begins at `startM`. */
export function computeCourseDeg(line: MeasuredLine, startM: number): number {
  return computeBearingDeg(
    interpolatePosition(line, startM),
    interpolatePosition(line, startM + CHORD_LENGTH_M),
  );
}
