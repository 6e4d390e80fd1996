import type { PathConfigMap } from '@react-navigation/native';

import type { StaffRoutes } from '@/types/staffRoutes';

export const staffScreens = <></>;

export const staffLinkPaths: PathConfigMap<StaffRoutes> = {};
