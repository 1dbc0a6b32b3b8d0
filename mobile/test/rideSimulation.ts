import {
  computeBearingDeg,
  decodePolyline,
  findEdge,
  interpolatePosition,
  measureLine,
  offsetPosition,
  type RouteOption,
} from '@pedalane/core';
import range from 'lodash/range';

import type { PositionFix } from '@/lib/device/location';
import { createRideState, type RideState, type RideUpdate } from '@/lib/ride/rideState';
import { updateRideState } from '@/lib/ride/updateRideState';

export interface SimulatedFix extends PositionFix {
  /** The rider's true distance along the route. */
  alongM: number;
}

interface SimulationOptions {
  startM?: number;
  speedMps?: number;
  intervalS?: number;
  /** Constant error to the right of the direction of travel. */
  offsetM?: number;
  /** Standard deviation of the error on each axis. */
  noiseM?: number;
  seed?: number;
  /** False leaves the accuracy, heading and speed null. */
  hasMotion?: boolean;
}

/** Returns the fixes of a rider who follows `option` to its end. */
export function simulateFixes(
  option: RouteOption,
  {
    startM = 0,
    speedMps = 5,
    intervalS = 1,
    offsetM = 0,
    noiseM = 0,
    seed = 1,
    hasMotion = true,
  }: SimulationOptions = {},
): SimulatedFix[] {
  const line = measureLine(decodePolyline(option.polyline));
  const drawNoise = createNoiseSource(seed);
  return [...range(startM, line.lengthM, speedMps * intervalS), line.lengthM].map(
    (alongM, index) => {
      const { start, end } = findEdge(line, alongM);
      const headingDeg = computeBearingDeg(start, end);
      const headingRad = (headingDeg * Math.PI) / 180;
      const position = offsetPosition(interpolatePosition(line, alongM), {
        eastM: offsetM * Math.cos(headingRad) + noiseM * drawNoise(),
        northM: -offsetM * Math.sin(headingRad) + noiseM * drawNoise(),
      });
      const motion = hasMotion
        ? { accuracyM: 10, headingDeg, speedMps }
        : { accuracyM: null, headingDeg: null, speedMps: null };
      return { ...position, ...motion, timestampMs: index * intervalS * 1000, alongM };
    },
  );
}

/** Returns a source of nearly standard normal values between -3 and 3. `seed` must be positive. */
export function createNoiseSource(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let value = seed;
  // The Lehmer generator MINSTD.
  const drawUniform = (): number => {
    value = (value * 48_271) % modulus;
    return (2 * value) / modulus - 1;
  };
  return () => drawUniform() + drawUniform() + drawUniform();
}

/** Returns the state before the first fix of a ride to the end of `option`. */
export function startRide(option: RouteOption): RideState {
  const line = measureLine(decodePolyline(option.polyline));
  const destination = { ...interpolatePosition(line, line.lengthM), label: '' };
  return createRideState({ option, destination });
}

/** Returns the update that each fix causes. */
export function replayFixes(initialState: RideState, fixes: PositionFix[]): RideUpdate[] {
  let state = initialState;
  return fixes.map((fix) => {
    const update = updateRideState(state, { type: 'positionReceived', fix });
    state = update.state;
    return update;
  });
}
