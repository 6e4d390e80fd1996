import type { PathConfigMap } from '@react-navigation/native';

import type { AccountRoutes } from '@/types/accountRoutes';

export const accountScreens = <></>;

export const accountLinkPaths: PathConfigMap<AccountRoutes> = {};
