import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions } from 'react-native';

import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import type { DayAvailability, LocalDate } from '@/services/api/schema';
import { createStylesHook, radius, spacing } from '@/theme';
import { formatDate } from '@/utils/dateFormat';

const DAY_WIDTH = 62;
const LOW_SLOT_COUNT = 3;

interface Props {
  days: DayAvailability[];
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function DateStrip({ days, selectedDate, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<FlatList<DayAvailability>>(null);
  const dayWidth = DAY_WIDTH * Math.min(Math.max(useWindowDimensions().fontScale, 1), 2);
  const itemLength = dayWidth + spacing.sm;
  const firstVisibleIndex = Math.max(days.findIndex(({ date }) => date === selectedDate) - 1, 0);
  const scrollOffset = firstVisibleIndex * itemLength;
  useEffect(() => listRef.current?.scrollToOffset({ offset: scrollOffset }), [scrollOffset]);

  function formatAvailability({ isOpen, slotCount }: DayAvailability): string {
    if (!isOpen) return t('bookings.day.closed');
    if (slotCount === 0) return t('bookings.day.full');
    return t(slotCount <= LOW_SLOT_COUNT ? 'bookings.day.few' : 'bookings.day.free', { slotCount });
  }

  function renderDay(day: DayAvailability): ReactElement {
    const isSelected = day.date === selectedDate;
    const isDisabled = day.slotCount === 0;
    const unselectedColor = isDisabled ? 'onSurfaceVariant' : 'onSurface';
    const color = isSelected ? 'onPrimary' : unselectedColor;
    return (
      <Touchable
        role="radio"
        aria-label={`${formatDate(day.date, 'full')}, ${formatAvailability(day)}`}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(day.date)}
        style={[
          styles.day,
          { minWidth: dayWidth },
          isDisabled && styles.disabledDay,
          isSelected && styles.selectedDay,
        ]}
      >
        <Text variant="caption" color={color}>
          {formatDate(day.date, 'weekdayShort')}
        </Text>
        <Text variant="title" color={color}>
          {formatDate(day.date, 'day')}
        </Text>
        <Text variant="caption" color={color} style={styles.availability}>
          {formatAvailability(day)}
        </Text>
      </Touchable>
    );
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      data={days}
      keyExtractor={(day) => day.date}
      renderItem={({ item }) => renderDay(item)}
      getItemLayout={(_days, index) => ({ index, length: itemLength, offset: itemLength * index })}
      initialScrollIndex={firstVisibleIndex}
      windowSize={5}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
  day: {
    alignItems: 'center',
    marginRight: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  disabledDay: { borderColor: colors.surfaceVariant, backgroundColor: colors.surfaceVariant },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
  availability: { fontSize: 11 },
}));
