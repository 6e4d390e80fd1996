import { useNavigation } from '@react-navigation/native';

import type { CustomerTabRoutes } from '@/types/customerRoutes';

/** Returns a function that closes all stack screens and shows the customer tab `screen`. */
export function useTabNavigation(): (screen: keyof CustomerTabRoutes) => void {
  const navigation = useNavigation();
  return (screen) => navigation.navigate('CustomerTabs', { screen }, { pop: true });
}
