import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Slot } from '@/services/api/schema';
import { controlHeight, createStylesHook, radius, spacing } from '@/theme';
import { formatLocalTime, getForeignZone, splitClockTime } from '@/utils/dateFormat';
import { playSelectionHaptic } from '@/utils/feedback';

import { Column, Row } from '../layout/Layout';
import { Text } from '../shared/Text';
import { Touchable } from '../shared/Touchable';

const dayParts = [
  { name: 'morning', startTime: '00:00', endTime: '12:00' },
  { name: 'afternoon', startTime: '12:00', endTime: '17:00' },
  { name: 'evening', startTime: '17:00', endTime: '24:00' },
] as const;

interface Props {
  slots: Slot[];
  selectedStartAt: string | undefined;
  onSelect: (slot: Slot) => void;
}

/** The free slots of one date, grouped by part of the day. */
export function SlotGrid({ slots, selectedStartAt, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const zone = slots[0] && getForeignZone(slots[0].localStart);
  const groups = dayParts
    .map(({ name, startTime, endTime }) => ({
      name,
      slots: slots.filter(({ localStart }) => localStart.time >= startTime && localStart.time < endTime),
    }))
    .filter((group) => group.slots.length > 0);

  function handleSelect(slot: Slot): void {
    playSelectionHaptic();
    onSelect(slot);
  }

  return (
    <Column gap="lg">
      {zone !== undefined && (
        <Text variant="caption" color="onSurfaceVariant">
          {t('common.slots.zoneNote', { zone })}
        </Text>
      )}
      {groups.map((group) => (
        <Column key={group.name} gap="sm">
          <Text variant="label" color="onSurfaceVariant">
            {t(`common.slots.${group.name}`)}
          </Text>
          <Row wraps style={styles.grid}>
            {group.slots.map((slot) => {
              const isSelected = slot.startAt === selectedStartAt;
              return (
                <View key={slot.startAt} style={styles.cell}>
                  <Touchable
                    role="radio"
                    aria-label={formatLocalTime(slot.localStart)}
                    aria-checked={isSelected}
                    onPress={() => handleSelect(slot)}
                    style={[styles.slot, isSelected && styles.selectedSlot]}
                  >
                    <Text variant="bodySmallBold" color={isSelected ? 'onPrimary' : 'onSurface'}>
                      {splitClockTime(slot.localStart.time).digits}
                    </Text>
                  </Touchable>
                </View>
              );
            })}
          </Row>
        </Column>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { margin: -spacing.xs },
  cell: { minWidth: '24.99%', padding: spacing.xs },
  slot: {
    minHeight: controlHeight.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedSlot: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
