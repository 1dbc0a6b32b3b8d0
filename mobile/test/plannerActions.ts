import type { GeocodeResult } from '@pedalane/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { LocationAccess } from '@/lib/device/location';
import type { Place } from '@/lib/planner/place';

import { createFakeServices, type FakeServices } from './fakeServices';
import { mockApi } from './mockApi';
import { renderApp } from './renderApp';
import { routeDestination, routeOrigin } from './routeFixtures';
import { pressButton, selectTab } from './userActions';

type FieldLabel = 'From' | 'To';

interface PlannerSetup {
  access?: LocationAccess;
  hasFix?: boolean;
  services?: FakeServices;
}

/** Launches the app on the Route planner, by default with the rider at `routeOrigin`. */
export async function openPlanner({
  access = 'precise',
  hasFix = true,
  services = createFakeServices(),
}: PlannerSetup = {}): Promise<FakeServices> {
  services.location.setAccess(access);
  if (hasFix) services.location.emitFix({ lat: routeOrigin.lat, lng: routeOrigin.lng });
  await renderApp(services);
  await selectTab('Route planner');
  await screen.findByRole('button', { name: 'Find routes' });
  return services;
}

export function createSearchResult(place: Place): GeocodeResult {
  return { secondaryLabel: 'Lindenau', resultType: 'address', ...place };
}

export async function openField(label: FieldLabel): Promise<void> {
  await pressButton(new RegExp(`^${label}: `));
  await screen.findByRole('searchbox', { name: label });
}

export function typeQuery(text: string): void {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

/** Searches for `place` and presses its result. */
export async function choosePlace(label: FieldLabel, place: Place): Promise<void> {
  mockApi.onGet('/geocode').reply(200, { results: [createSearchResult(place)] });
  await openField(label);
  typeQuery(place.label);
  await pressButton(place.label);
  await screen.findByRole('button', { name: `${label}: ${place.label}` });
}

/** Starts a search to `routeDestination`. */
export async function findRoutes(): Promise<void> {
  await choosePlace('To', routeDestination);
  await pressButton('Find routes');
}

/** Returns the screen reader's text of each route card, in order. */
export async function findCardLabels(): Promise<string[]> {
  const cards = await screen.findAllByRole('radio');
  return cards.map((card) => card.props.accessibilityLabel as string);
}

interface DeferredReply {
  waitForReply: () => Promise<[number, object]>;
  sendReply: (body: object) => Promise<void>;
}

/** Returns a reply handler for `mockApi` that answers only when `sendReply` is called. */
export function createDeferredReply(): DeferredReply {
  let resolveReply: (reply: [number, object]) => void;
  const reply = new Promise<[number, object]>((resolve) => (resolveReply = resolve));
  return {
    waitForReply: () => reply,
    sendReply: async (body) => {
      resolveReply([200, body]);
      // React Query notifies its observers from a timer.
      await act(() => jest.advanceTimersByTimeAsync(50));
    },
  };
}
