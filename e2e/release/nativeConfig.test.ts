import { beforeAll, describe, expect, it } from 'vitest';

import { releaseSettings, runExpoCommand } from './expoCommand';

let infoPlist;
let manifest;

beforeAll(async () => {
  const output = await runExpoCommand(['config', '--type', 'introspect', '--json']);
  const { ios, android } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
});

describe('Info.plist', () => {
  it('holds the map key', () => {
    expect(infoPlist.GMSApiKey).toBe(releaseSettings.GOOGLE_MAPS_IOS_KEY);
  });

  it('lets location and speech run in the background', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['audio', 'location']));
  });

  it('asks only for location while the app is in use', () => {
    const permissionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    // expo-dev-client adds the first, with a build phase that removes it from release builds.
    expect(permissionKeys.toSorted()).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it("explains the location permission in a rider's words", () => {
    expect(infoPlist.NSLocationWhenInUseUsageDescription).toMatch(/guide you along your route/);
  });
});

describe('AndroidManifest', () => {
  it('holds the map key', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: {
        'android:name': 'com.google.android.geo.API_KEY',
        'android:value': releaseSettings.GOOGLE_MAPS_ANDROID_KEY,
      },
    });
  });

  it('declares only the permissions that the app uses', () => {
    const permissionNames = manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

    expect(permissionNames.toSorted()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });
});

it.each([
  ['GOOGLE_MAPS_IOS_KEY', ''],
  ['GOOGLE_MAPS_ANDROID_KEY', ''],
  ['API_URL', 'http://api.example.test'],
])('refuses a release whose %s is "%s"', async (name, value) => {
  await expect(runExpoCommand(['config'], { [name]: value })).rejects.toThrow(`${name} must be`);
});
