import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { createNativeServices } from '@/services/native/createNativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error('EXPO_PUBLIC_API_URL must be an https:// origin at build time');
}
const services = createNativeServices(apiUrl.replace(/\/$/, ''));

registerRootComponent(() => (
  <SafeAreaProvider>
    <App services={services} />
  </SafeAreaProvider>
));
