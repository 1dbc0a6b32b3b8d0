import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import noop from 'lodash/noop';
import { AppState, Platform } from 'react-native';

import type { LocationAccess, LocationService, PositionFix } from '@/lib/device/location';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { t } from '@/lib/i18n';

const RIDE_TASK_NAME = 'ride-tracking';
const MAX_CACHED_FIX_AGE_MS = 60_000;

const rideFixes = createEmitter<PositionFix>();
let lastTaskUpdate = Promise.resolve();
let hasRequestedPermission = false;

// TaskManager requires the definition at module scope, since the system can launch the app for it.
TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
  RIDE_TASK_NAME,
  async ({ data }) => {
    // The system restores the task of an app that was killed during a ride.
    if (rideFixes.getListenerCount() === 0) return updateRideTask();
    // The older fixes of a batch would announce turns that the rider has already passed.
    const location = data?.locations?.at(-1);
    if (location) rideFixes.emit(convertToFix(location));
  },
);

export const deviceLocation: LocationService = {
  requestAccess,
  watchPosition,
  trackRide,
  openSettings: () => void openSettings(),
};

async function requestAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff';

  let permission = await Location.getForegroundPermissionsAsync();
  // Android reports an expired "Only this time" as denied, so a denial gets one request a launch.
  // More would loop: each request pauses the activity, even when the system shows no prompt.
  const isUndetermined = permission.status === Location.PermissionStatus.UNDETERMINED;
  if (isUndetermined || (!permission.granted && !hasRequestedPermission)) {
    hasRequestedPermission = true;
    permission = await Location.requestForegroundPermissionsAsync();
  }

  const { granted, android, ios } = permission;
  if (!granted) return 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'precise';
}

function watchPosition(onFix: (fix: PositionFix) => void): Unsubscribe {
  let isWatching = true;
  let hasLiveFix = false;

  // These calls reject when the access is missing, which `requestAccess` reports.
  Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_FIX_AGE_MS }).then((location) => {
    if (location && isWatching && !hasLiveFix) onFix(convertToFix(location));
  }, noop);
  const subscription = Location.watchPositionAsync(
    { accuracy: Location.Accuracy.High, distanceInterval: 5, mayShowUserSettingsDialog: false },
    (location) => {
      hasLiveFix = true;
      if (isWatching) onFix(convertToFix(location));
    },
  ).catch(() => null);

  return () => {
    isWatching = false;
    void subscription.then((startedSubscription) => startedSubscription?.remove());
  };
}

function trackRide(onFix: (fix: PositionFix) => void): Unsubscribe {
  const unsubscribe = rideFixes.subscribe(onFix);
  // Android refuses to start the service once the screen is locked, so each return tries again.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void updateRideTask();
  });
  void updateRideTask();

  return () => {
    unsubscribe();
    appStateSubscription.remove();
    void updateRideTask();
  };
}

/**
 * Runs the task while it has a listener. Updates are queued, so that a stop cannot overtake a start.
 * A failed start reports no fixes, which Ride view shows.
 */
function updateRideTask(): Promise<void> {
  lastTaskUpdate = lastTaskUpdate
    .then(() =>
      rideFixes.getListenerCount() > 0
        ? startRideTask()
        : Location.stopLocationUpdatesAsync(RIDE_TASK_NAME),
    )
    .catch(noop);
  return lastTaskUpdate;
}

function startRideTask(): Promise<void> {
  return Location.startLocationUpdatesAsync(RIDE_TASK_NAME, {
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: 1000,
    distanceInterval: 0,
    activityType: Location.ActivityType.Fitness,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    // With a foreground service, Android needs no background location permission.
    foregroundService: {
      notificationTitle: t('ride.notification.title'),
      notificationBody: t('ride.notification.body'),
      killServiceOnDestroy: true,
    },
  });
}

async function openSettings(): Promise<void> {
  // Android's location switch is not on the app's own settings page.
  if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync()))
    return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  return Linking.openSettings();
}

function convertToFix({ coords, timestamp }: Location.LocationObject): PositionFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    timestampMs: timestamp,
    accuracyM: convertMeasurement(coords.accuracy),
    headingDeg: convertMeasurement(coords.heading),
    speedMps: convertMeasurement(coords.speed),
  };
}

/** For an unknown value iOS reports a negative number, and Android 0. */
function convertMeasurement(value: number | null): number | null {
  if (value === null || value < 0) return null;
  return value === 0 && Platform.OS === 'android' ? null : value;
}
