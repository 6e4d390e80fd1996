import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createNativeServices } from '@/services/native/createNativeServices';

import { DevApp } from '../DevApp';
import { FakePushService } from '../fakes/FakePushService';
import { getDevApiUrl } from '../getDevApiUrl';

// The phone reached the bundler at hostUri, so the dev server is on the same host.
const bundlerHostname = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
const nativeServices = createNativeServices(getDevApiUrl(bundlerHostname));
const services = { ...nativeServices, push: new FakePushService(nativeServices.permissions) };

registerRootComponent(() => (
  <SafeAreaProvider>
    <DevApp services={services} />
  </SafeAreaProvider>
));
