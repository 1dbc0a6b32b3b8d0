import {
  computeBearingDeg,
  computeTurnAngleDeg,
  interpolatePosition,
  type MeasuredLine,
} from '@pedalane/core';

import type { Path, PathSection, Side } from '../types';
import { isProperName } from '../wayNames';

/** Turns that begin within this distance of the first one are one manoeuvre. */
const MERGE_DISTANCE_M = 22;
/** Bearings are taken over this length, which hides the kinks of kerbs and traffic islands. */
const CHORD_LENGTH_M = 20;
/** Two opposite turns get no step if they shift the course sideways by less than this. */
const MIN_OFFSET_M = 14;
export const MIN_TURN_ANGLE_DEG = 30;
/** A new name on a straight course gets a step only if it lasts this long. */
const MIN_RENAMED_LENGTH_M = 100;

/** A change from one section to a later one. It ends at `to.startM`. */
interface Transition {
  startM: number;
  from: PathSection;
  to: PathSection;
  forkSide?: Side;
  roundaboutExitNumber?: number;
}

export interface Maneuver extends Transition {
  /** Net change of direction; positive is to the right. */
  turnAngleDeg: number;
  /** Set where the manoeuvre ends well to one side of the course on which it began. */
  offsetSide?: Side;
}

/** Returns the manoeuvres between origin and destination for which the rider needs a step. */
export function findManeuvers({ line, sections }: Path): Maneuver[] {
  const maneuvers = mergeSections(sections).map((transition) =>
    measureTransition(transition, line),
  );
  let announcedName = sections[0]?.name;
  return maneuvers.filter((maneuver, index) => {
    const { name } = maneuver.to;
    const lengthM = (maneuvers[index + 1]?.startM ?? line.lengthM) - maneuver.startM;
    const isRenamed =
      isProperName(name) && name !== announcedName && lengthM >= MIN_RENAMED_LENGTH_M;
    if (!isRenamed && !requiresAction(maneuver)) return false;
    announcedName = name;
    return true;
  });
}

function mergeSections(sections: PathSection[]): Transition[] {
  const transitions: Transition[] = [];
  for (const [index, to] of sections.entries()) {
    const from = sections[index - 1];
    if (!from) continue;
    const { startM, forkSide, roundaboutExitNumber } = to;
    const next = { startM, from, to, forkSide, roundaboutExitNumber };
    const previous = transitions.at(-1);
    if (previous && canMerge(previous, next)) {
      previous.to = to;
      // Forking to one side and at once back again is an offset.
      if (previous.forkSide !== forkSide) previous.forkSide = undefined;
    } else transitions.push(next);
  }
  return transitions;
}

function canMerge(first: Transition, second: Transition): boolean {
  if (!isPlainTurn(second)) return false;
  if (first.to.roundaboutExitNumber) return true;
  return isPlainTurn(first) && second.startM - first.startM <= MERGE_DISTANCE_M;
}

function measureTransition(transition: Transition, line: MeasuredLine): Maneuver {
  const { startM, to } = transition;
  const entryCourseDeg = computeCourseDeg(line, startM - CHORD_LENGTH_M);
  const turnAngleDeg = computeTurnAngleDeg(entryCourseDeg, computeCourseDeg(line, to.startM));

  const offsetAngleDeg = computeTurnAngleDeg(
    entryCourseDeg,
    computeCourseDeg(line, startM, to.startM),
  );
  const offsetM = (to.startM - startM) * Math.sin((offsetAngleDeg * Math.PI) / 180);
  if (Math.abs(offsetM) < MIN_OFFSET_M) return { ...transition, turnAngleDeg };
  return { ...transition, turnAngleDeg, offsetSide: offsetM < 0 ? 'left' : 'right' };
}

function isPlainTurn({ from, to, roundaboutExitNumber }: Transition): boolean {
  return from.travelMode === to.travelMode && !roundaboutExitNumber;
}

function requiresAction(maneuver: Maneuver): boolean {
  const isTurn = Math.abs(maneuver.turnAngleDeg) >= MIN_TURN_ANGLE_DEG;
  return isTurn || Boolean(maneuver.forkSide ?? maneuver.offsetSide) || !isPlainTurn(maneuver);
}

/** Returns the bearing of the chord of `line` that begins at `startM` and ends by `maxEndM`. */
export function computeCourseDeg(
  line: MeasuredLine,
  startM: number,
  maxEndM: number = Infinity,
): number {
  return computeBearingDeg(
    interpolatePosition(line, startM),
    interpolatePosition(line, Math.min(startM + CHORD_LENGTH_M, maxEndM)),
  );
}
