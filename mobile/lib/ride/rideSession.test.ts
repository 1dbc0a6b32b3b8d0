import { ConnectionError } from '@/lib/api/requestError';
import { createFakeServices } from '@/test/fakeServices';
import { createRouteOption, getPositionAt } from '@/test/routeFixtures';
import { straightOption, TestRider } from '@/test/testRide';

import { createRideSession } from './rideSession';
import { hasWeakSignal } from './selectors';

const destination = { ...getPositionAt([0, 2000]), label: 'Boathouse' };
const newOption = createRouteOption([
  [120, 0],
  [0, 2000],
]);

// No timer fires unless a test advances it, as on Android with the screen locked.

function startSession({ canLocate = true } = {}) {
  const services = createFakeServices();
  const fetchRoutes = jest.fn().mockResolvedValue({ options: [newOption] });
  const savePlan = jest.fn();
  const session = createRideSession(
    { option: straightOption, destination },
    { services, fetchRoutes, savePlan },
  );
  session.startGuidance(canLocate);
  const releaseWakeLock = services.keepAwake.acquireWakeLock.mock.results[0].value;
  const rider = new TestRider(services.location.emitFix);
  return { ...services, session, rider, fetchRoutes, savePlan, releaseWakeLock };
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

it('warns by haptics and voice from a fix alone', () => {
  const { rider, haptics, speech } = startSession();

  rider.rideTo([80, 0]);

  expect(haptics.playWarning).toHaveBeenCalledTimes(1);
  expect(speech.speakText).toHaveBeenLastCalledWith('Off route.');
});

it('re-routes from fixes alone', async () => {
  const { rider, session } = startSession();

  rider.rideTo([120, 0]);
  await flushPromises();

  expect(session.getState().route.option).toBe(newOption);
});

it.each([
  ['no connection', () => Promise.reject(new ConnectionError()), 'No connection.'],
  ['a server error', () => Promise.reject(new Error()), 'No new route found.'],
  ['an empty result', () => Promise.resolve({ options: [] }), 'No new route found.'],
])('says why the route stays after %s', async (_name, respond, expectedText) => {
  const { rider, fetchRoutes, speech } = startSession();
  fetchRoutes.mockImplementation(respond);

  rider.rideTo([120, 0]);
  await flushPromises();

  expect(speech.speakText).toHaveBeenLastCalledWith(`${expectedText} Keeping your route.`);
});

it('reports a weak signal after 10 s without a fix', () => {
  const { session } = startSession();

  jest.advanceTimersByTime(10_000);

  expect(hasWeakSignal(session.getState())).toBe(true);
});

it('does not ask for location updates without access', () => {
  const { location } = startSession({ canLocate: false });

  expect(location.isTrackingRide()).toBe(false);
});

describe('muting', () => {
  it('stops the current utterance', () => {
    const { session, speech } = startSession();

    session.configureVoice({ units: 'km', isMuted: true });

    expect(speech.stopSpeaking).toHaveBeenCalled();
  });

  it('leaves only the haptic cue', () => {
    const { session, rider, speech, haptics } = startSession();
    session.configureVoice({ units: 'km', isMuted: true });

    rider.rideTo([80, 0]);

    expect(speech.speakText).not.toHaveBeenCalled();
    expect(haptics.playWarning).toHaveBeenCalled();
  });
});

describe('End', () => {
  it('releases the location updates, the wake lock and speech', () => {
    const { session, location, releaseWakeLock, speech } = startSession();

    session.endRide();

    expect(location.isTrackingRide()).toBe(false);
    expect(releaseWakeLock).toHaveBeenCalledTimes(1);
    expect(speech.stopSpeaking).toHaveBeenCalled();
  });

  it('drops a response that comes after it', async () => {
    const { session, rider, savePlan } = startSession();
    rider.rideTo([120, 0]);

    session.endRide();
    await flushPromises();

    expect(session.getState().route.option).toBe(straightOption);
    expect(savePlan).toHaveBeenLastCalledWith(null);
  });
});

describe('arrival', () => {
  it('releases the location updates and the wake lock', () => {
    const { rider, location, releaseWakeLock } = startSession();

    rider.rideTo([0, 2000]);

    expect(location.isTrackingRide()).toBe(false);
    expect(releaseWakeLock).toHaveBeenCalledTimes(1);
  });

  it('is the last thing that the rider hears and feels', () => {
    const { rider, speech, haptics } = startSession();

    rider.rideTo([0, 2200]);

    expect(speech.speakText).toHaveBeenLastCalledWith('You have arrived.');
    expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it('discards the saved ride', () => {
    const { rider, savePlan } = startSession();

    rider.rideTo([0, 2000]);

    expect(savePlan).toHaveBeenLastCalledWith(null);
  });
});

describe('the saved ride', () => {
  it('is written at the start and every 200 m', () => {
    const { rider, savePlan } = startSession();

    rider.rideTo([0, 500], { speedMps: 3 });

    const savedDistancesM = savePlan.mock.calls.map(([plan]) => plan.progressM);
    expect(savedDistancesM).toEqual([0, expect.closeTo(200, -1), expect.closeTo(400, -1)]);
  });

  it('holds the new route after a re-route', async () => {
    const { rider, savePlan } = startSession();

    rider.rideTo([120, 0]);
    await flushPromises();

    expect(savePlan).toHaveBeenLastCalledWith(expect.objectContaining({ option: newOption }));
  });
});
