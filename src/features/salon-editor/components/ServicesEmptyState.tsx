import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/shared/Button';

export function ServicesEmptyState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="list"
      title={t('salonEditor.services.empty.title')}
      message={t('salonEditor.services.empty.message')}
    >
      <Button
        label={t('salonEditor.services.add')}
        requiresNetwork
        onPress={() => navigation.navigate('ServiceForm')}
      />
    </EmptyState>
  );
}
