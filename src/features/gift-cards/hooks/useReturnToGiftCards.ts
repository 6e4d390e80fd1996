import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes all stack screens and opens the gift card list. */
export function useReturnToGiftCards(): () => void {
  const navigation = useNavigation();
  return () => {
    navigation.navigate('CustomerTabs', undefined, { pop: true });
    navigation.navigate('GiftCards');
  };
}
