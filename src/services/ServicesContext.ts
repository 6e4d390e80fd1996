import { type ComponentType, createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import type { CalendarService } from './calendar';
import type { DateTimePickerProps } from './dateTimePicker';
import type { LinkService } from './links';
import type { LocationService } from './location';
import type { NetworkService } from './network';
import type { PaymentBrowser } from './paymentBrowser';
import type { PermissionService } from './permissions';
import type { PhotoService } from './photos';
import type { PushService } from './push';
import type { SalonMapProps } from './salonMap';
import type { ScannerCameraProps } from './scannerCamera';
import type { SessionStore } from './sessionStore';
import type { SharingService } from './sharing';

/** Everything that differs between a phone, the browser preview and a test. An entry point supplies it. */
export interface Services {
  apiUrl: string;
  calendar: CalendarService;
  links: LinkService;
  location: LocationService;
  network: NetworkService;
  paymentBrowser: PaymentBrowser;
  permissions: PermissionService;
  photos: PhotoService;
  push: PushService;
  sessionStore: SessionStore;
  sharing: SharingService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null when the build has no map key. */
  SalonMap: ComponentType<SalonMapProps> | null;
  ScannerCamera: ComponentType<ScannerCameraProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
