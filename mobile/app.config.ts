import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#0A5C45';
const APPLICATION_ID = 'app.pedalane';

const environment: Record<string, string | undefined> = process.env;
const { API_URL, APP_VARIANT, GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY } = environment;

/** The map plugin drops a missing key silently, and a release build refuses plain HTTP. */
function assertReleaseSettings(): void {
  const problems = [
    !API_URL?.startsWith('https://') && "API_URL must be the server's https:// address",
    !GOOGLE_MAPS_IOS_KEY && 'GOOGLE_MAPS_IOS_KEY must be set',
    !GOOGLE_MAPS_ANDROID_KEY && 'GOOGLE_MAPS_ANDROID_KEY must be set',
  ].filter(Boolean);
  if (problems.length > 0) {
    throw new Error(
      `Invalid release configuration: ${problems.join('; ')}. For a development build, set APP_VARIANT=development.`,
    );
  }
}

if (APP_VARIANT !== 'development') assertReleaseSettings();

const config: ExpoConfig = {
  name: 'Pedalane',
  slug: 'pedalane',
  scheme: 'pedalane',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { apiUrl: API_URL },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Spoken directions go on while the screen is locked.
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND_COLOR,
    },
    // expo-task-manager schedules a persisted job for each background fix, and crashes without this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // The project template and expo-file-system declare these.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Pedalane uses your location to show bike points near you and to guide you along your route.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification.png',
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;
