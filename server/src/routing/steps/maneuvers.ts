import {
  computeBearingDeg,
  computeTurnAngleDeg,
  interpolatePosition,
  type MeasuredLine,
} from '@pedalane/core';

import type { Path, PathSection, Side } from '../types';
import { GENERIC_NAMES, isProperName } from '../wayNames';

/** Turns that begin within this distance of the first one are one manoeuvre. */
const MERGE_DISTANCE_M = 22;
/** Bearings are taken over this length, which hides the kinks of kerbs and traffic islands. */
const CHORD_LENGTH_M = 20;
/** Two opposite turns get no step if they shift the course sideways by less than this. */
const MIN_OFFSET_M = 14;
export const MIN_TURN_ANGLE_DEG = 30;
/** A new name on a straight course gets a step only if it lasts this long. */
const MIN_RENAMED_LENGTH_M = 100;
/** A step onto a nameless way up to this length names the street to which it leads. */
const MAX_LINK_LENGTH_M = 150;

/** A change from one section to a later one. It ends at `to.startM`. */
interface Transition {
  startM: number;
  from: PathSection;
  to: PathSection;
  branchSide?: Side;
  roundaboutExitNumber?: number;
}

export interface Maneuver extends Transition {
  /** Net change of direction; positive is to the right. */
  turnAngleDeg: number;
  /** Set where the manoeuvre ends well to one side of the course on which it began. */
  offsetSide?: Side;
  /** Set where `to` is a short nameless link to a named street. */
  upcomingName?: string;
}

/** Returns the manoeuvres between origin and destination for which the rider needs a step. */
export function findManeuvers({ line, sections }: Path): Maneuver[] {
  const maneuvers = mergeSections(sections).map((transition) =>
    measureTransition(transition, line),
  );
  const announcedManeuvers: Maneuver[] = [];
  let announcedName = sections[0]?.name;
  for (const [index, maneuver] of maneuvers.entries()) {
    const { name } = maneuver.to;
    const next = maneuvers[index + 1];
    const lengthM = (next?.startM ?? line.lengthM) - maneuver.startM;
    const isRenamed =
      isProperName(name) && name !== announcedName && lengthM >= MIN_RENAMED_LENGTH_M;
    if (!isRenamed && !requiresAction(maneuver)) continue;

    const isLink = !name && lengthM <= MAX_LINK_LENGTH_M && isProperName(next?.to.name);
    const upcomingName = isLink ? next?.to.name : undefined;
    announcedManeuvers.push({ ...maneuver, upcomingName });
    announcedName = name ?? upcomingName;
  }
  return announcedManeuvers;
}

function mergeSections(sections: PathSection[]): Transition[] {
  const transitions: Transition[] = [];
  for (const [index, to] of sections.entries()) {
    const from = sections[index - 1];
    if (!from) continue;
    const { startM, branchSide, roundaboutExitNumber } = to;
    const next = { startM, from, to, branchSide, roundaboutExitNumber };
    const previous = transitions.at(-1);
    if (previous && canMerge(previous, next)) {
      previous.branchSide = mergeBranchSides(previous, next);
      previous.to = to;
    } else transitions.push(next);
  }
  return transitions;
}

/** Branching to one side and at once back again is an offset, unless it leaves a street for a path. */
function mergeBranchSides(first: Transition, second: Transition): Side | undefined {
  if (!first.branchSide || !second.branchSide) return first.branchSide ?? second.branchSide;
  const entersPath = !isPathSection(first.from) && isPathSection(second.to);
  return first.branchSide === second.branchSide || entersPath ? first.branchSide : undefined;
}

function isPathSection({ name, sidePathName }: PathSection): boolean {
  return Boolean(sidePathName) || name === GENERIC_NAMES.cyclePath || name === GENERIC_NAMES.path;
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
  return isTurn || Boolean(maneuver.branchSide ?? maneuver.offsetSide) || !isPlainTurn(maneuver);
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
