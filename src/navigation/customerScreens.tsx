import type { PathConfigMap } from '@react-navigation/native';

import { BookingDetailScreen } from '@/features/bookings/screens/BookingDetailScreen';
import { BookingSuccessScreen } from '@/features/bookings/screens/BookingSuccessScreen';
import { BookScreen } from '@/features/bookings/screens/BookScreen';
import { RescheduleScreen } from '@/features/bookings/screens/RescheduleScreen';
import { BuyGiftCardScreen } from '@/features/gift-cards/screens/BuyGiftCardScreen';
import { GiftCardDetailScreen } from '@/features/gift-cards/screens/GiftCardDetailScreen';
import { GiftCardsScreen } from '@/features/gift-cards/screens/GiftCardsScreen';
import { PaymentScreen } from '@/features/gift-cards/screens/PaymentScreen';
import { SelectGiftCardSalonScreen } from '@/features/gift-cards/screens/SelectGiftCardSalonScreen';
import { SendGiftCardScreen } from '@/features/gift-cards/screens/SendGiftCardScreen';
import { OfferDetailScreen } from '@/features/offers/screens/OfferDetailScreen';
import { OffersScreen } from '@/features/offers/screens/OffersScreen';
import { PointsHistoryScreen } from '@/features/rewards/screens/PointsHistoryScreen';
import { VoucherDetailScreen } from '@/features/rewards/screens/VoucherDetailScreen';
import { VoucherSuccessScreen } from '@/features/rewards/screens/VoucherSuccessScreen';
import { FavouritesScreen } from '@/features/salons/screens/FavouritesScreen';
import { PortfolioViewerScreen } from '@/features/salons/screens/PortfolioViewerScreen';
import { SalonDetailScreen } from '@/features/salons/screens/SalonDetailScreen';
import { SelectTryOnSalonScreen } from '@/features/salons/screens/SelectTryOnSalonScreen';
import { CheckInScreen } from '@/features/visits/screens/CheckInScreen';
import { VisitDetailScreen } from '@/features/visits/screens/VisitDetailScreen';
import type { CustomerRoutes } from '@/types/customerRoutes';

import { CustomerTabs } from './CustomerTabs';
import { Stack } from './Stack';

export const customerScreens = (
  <Stack.Group>
    <Stack.Screen name="CustomerTabs" component={CustomerTabs} />
    <Stack.Screen name="SalonDetail" component={SalonDetailScreen} />
    <Stack.Screen
      name="PortfolioViewer"
      component={PortfolioViewerScreen}
      // A drag pans the zoomed photo, so the back gesture starts only at the screen's edge.
      options={{ fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="Favourites" component={FavouritesScreen} />
    <Stack.Screen name="SelectTryOnSalon" component={SelectTryOnSalonScreen} />
    <Stack.Screen name="Book" component={BookScreen} />
    <Stack.Screen name="BookingSuccess" component={BookingSuccessScreen} />
    <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
    <Stack.Screen name="Reschedule" component={RescheduleScreen} />
    <Stack.Screen name="CheckIn" component={CheckInScreen} />
    <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
    <Stack.Screen name="PointsHistory" component={PointsHistoryScreen} />
    <Stack.Screen name="VoucherSuccess" component={VoucherSuccessScreen} />
    <Stack.Screen name="VoucherDetail" component={VoucherDetailScreen} />
    <Stack.Screen name="Offers" component={OffersScreen} />
    <Stack.Screen name="OfferDetail" component={OfferDetailScreen} />
    <Stack.Screen name="GiftCards" component={GiftCardsScreen} />
    <Stack.Screen name="GiftCardDetail" component={GiftCardDetailScreen} />
    <Stack.Screen name="SendGiftCard" component={SendGiftCardScreen} />
    <Stack.Screen name="SelectGiftCardSalon" component={SelectGiftCardSalonScreen} />
    <Stack.Screen name="BuyGiftCard" component={BuyGiftCardScreen} />
    <Stack.Screen name="Payment" component={PaymentScreen} />
  </Stack.Group>
);

export const customerLinkPaths: PathConfigMap<CustomerRoutes> = {
  CustomerTabs: {
    screens: { Discover: 'discover', TryOnStart: 'try-on', Bookings: 'bookings', Rewards: 'rewards' },
  },
  SalonDetail: 'salons/:salonId',
  Book: 'salons/:salonId/book',
  Favourites: 'favourites',
  BookingDetail: 'bookings/:bookingId',
  CheckIn: 'check-in/:code?',
  VisitDetail: 'visits/:visitId',
  PointsHistory: 'points',
  VoucherDetail: 'vouchers/:voucherId',
  Offers: 'offers',
  OfferDetail: 'offers/:offerId',
  GiftCards: 'gift-cards',
  GiftCardDetail: 'gift-cards/:giftCardId',
  Payment: 'payments/:paymentId',
};
