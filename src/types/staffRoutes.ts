import type { NavigatorScreenParams } from '@react-navigation/native';

export type StaffTabRoutes = {
  Schedule: undefined;
  Queue: undefined;
  Checkouts: undefined;
  CheckinCode: undefined;
  SalonEditor: undefined;
};

export type StaffRoutes = {
  StaffTabs: NavigatorScreenParams<StaffTabRoutes> | undefined;
};
