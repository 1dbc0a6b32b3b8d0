import noop from 'lodash/noop';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';

import type { SentCode } from '../stand-ins/mailer';
import { TEST_LOGINS } from '../testLogins';
import type { Simulator } from './simulator';
import { fetchStandInJson } from './standInApi';
import type { DeviceSettings } from './simulatorTypes';

const OFF_ROUTE_DISTANCE_M = 80;
const MAIL_POLL_INTERVAL_MS = 1000;

/** The options of each menu, by their labels. The first option is the simulator's initial state. */
const MENUS: Record<string, Record<string, Partial<DeviceSettings>>> = {
  'Platform look': { iOS: { platformStyle: 'ios' }, Android: { platformStyle: 'android' } },
  Connection: { Online: { isOnline: true }, Offline: { isOnline: false } },
  Location: {
    Allowed: { locationAccess: 'precise' },
    Approximate: { locationAccess: 'approximate' },
    Denied: { locationAccess: 'denied' },
    'Switched off': { locationAccess: 'switchedOff' },
  },
  'GPS signal': {
    Good: { hasGpsSignal: true, accuracyM: 5 },
    Weak: { hasGpsSignal: true, accuracyM: 70 },
    None: { hasGpsSignal: false },
  },
  'Ride along the route': {
    Stopped: { speedMps: 0 },
    '18 km/h': { speedMps: 5 },
    '90 km/h': { speedMps: 25 },
  },
};

export function ControlPanel({ simulator }: { simulator: Simulator }): ReactNode {
  const { hapticCues, spokenTexts } = useSyncExternalStore(simulator.subscribe, simulator.getState);
  const sentCode = useLastSentCode();

  return (
    <>
      <h1>Pedalane preview</h1>
      <h2>Phone</h2>
      {Object.entries(MENUS).map(([menuLabel, options]) => (
        <label key={menuLabel}>
          {menuLabel}
          <select onChange={({ target }) => simulator.updateSettings(options[target.value] ?? {})}>
            {Object.keys(options).map((optionLabel) => (
              <option key={optionLabel}>{optionLabel}</option>
            ))}
          </select>
        </label>
      ))}
      <menu>
        <button onClick={() => simulator.rider.moveOffRoute(OFF_ROUTE_DISTANCE_M)}>
          Move {OFF_ROUTE_DISTANCE_M} m off it
        </button>
        <button onClick={() => simulator.rider.moveOffRoute(0)}>Return to it</button>
      </menu>
      <h2>Last haptic cue</h2>
      <p>{hapticCues.at(-1) ?? 'None'}</p>
      <h2>Last spoken text</h2>
      <p>{spokenTexts.at(-1) ?? 'None'}</p>
      <h2>Test logins</h2>
      {Object.values(TEST_LOGINS).map(({ email }) => (
        <p key={email}>{email}</p>
      ))}
      <h2>Last sign-in code</h2>
      <p>{sentCode ? `${sentCode.code} for ${sentCode.email}` : 'None'}</p>
    </>
  );
}

function useLastSentCode(): SentCode | undefined {
  const [sentCodes, setSentCodes] = useState<SentCode[]>([]);
  useEffect(() => {
    const timer = setInterval(() => {
      // The request fails while the server restarts, and the next interval repeats it.
      fetchStandInJson<SentCode[]>('/sign-in-codes').then(setSentCodes, noop);
    }, MAIL_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return sentCodes.at(-1);
}
