import type { NavigatorScreenParams } from '@react-navigation/native';

export type CustomerTabRoutes = {
  Home: undefined;
  Discover: undefined;
  TryOnStart: undefined;
  Bookings: undefined;
  Rewards: undefined;
};

export type CustomerRoutes = {
  CustomerTabs: NavigatorScreenParams<CustomerTabRoutes> | undefined;
  SelectTryOnSalon: { tryOnId: string };
  Offers: undefined;
  GiftCards: undefined;
  Favourites: undefined;
};
