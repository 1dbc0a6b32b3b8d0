import type { RouteRequest, RouteResponse, Units } from '@pedalane/core';

import { ConnectionError } from '@/lib/api/requestError';
import type { Services } from '@/lib/device/services';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';

import type { RidePlan } from './ridePlan';
import { createRideState, type RideAction, type RideEvent, type RideState } from './rideState';
import { composeSpeechText } from './speechText';
import { updateRideState } from './updateRideState';

const TICK_INTERVAL_MS = 1000;
const SAVE_INTERVAL_M = 200;

export interface RideDependencies {
  services: Pick<Services, 'location' | 'haptics' | 'speech' | 'keepAwake'>;
  fetchRoutes: (request: RouteRequest) => Promise<RouteResponse>;
  /** Stores what the next launch needs to resume the ride. Null means that the ride is over. */
  savePlan: (plan: RidePlan | null) => void;
}

interface VoiceSettings {
  units: Units;
  isMuted: boolean;
}

export interface RideSession {
  getState: () => RideState;
  subscribe: (onChange: () => void) => Unsubscribe;
  /** Acquires the wake lock and, if `canLocate`, the location updates. May follow `stopGuidance`. */
  startGuidance: (canLocate: boolean) => void;
  /** Releases the device. The saved ride stays, so it can be resumed. */
  stopGuidance: () => void;
  /** Releases the device and discards the saved ride. */
  endRide: () => void;
  requestReroute: () => void;
  configureVoice: (settings: VoiceSettings) => void;
}

/**
 * Connects `updateRideState` to the device. With the screen locked React may not render and Android
 * runs no timers, so every effect is called directly from the fix or the response that causes it.
 */
export function createRideSession(
  plan: RidePlan,
  { services, fetchRoutes, savePlan }: RideDependencies,
): RideSession {
  const { location, haptics, speech, keepAwake } = services;
  const changes = createEmitter();
  let state = createRideState(plan);
  let savedState = state;
  let voice: VoiceSettings = { units: 'km', isMuted: false };
  let releaseCallbacks: (() => void)[] = [];

  function dispatchAction(action: RideAction): void {
    const isRunning = releaseCallbacks.length > 0;
    if (!isRunning) return;
    const update = updateRideState(state, action);
    state = update.state;

    const speechText = composeSpeechText(update, voice.units);
    if (speechText && !voice.isMuted) speech.speakText(speechText);
    update.events.forEach(handleEvent);
    const unsavedM = Math.abs(state.progress.distanceM - savedState.progress.distanceM);
    if (unsavedM >= SAVE_INTERVAL_M) saveRide();
    changes.emit();
  }

  function handleEvent(event: RideEvent): void {
    if (event.type === 'offRoute' || event.type === 'wrongWay') haptics.playWarning();
    if (event.type === 'routeNeeded') void fetchReroute(event.request).then(dispatchAction);
    if (event.type === 'routeReplaced') saveRide();
    if (event.type === 'arrived') {
      haptics.playSuccess();
      saveRide();
      // Speech releases itself once it has announced the arrival.
      releaseDevice();
    }
  }

  async function fetchReroute(request: RouteRequest): Promise<RideAction> {
    try {
      const [option] = (await fetchRoutes(request)).options;
      if (option) return { type: 'rerouteSucceeded', option };
    } catch (error) {
      if (error instanceof ConnectionError)
        return { type: 'rerouteFailed', failure: 'noConnection' };
    }
    return { type: 'rerouteFailed', failure: 'noRoute' };
  }

  function saveRide(): void {
    savedState = state;
    const { route, destination, progress, hasArrived } = state;
    savePlan(
      hasArrived ? null : { option: route.option, destination, progressM: progress.distanceM },
    );
  }

  function releaseDevice(): void {
    releaseCallbacks.forEach((release) => release());
    releaseCallbacks = [];
  }

  function startGuidance(canLocate: boolean): void {
    if (state.hasArrived) return;
    const timer = setInterval(
      () => dispatchAction({ type: 'timerTicked', elapsedMs: TICK_INTERVAL_MS }),
      TICK_INTERVAL_MS,
    );
    releaseCallbacks.push(() => clearInterval(timer), keepAwake.acquireWakeLock());
    saveRide();
    if (!canLocate) return;
    releaseCallbacks.push(
      location.trackRide((fix) => dispatchAction({ type: 'positionReceived', fix })),
    );
  }

  function stopGuidance(): void {
    releaseDevice();
    speech.stopSpeaking();
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    startGuidance,
    stopGuidance,
    endRide: () => {
      stopGuidance();
      savePlan(null);
    },
    requestReroute: () => dispatchAction({ type: 'rerouteRequested' }),
    configureVoice: (settings) => {
      voice = settings;
      if (settings.isMuted) speech.stopSpeaking();
    },
  };
}
