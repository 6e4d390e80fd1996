import type { PathConfigMap } from '@react-navigation/native';

import type { TryOnRoutes } from '@/types/tryOnRoutes';

export const tryOnScreens = <></>;

export const tryOnLinkPaths: PathConfigMap<TryOnRoutes> = {};
