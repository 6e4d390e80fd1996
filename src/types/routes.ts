import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes } from './accountRoutes';
import type { CustomerRoutes } from './customerRoutes';
import type { StaffRoutes } from './staffRoutes';
import type { TryOnRoutes } from './tryOnRoutes';

type AuthRoutes = {
  SignIn: undefined;
  VerifyCode: { email: string };
  CompleteProfile: undefined;
};

export type Routes = AuthRoutes & AccountRoutes & CustomerRoutes & StaffRoutes & TryOnRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

// React Navigation reads this declaration to type useNavigation.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
