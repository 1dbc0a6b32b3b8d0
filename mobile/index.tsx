import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { z } from 'zod';

import { createDeviceConnectivity } from '@/lib/device/adapters/connectivity';
import { GoogleMapView } from '@/lib/device/adapters/google-map/GoogleMapView';
import { deviceHaptics } from '@/lib/device/adapters/haptics';
import { deviceKeepAwake } from '@/lib/device/adapters/keepAwake';
import { deviceLocation } from '@/lib/device/adapters/location';
import { deviceSpeech, useSpeechEngineRecovery } from '@/lib/device/adapters/speech';
import { deviceTokenStore } from '@/lib/device/adapters/tokenStore';
import type { Services } from '@/lib/device/services';

import { App } from './App';

const deviceServices: Services = {
  apiUrl: z
    .url('API_URL must be set when the app is built or Metro starts')
    .parse(Constants.expoConfig?.extra?.apiUrl),
  platformStyle: Platform.OS === 'ios' ? 'ios' : 'android',
  MapView: GoogleMapView,
  location: deviceLocation,
  haptics: deviceHaptics,
  speech: deviceSpeech,
  keepAwake: deviceKeepAwake,
  tokenStore: deviceTokenStore,
  connectivity: createDeviceConnectivity(),
};

function DeviceApp(): ReactNode {
  useSpeechEngineRecovery();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={deviceServices} />
    </SafeAreaProvider>
  );
}

void SplashScreen.preventAutoHideAsync();
registerRootComponent(DeviceApp);
