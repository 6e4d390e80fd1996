import type { Services } from '../ServicesContext';
import { nativeCalendar } from './nativeCalendar';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeLinks } from './nativeLinks';
import { nativeLocation } from './nativeLocation';
import { nativeNetwork } from './nativeNetwork';
import { nativePaymentBrowser } from './nativePaymentBrowser';
import { nativePermissions } from './nativePermissions';
import { nativePhotos } from './nativePhotos';
import { nativePush } from './nativePush';
import { getNativeSalonMap } from './NativeSalonMap';
import { NativeScannerCamera } from './NativeScannerCamera';
import { nativeSessionStore } from './nativeSessionStore';
import { nativeSharing } from './nativeSharing';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    calendar: nativeCalendar,
    links: nativeLinks,
    location: nativeLocation,
    network: nativeNetwork,
    paymentBrowser: nativePaymentBrowser,
    permissions: nativePermissions,
    photos: nativePhotos,
    push: nativePush,
    sessionStore: nativeSessionStore,
    sharing: nativeSharing,
    DateTimePicker: NativeDateTimePicker,
    SalonMap: getNativeSalonMap(),
    ScannerCamera: NativeScannerCamera,
  };
}
