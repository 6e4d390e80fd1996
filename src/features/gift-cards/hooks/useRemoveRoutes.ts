import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Routes } from '@/types/routes';

/** Removes the screens with `routeNames` from the stack, so that going back skips them. */
export function useRemoveRoutes(routeNames: readonly (keyof Routes)[]): void {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => !routeNames.includes(name));
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [navigation, routeNames]);
}
