import type { ReactElement } from 'react';

import type { ScreenProps } from '@/types/routes';

import { SalonPicker } from '../components/SalonPicker';

export function SelectTryOnSalonScreen({ navigation, route }: ScreenProps<'SelectTryOnSalon'>): ReactElement {
  const { tryOnId } = route.params;
  return <SalonPicker onSelect={(salonId) => navigation.navigate('Book', { salonId, tryOnId })} />;
}
