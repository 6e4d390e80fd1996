import type { PathConfigMap } from '@react-navigation/native';

import { CheckoutScreen } from '@/features/checkout/screens/CheckoutScreen';
import { ClosureFormScreen } from '@/features/salon-editor/screens/ClosureFormScreen';
import { OfferFormScreen } from '@/features/salon-editor/screens/OfferFormScreen';
import { PortfolioItemFormScreen } from '@/features/salon-editor/screens/PortfolioItemFormScreen';
import { SalonClosuresScreen } from '@/features/salon-editor/screens/SalonClosuresScreen';
import { SalonHoursScreen } from '@/features/salon-editor/screens/SalonHoursScreen';
import { SalonOffersScreen } from '@/features/salon-editor/screens/SalonOffersScreen';
import { SalonPhotosScreen } from '@/features/salon-editor/screens/SalonPhotosScreen';
import { SalonPortfolioScreen } from '@/features/salon-editor/screens/SalonPortfolioScreen';
import { SalonServicesScreen } from '@/features/salon-editor/screens/SalonServicesScreen';
import { SalonSettingsScreen } from '@/features/salon-editor/screens/SalonSettingsScreen';
import { ServiceFormScreen } from '@/features/salon-editor/screens/ServiceFormScreen';
import { BookingConflictsScreen } from '@/features/schedule/screens/BookingConflictsScreen';
import { BookingRequestsScreen } from '@/features/schedule/screens/BookingRequestsScreen';
import { GuestBookingScreen } from '@/features/schedule/screens/GuestBookingScreen';
import { StaffBookingScreen } from '@/features/schedule/screens/StaffBookingScreen';
import type { StaffRoutes } from '@/types/staffRoutes';

import { Stack } from './Stack';
import { StaffTabs } from './StaffTabs';

export const staffScreens = (
  <Stack.Group>
    <Stack.Screen name="StaffTabs" component={StaffTabs} />
    <Stack.Screen
      name="StaffBooking"
      component={StaffBookingScreen}
      getId={({ params }) => params.bookingId}
    />
    <Stack.Screen name="BookingRequests" component={BookingRequestsScreen} />
    <Stack.Screen name="BookingConflicts" component={BookingConflictsScreen} />
    <Stack.Screen name="GuestBooking" component={GuestBookingScreen} />
    <Stack.Screen
      name="Checkout"
      component={CheckoutScreen}
      getId={({ params }) => params?.visitId ?? 'standalone'}
    />
    <Stack.Screen name="SalonSettings" component={SalonSettingsScreen} />
    <Stack.Screen name="SalonHours" component={SalonHoursScreen} />
    <Stack.Screen name="SalonClosures" component={SalonClosuresScreen} />
    <Stack.Screen name="ClosureForm" component={ClosureFormScreen} />
    <Stack.Screen name="SalonServices" component={SalonServicesScreen} />
    <Stack.Screen name="ServiceForm" component={ServiceFormScreen} />
    <Stack.Screen name="SalonPhotos" component={SalonPhotosScreen} />
    <Stack.Screen name="SalonPortfolio" component={SalonPortfolioScreen} />
    <Stack.Screen name="PortfolioItemForm" component={PortfolioItemFormScreen} />
    <Stack.Screen name="SalonOffers" component={SalonOffersScreen} />
    <Stack.Screen name="OfferForm" component={OfferFormScreen} />
  </Stack.Group>
);

export const staffLinkPaths: PathConfigMap<StaffRoutes> = {
  StaffTabs: {
    screens: {
      Queue: 'staff/queue',
      Checkouts: 'staff/checkouts',
      CheckinCode: 'staff/checkin-code',
      SalonEditor: 'staff/salon',
    },
  },
  StaffBooking: 'staff/bookings/:bookingId',
  BookingRequests: 'staff/booking-requests',
  BookingConflicts: 'staff/booking-conflicts',
  GuestBooking: 'staff/guest-booking',
  Checkout: 'staff/checkout/:visitId?',
  SalonSettings: 'staff/settings',
  SalonHours: 'staff/hours',
  SalonClosures: 'staff/closures',
  SalonServices: 'staff/services',
  SalonPhotos: 'staff/photos',
  SalonPortfolio: 'staff/portfolio',
  SalonOffers: 'staff/offers',
};
