import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar } from '@/components/layout/ActionBar';
import { Column, Row } from '@/components/layout/Layout';
import { Button } from '@/components/shared/Button';
import { Text } from '@/components/shared/Text';
import type { Slot } from '@/services/api/schema';

import { formatSlot } from '../utils/bookingFormat';

interface Props {
  title: string;
  slot: Slot | undefined;
  submitLabel: string;
  isPending?: boolean;
  onSubmit: (slot: Slot) => void;
}

export function SlotActionBar({ title, slot, submitLabel, isPending, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionBar>
      <Row gap="sm" wraps>
        <Column style={styles.summary}>
          <Text variant="subtitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {slot ? formatSlot(slot) : t('bookings.time.noSelection')}
          </Text>
        </Column>
        <Button
          label={submitLabel}
          isDisabled={!slot}
          isPending={isPending}
          requiresNetwork
          onPress={() => slot && onSubmit(slot)}
          style={styles.button}
        />
      </Row>
    </ActionBar>
  );
}

// The button takes its own line, at full width, when its label leaves the summary too little room.
const styles = StyleSheet.create({
  summary: { flexGrow: 100, flexBasis: '55%' },
  button: { flexGrow: 1 },
});
