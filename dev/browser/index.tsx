import { registerRootComponent } from 'expo';
import { Appearance } from 'react-native';

import { App } from '@/App';
import { nativeNetwork } from '@/services/native/nativeNetwork';

import { DevApp } from '../DevApp';
import { createFakeServices, type FakeDeviceSettings } from '../fakes/createFakeServices';
import { getDevApiUrl } from '../getDevApiUrl';
import { browserPaymentBrowser } from './browserPaymentBrowser';
import { browserPhotos } from './browserPhotos';
import { browserSessionStore } from './browserSessionStore';
import { SimulatedSafeArea } from './SimulatedSafeArea';
import './preview.css';

declare global {
  interface Window {
    /** Set by a test before the page loads. */
    tenfoldTestSettings?: FakeDeviceSettings;
    /** Lets a test or the developer console drive the fakes. */
    tenfoldServices: typeof services;
  }
}

// react-native-web lacks setColorScheme, and the preview has no native controls that need it.
Object.assign(Appearance, { setColorScheme: () => undefined });

const services = {
  ...createFakeServices(window.tenfoldTestSettings ?? { apiUrl: getDevApiUrl(window.location.hostname) }),
  network: nativeNetwork,
  paymentBrowser: browserPaymentBrowser,
  photos: browserPhotos,
  sessionStore: browserSessionStore,
};
window.tenfoldServices = services;

// Tests and screenshots see the app without the test login buttons.
const Root = window.tenfoldTestSettings ? App : DevApp;

registerRootComponent(() => (
  <SimulatedSafeArea>
    <Root services={services} />
  </SimulatedSafeArea>
));
