import path from 'node:path';

import { execa } from 'execa';

export const releaseSettings = {
  APP_VARIANT: '',
  API_URL: 'https://api.example.test',
  GOOGLE_MAPS_IOS_KEY: 'ios-map-key',
  GOOGLE_MAPS_ANDROID_KEY: 'android-map-key',
};

/** Runs Expo's command line on the production app, offline, and returns its output. */
export async function runExpoCommand(
  commandArguments: string[],
  settings: Partial<typeof releaseSettings> = {},
): Promise<string> {
  const { stdout } = await execa('expo', commandArguments, {
    cwd: path.join(import.meta.dirname, '../../mobile'),
    preferLocal: true,
    env: {
      ...releaseSettings,
      ...settings,
      NODE_ENV: 'production',
      EXPO_NO_DOTENV: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
  return stdout;
}
