import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';

type Props = Pick<ComponentProps<typeof Button>, 'variant' | 'isCompact' | 'isDisabled' | 'style'>;

export function CheckInButton(props: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="scan-outline"
      label={t('visits.checkIn.title')}
      requiresNetwork
      onPress={() => navigation.navigate('CheckIn')}
      {...props}
    />
  );
}
