import type { Units } from '@pedalane/core';
import lowerFirst from 'lodash/lowerFirst';

import { roundDistance } from '@/lib/format/distance';
import { t } from '@/lib/i18n';

import { findCloseStep } from './rideRoute';
import type { ManeuverCue, RideEvent, RideState, RideUpdate } from './rideState';
import { getDestinationGapM, getDistanceToStartM, getStepIndex } from './selectors';

const SPOKEN_FEET_INCREMENT = 50;

/** Returns one utterance for all the events, since a second would cut off the first. May be empty. */
export function composeSpeechText({ state, events }: RideUpdate, units: Units): string {
  return events
    .flatMap((event) => describeEvent(event, state, units))
    .map((sentence) => t('ride.voice.sentence', { sentence }))
    .join(' ');
}

function describeEvent(event: RideEvent, state: RideState, units: Units): string[] {
  const destination = state.destination.label;
  const describeDistance = (
    key: 'startAway' | 'destinationAway',
    distanceM: number | null,
  ): string[] =>
    distanceM === null
      ? []
      : [t(`ride.${key}`, { distance: formatSpokenDistance(distanceM, units), destination })];

  switch (event.type) {
    case 'departed':
      return describeDeparture(state);
    case 'maneuverAhead':
      return describeManeuver(event.cue, state, units);
    case 'offRoute':
      return [t('ride.offRoute'), ...describeDistance('startAway', getDistanceToStartM(state))];
    case 'backOnRoute':
      return [t('ride.voice.backOnRoute')];
    case 'wrongWay':
      return [t('ride.wrongWay'), t('ride.turnRound')];
    case 'routeNeeded':
      return [];
    case 'routeReplaced':
      return [t('ride.voice.newRoute')];
    case 'routeKept':
      return [t(`ride.rerouteFailure.${event.failure}`)];
    case 'arrived': {
      const gapM = getDestinationGapM(state);
      const title = t(gapM === null ? 'ride.arrived' : 'ride.routeEnded');
      return [title, ...describeDistance('destinationAway', gapM)];
    }
  }
}

/** A rider who joins the route after its first turn has no use for the first instruction. */
function describeDeparture(state: RideState): string[] {
  const [firstStep] = state.route.option.steps;
  return firstStep && getStepIndex(state) === 0 ? [firstStep.text] : [];
}

function describeManeuver(cue: ManeuverCue, { route }: RideState, units: Units): string[] {
  const step = route.option.steps[cue.stepIndex];
  if (!step) return [];
  const closeStep = findCloseStep(route, cue.stepIndex);
  const instruction = closeStep
    ? t('ride.voice.joined', { first: step.text, second: lowerFirst(closeStep.text) })
    : step.text;
  if (cue.stage === 'final') return [instruction];
  const distance = formatSpokenDistance(cue.distanceM, units);
  return [t('ride.voice.ahead', { distance, instruction: lowerFirst(instruction) })];
}

function formatSpokenDistance(distanceM: number, units: Units): string {
  const { value, unit } = roundDistance(distanceM, units);
  if (value === 1 && unit === units) return t(`ride.voice.singleUnit.${unit}`);
  const spokenFeet = Math.max(1, Math.round(value / SPOKEN_FEET_INCREMENT)) * SPOKEN_FEET_INCREMENT;
  return t(`ride.voice.distance.${unit}`, { value: unit === 'ft' ? spokenFeet : value });
}
