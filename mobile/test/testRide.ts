import { computeBearingDeg, type RouteOption } from '@pedalane/core';

import type { PositionFix } from '@/lib/device/location';
import type { RideAction, RideEvent, RideState, RideUpdate } from '@/lib/ride/rideState';
import { updateRideState } from '@/lib/ride/updateRideState';

import { startRide } from './rideSimulation';
import { createRouteOption, getPositionAt } from './routeFixtures';

type Offset = [eastM: number, northM: number];

export const straightOption = createRouteOption([
  [0, 0],
  [0, 2000],
]);

/** 500 m north, right onto Street 1 for 50 m, then left onto Street 2 for 1000 m. */
export const doubleTurnOption = createRouteOption([
  [0, 0],
  [0, 500],
  [50, 500],
  [50, 1500],
]);

/** Reports one fix a second to `onFix`. Offsets are metres from the origin of the route fixtures. */
export class TestRider {
  private offset: Offset = [0, 0];
  private timestampMs = 0;

  constructor(private readonly onFix: (fix: PositionFix) => void) {}

  standAt(offset: Offset, overrides: Partial<PositionFix> = {}): this {
    this.offset = offset;
    this.timestampMs += 1000;
    const measurements = { accuracyM: 5, headingDeg: null, speedMps: 0, ...overrides };
    this.onFix({ ...getPositionAt(offset), timestampMs: this.timestampMs, ...measurements });
    return this;
  }

  /** Rides in a straight line from the previous fix. */
  rideTo([eastM, northM]: Offset, overrides: Partial<PositionFix> = {}): this {
    const [startEastM, startNorthM] = this.offset;
    const speedMps = overrides.speedMps ?? 5;
    const headingDeg = computeBearingDeg(
      getPositionAt(this.offset),
      getPositionAt([eastM, northM]),
    );
    const fixCount = Math.ceil(Math.hypot(eastM - startEastM, northM - startNorthM) / speedMps);
    for (let index = 1; index <= fixCount; index++) {
      const offset: Offset = [
        startEastM + ((eastM - startEastM) * index) / fixCount,
        startNorthM + ((northM - startNorthM) * index) / fixCount,
      ];
      this.standAt(offset, { speedMps, headingDeg, ...overrides });
    }
    return this;
  }

  skipFixes(durationS: number): this {
    this.timestampMs += durationS * 1000;
    return this;
  }
}

/** Runs `updateRideState` on the fixes of `rider`, and records every update. */
export class TestRide {
  readonly rider = new TestRider((fix) => this.dispatch({ type: 'positionReceived', fix }));
  readonly updates: RideUpdate[] = [];
  state: RideState;

  constructor(option: RouteOption = straightOption) {
    this.state = startRide(option);
  }

  dispatch(action: RideAction): void {
    const update = updateRideState(this.state, action);
    this.updates.push(update);
    this.state = update.state;
  }

  getEvents(type: RideEvent['type']): RideEvent[] {
    return this.updates.flatMap(({ events }) => events).filter((event) => event.type === type);
  }
}
