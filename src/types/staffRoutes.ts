import type { NavigatorScreenParams } from '@react-navigation/native';

import type { LocalDate, PortfolioItem, Service } from '@/services/api/schema';

export type StaffTabRoutes = {
  Schedule: undefined;
  Queue: undefined;
  Checkouts: undefined;
  CheckinCode: undefined;
  SalonEditor: undefined;
};

export type StaffRoutes = {
  StaffTabs: NavigatorScreenParams<StaffTabRoutes> | undefined;
  StaffBooking: { bookingId: string };
  BookingRequests: undefined;
  BookingConflicts: undefined;
  GuestBooking: { date?: LocalDate } | undefined;
  Checkout: { visitId?: string } | undefined;
  SalonSettings: undefined;
  SalonHours: undefined;
  SalonClosures: undefined;
  ClosureForm: undefined;
  SalonServices: undefined;
  ServiceForm: { service: Service } | undefined;
  SalonPhotos: undefined;
  SalonPortfolio: undefined;
  PortfolioItemForm: { item: PortfolioItem };
  SalonOffers: undefined;
  OfferForm: { offerId?: string } | undefined;
};
