import type { PathConfigMap } from '@react-navigation/native';

import { CheckoutScreen } from '@/features/checkout/screens/CheckoutScreen';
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
};
