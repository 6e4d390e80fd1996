import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Slot } from '@/services/api/schema';

export type CustomerTabRoutes = {
  Home: undefined;
  Discover: undefined;
  TryOnStart: undefined;
  Bookings: { period: 'upcoming' | 'past' } | undefined;
  Rewards: undefined;
};

export type CustomerRoutes = {
  CustomerTabs: NavigatorScreenParams<CustomerTabRoutes> | undefined;
  SalonDetail: { salonId: string };
  PortfolioViewer: { salonId: string; initialIndex: number };
  Favourites: undefined;
  SelectTryOnSalon: { tryOnId: string };
  /** Each optional parameter is a selection that the flow starts with. */
  Book: { salonId: string; serviceId?: string; slot?: Slot; offerClaimId?: string; tryOnId?: string };
  BookingSuccess: { bookingId: string };
  BookingDetail: { bookingId: string };
  Reschedule: { bookingId: string };
  CheckIn: { code?: string } | undefined;
  VisitDetail: { visitId: string };
  PointsHistory: undefined;
  VoucherSuccess: { voucherId: string };
  VoucherDetail: { voucherId: string };
  Offers: undefined;
  OfferDetail: { offerId: string };
  GiftCards: undefined;
  GiftCardDetail: { giftCardId: string };
  SendGiftCard: { giftCardId: string };
  SelectGiftCardSalon: undefined;
  BuyGiftCard: { salonId: string };
  Payment: { paymentId: string };
};
