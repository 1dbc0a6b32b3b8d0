import type { Position, RouteStep } from '@pedalane/core';
import upperFirst from 'lodash/upperFirst.js';

import { findDrivingSide } from '../drivingSide';
import type { PathSection } from '../types';
import { isProperName } from '../wayNames';
import { MIN_TURN_ANGLE_DEG, type Maneuver } from './maneuvers';

export type Instruction = Pick<RouteStep, 'text' | 'maneuverType'>;

const COMPASS_DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];
const ORDINAL_RULES = new Intl.PluralRules('en', { type: 'ordinal' });
const ORDINAL_SUFFIXES: Record<string, string> = { one: 'st', two: 'nd', few: 'rd', other: 'th' };
const TURN_PHRASES = {
  straight: 'Continue',
  slightLeft: 'Bear left',
  left: 'Turn left',
  sharpLeft: 'Turn sharp left',
  slightRight: 'Bear right',
  right: 'Turn right',
  sharpRight: 'Turn sharp right',
  uTurn: 'Make a U-turn',
};

export const ARRIVAL: Instruction = { text: 'Arrive at your destination', maneuverType: 'arrive' };

export function describeDeparture(name: string | undefined, courseDeg: number): Instruction {
  const direction = COMPASS_DIRECTIONS[Math.round(courseDeg / 45) % COMPASS_DIRECTIONS.length];
  return { text: appendName(`Head ${direction}`, 'on', name), maneuverType: 'depart' };
}

export function describeManeuver(maneuver: Maneuver, position: Position): Instruction {
  const { from, to, roundaboutExitNumber } = maneuver;
  if (roundaboutExitNumber) return describeRoundabout(roundaboutExitNumber, to, position);

  const turn = describeTurn(maneuver);
  if (from.travelMode !== to.travelMode) return describeModeChange(to, turn);
  return { ...turn, text: appendTarget(turn, maneuver) };
}

function appendTarget(
  { text, maneuverType }: Instruction,
  { from, to, upcomingName }: Maneuver,
): string {
  if (!to.name) return appendName(text, 'towards', upcomingName);
  if (from.name !== to.name || maneuverType === 'straight') return `${text} onto ${to.name}`;
  if (to.sidePathName) return `${text} onto ${to.sidePathName}`;
  return isProperName(to.name) ? `${text} to stay on ${to.name}` : text;
}

function describeRoundabout(exitNumber: number, to: PathSection, position: Position): Instruction {
  const exitText = `At the roundabout, take the ${formatOrdinal(exitNumber)} exit`;
  const endsOnRoundabout = to.roundaboutExitNumber !== undefined;
  const isClockwise = findDrivingSide(position) === 'left';
  return {
    text: endsOnRoundabout ? 'Enter the roundabout' : appendName(exitText, 'onto', to.name),
    maneuverType: isClockwise ? 'roundaboutClockwise' : 'roundaboutCounterclockwise',
  };
}

function describeModeChange({ name, travelMode }: PathSection, turn: Instruction): Instruction {
  const prefixTurn = (action: string): string =>
    turn.maneuverType === 'straight' ? upperFirst(action) : `${turn.text} and ${action}`;
  switch (travelMode) {
    case 'ferry':
      return { text: name ? `Take the ferry (${name})` : 'Take the ferry', maneuverType: 'ferry' };
    case 'stairs':
      return { text: prefixTurn('take the stairs'), maneuverType: 'stairs' };
    case 'dismount':
      return { ...turn, text: prefixTurn(appendName('walk your bike', 'along', name)) };
    case 'ride':
      return { ...turn, text: prefixTurn(appendName('ride on', 'along', name)) };
  }
}

function describeTurn({ turnAngleDeg, branchSide, offsetSide }: Maneuver): Instruction {
  const maneuverType = classifyTurn(turnAngleDeg);
  if (maneuverType === 'straight' && offsetSide) {
    const text = offsetSide === 'left' ? 'Turn left, then right' : 'Turn right, then left';
    return { text, maneuverType: offsetSide };
  }
  if (maneuverType === 'straight' && branchSide) {
    return {
      text: `Keep ${branchSide}`,
      maneuverType: branchSide === 'left' ? 'slightLeft' : 'slightRight',
    };
  }
  return { text: TURN_PHRASES[maneuverType], maneuverType };
}

function classifyTurn(turnAngleDeg: number): keyof typeof TURN_PHRASES {
  const magnitudeDeg = Math.abs(turnAngleDeg);
  const isLeft = turnAngleDeg < 0;
  if (magnitudeDeg < MIN_TURN_ANGLE_DEG) return 'straight';
  if (magnitudeDeg < 55) return isLeft ? 'slightLeft' : 'slightRight';
  if (magnitudeDeg < 130) return isLeft ? 'left' : 'right';
  if (magnitudeDeg < 165) return isLeft ? 'sharpLeft' : 'sharpRight';
  return 'uTurn';
}

function appendName(text: string, preposition: string, name: string | undefined): string {
  return name ? `${text} ${preposition} ${name}` : text;
}

function formatOrdinal(value: number): string {
  return `${value}${ORDINAL_SUFFIXES[ORDINAL_RULES.select(value)]}`;
}
