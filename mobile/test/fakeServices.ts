import { Platform } from 'react-native';

import type { Services, TokenStore } from '@/lib/device/services';

import { createFakeConnectivity, type FakeConnectivity } from './fakeConnectivity';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { FakeMapView } from './FakeMapView';

export interface FakeServices extends Services {
  location: FakeLocation;
  connectivity: FakeConnectivity;
}

export function createFakeServices(): FakeServices {
  return {
    apiUrl: 'http://127.0.0.1',
    platformStyle: Platform.OS === 'android' ? 'android' : 'ios',
    MapView: FakeMapView,
    location: createFakeLocation(jest.fn()),
    haptics: { playWarning: jest.fn(), playSuccess: jest.fn() },
    speech: { speakText: jest.fn(), stopSpeaking: jest.fn() },
    keepAwake: { acquireWakeLock: jest.fn(() => jest.fn()) },
    tokenStore: createMemoryTokenStore(),
    connectivity: createFakeConnectivity(),
  };
}

function createMemoryTokenStore(): TokenStore {
  const tokens = new Map<string, string>();
  return {
    readToken: (key) => Promise.resolve(tokens.get(key) ?? null),
    writeToken: (key, token) => Promise.resolve(void tokens.set(key, token)),
  };
}
