import type { ReactElement } from 'react';

import { SalonPicker } from '@/features/salons/components/SalonPicker';
import type { ScreenProps } from '@/types/routes';

export function SelectGiftCardSalonScreen({ navigation }: ScreenProps<'SelectGiftCardSalon'>): ReactElement {
  return (
    <SalonPicker
      filters={['sellsGiftCards']}
      onSelect={(salonId) => navigation.navigate('BuyGiftCard', { salonId })}
    />
  );
}
