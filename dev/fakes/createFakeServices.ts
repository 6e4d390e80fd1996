import type { Position } from '@/services/location';
import type { Services } from '@/services/ServicesContext';

import { FakeCalendarService } from './FakeCalendarService';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeLinkService } from './FakeLinkService';
import { FakePaymentBrowser } from './FakePaymentBrowser';
import { FakePermissionService, type PermissionStatuses } from './FakePermissionService';
import { FakePhotoService } from './FakePhotoService';
import { FakePushService } from './FakePushService';
import { FakeSalonMap } from './FakeSalonMap';
import { FakeScannerCamera } from './FakeScannerCamera';
import { FakeSharingService } from './FakeSharingService';

const downtownAustin: Position = { lat: 30.2625, lng: -97.736 };

export interface FakeDeviceSettings {
  apiUrl: string;
  /** The tenfold:// link that launched the app. */
  launchLink?: string;
  /** The initial statuses. The default is undetermined. */
  permissions?: PermissionStatuses;
  /** The user's response to each system prompt. The default is granted. */
  promptResults?: PermissionStatuses;
  position?: Position;
  pushToken?: string;
  hasMap?: boolean;
}

export interface FakeServices extends Omit<Services, 'network' | 'sessionStore'> {
  calendar: FakeCalendarService;
  links: FakeLinkService;
  paymentBrowser: FakePaymentBrowser;
  permissions: FakePermissionService;
  photos: FakePhotoService;
  push: FakePushService;
  sharing: FakeSharingService;
}

export function createFakeServices(settings: FakeDeviceSettings): FakeServices {
  const permissions = new FakePermissionService(settings.permissions, settings.promptResults);
  return {
    apiUrl: settings.apiUrl,
    calendar: new FakeCalendarService(),
    links: new FakeLinkService(settings.launchLink),
    location: { getPosition: () => Promise.resolve(settings.position ?? downtownAustin) },
    paymentBrowser: new FakePaymentBrowser(),
    permissions,
    photos: new FakePhotoService(),
    push: new FakePushService(permissions, settings.pushToken),
    sharing: new FakeSharingService(),
    DateTimePicker: FakeDateTimePicker,
    SalonMap: settings.hasMap === false ? null : FakeSalonMap,
    ScannerCamera: FakeScannerCamera,
  };
}
