import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import { deviceLocation } from './location';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const [taskName, runTask] = TaskManager.defineTask.mock.calls[0];
const granted = { status: 'granted', granted: true };
const denied = { status: 'denied', granted: false };

function createLocation(timestamp, coords = {}) {
  return {
    timestamp,
    coords: { latitude: 52, longitude: 5, accuracy: 4, heading: 90, speed: 6, ...coords },
  };
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  await flushPromises();
  jest.clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
});

describe('requestAccess', () => {
  it.each([
    ['precise', { android: { accuracy: 'fine' } }],
    ['precise', { ios: { accuracy: 'full' } }],
    ['approximate', { android: { accuracy: 'coarse' } }],
    ['approximate', { ios: { accuracy: 'reduced' } }],
  ])('returns %s for %j', async (expectedAccess, details) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ ...granted, ...details });

    expect(await deviceLocation.requestAccess()).toBe(expectedAccess);
  });

  it('returns switchedOff while location services are off', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await deviceLocation.requestAccess()).toBe('switchedOff');
  });

  it('does not repeat a request that was denied', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(denied);
    Location.requestForegroundPermissionsAsync.mockResolvedValue(denied);
    await deviceLocation.requestAccess();
    Location.requestForegroundPermissionsAsync.mockClear();

    expect(await deviceLocation.requestAccess()).toBe('denied');
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('prompts a rider who has not answered', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
    Location.requestForegroundPermissionsAsync.mockResolvedValue(granted);

    expect(await deviceLocation.requestAccess()).toBe('precise');
  });
});

describe('watchPosition', () => {
  it('starts with a recent cached fix', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(createLocation(1000));
    const onFix = jest.fn();

    deviceLocation.watchPosition(onFix);
    await flushPromises();

    expect(onFix).toHaveBeenCalledWith({
      lat: 52,
      lng: 5,
      timestampMs: 1000,
      accuracyM: 4,
      headingDeg: 90,
      speedMps: 6,
    });
  });

  it('drops a cached fix that comes after a live one', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(createLocation(1000));
    const onFix = jest.fn();

    deviceLocation.watchPosition(onFix);
    Location.watchPositionAsync.mock.lastCall[1](createLocation(2000));
    await flushPromises();

    expect(onFix.mock.calls).toMatchObject([[{ timestampMs: 2000 }]]);
  });

  it('reports the placeholder of the platform as null', () => {
    const value = { ios: -1, android: 0 }[Platform.OS];
    const onFix = jest.fn();
    deviceLocation.watchPosition(onFix);

    Location.watchPositionAsync.mock.lastCall[1](
      createLocation(1000, { accuracy: value, heading: value, speed: value }),
    );

    expect(onFix.mock.lastCall[0]).toMatchObject({
      accuracyM: null,
      headingDeg: null,
      speedMps: null,
    });
  });

  it('reports a speed of 0, only on iOS, as a standstill', () => {
    const onFix = jest.fn();
    deviceLocation.watchPosition(onFix);

    Location.watchPositionAsync.mock.lastCall[1](createLocation(1000, { speed: 0 }));

    expect(onFix.mock.lastCall[0].speedMps).toBe({ ios: 0, android: null }[Platform.OS]);
  });

  it('removes a watch that was stopped before it had started', async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });

    deviceLocation.watchPosition(jest.fn())();
    await flushPromises();

    expect(remove).toHaveBeenCalled();
  });
});

describe('trackRide', () => {
  const onFix = jest.fn();
  let stopTracking;

  afterEach(() => stopTracking?.());

  it('starts updates that go on with the screen locked', async () => {
    stopTracking = deviceLocation.trackRide(onFix);
    await flushPromises();

    expect(Location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
      taskName,
      {
        accuracy: Location.Accuracy.BestForNavigation,
        timeInterval: 1000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: { notificationTitle: 'Ride in progress' },
      },
    ]);
  });

  it('reports only the newest fix of a batch', async () => {
    stopTracking = deviceLocation.trackRide(onFix);

    await runTask({ data: { locations: [createLocation(1000), createLocation(2000)] } });

    expect(onFix.mock.calls).toMatchObject([[{ timestampMs: 2000 }]]);
  });

  it('reports nothing for a task error', async () => {
    stopTracking = deviceLocation.trackRide(onFix);

    await runTask({ data: null, error: { code: 0 } });

    expect(onFix).not.toHaveBeenCalled();
  });

  it('stops the updates only once a pending start has finished', async () => {
    let finishStart;
    Location.startLocationUpdatesAsync.mockReturnValueOnce(
      new Promise((resolve) => (finishStart = resolve)),
    );
    stopTracking = deviceLocation.trackRide(onFix);
    await flushPromises();

    stopTracking();
    await flushPromises();
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
    finishStart();
    await flushPromises();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
  });

  it('retries a refused start when the app returns to the foreground', async () => {
    Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('app is in the background'));
    stopTracking = deviceLocation.trackRide(onFix);

    AppState.addEventListener.mock.lastCall[1]('active');
    await flushPromises();

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
  });

  it('stops a task that the system restored without a ride', async () => {
    await runTask({ data: { locations: [createLocation(1000)] } });

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
  });
});

describe('openSettings', () => {
  it('opens the settings of the app', async () => {
    deviceLocation.openSettings();
    await flushPromises();

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('opens the location switch, only on Android, while location services are off', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    deviceLocation.openSettings();
    await flushPromises();

    const expectedActions = { android: ['android.settings.LOCATION_SOURCE_SETTINGS'], ios: [] };
    expect(Linking.sendIntent.mock.calls.flat()).toEqual(expectedActions[Platform.OS]);
  });
});
