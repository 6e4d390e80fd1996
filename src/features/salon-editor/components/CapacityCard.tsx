import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Layout';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { Text } from '@/components/shared/Text';

const MAX_SLOT_CAPACITY = 50;

interface Props {
  slotCapacity: number;
  onChange: (slotCapacity: number) => void;
}

export function CapacityCard({ slotCapacity, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="sm" padding="xl">
      <Text variant="label" color="onSurfaceVariant" align="center">
        {t('salonEditor.settings.capacity')}
      </Text>
      <Row gap="lg" justify="center">
        <IconButton
          variant="tonal"
          icon="remove"
          label={t('salonEditor.settings.decrease')}
          isDisabled={slotCapacity <= 1}
          onPress={() => onChange(slotCapacity - 1)}
        />
        <Text variant="balance" align="center" aria-live="polite" style={styles.value}>
          {slotCapacity}
        </Text>
        <IconButton
          variant="tonal"
          icon="add"
          label={t('salonEditor.settings.increase')}
          isDisabled={slotCapacity >= MAX_SLOT_CAPACITY}
          onPress={() => onChange(slotCapacity + 1)}
        />
      </Row>
      <Text variant="bodySmall" color="onSurfaceVariant" align="center">
        {t('salonEditor.settings.capacityHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 72 },
});
