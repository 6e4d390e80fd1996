import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocalDate } from '@/services/api/schema';
import { controlHeight, createStylesHook, radius } from '@/theme';
import { formatDate, toLocalDate } from '@/utils/dateFormat';

import { Row } from '../layout/Layout';
import { Sheet } from '../layout/Sheet';
import { IconButton } from '../shared/IconButton';
import { Text } from '../shared/Text';
import { Touchable } from '../shared/Touchable';

const MAX_WEEK_COUNT = 6;

interface Props {
  selectedDate: LocalDate;
  isDateEnabled?: (date: LocalDate) => boolean;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

/** A month grid. Unlike the system date picker, it can disable individual dates. */
export function CalendarSheet({
  selectedDate,
  isDateEnabled = () => true,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(selectedDate)));
  const firstDate = toLocalDate(month);
  const gridDates = eachDayOfInterval({ start: startOfWeek(month), end: endOfMonth(month) }).map(toLocalDate);

  return (
    <Sheet title={t('common.calendar.title')} onClose={onClose}>
      <Row justify="space-between">
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t('common.calendar.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="subtitle">{formatDate(firstDate, 'monthYear')}</Text>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t('common.calendar.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <Row aria-hidden>
        {gridDates.slice(0, 7).map((date) => (
          <Text key={date} variant="label" color="onSurfaceVariant" align="center" style={styles.cell}>
            {formatDate(date, 'weekdayNarrow')}
          </Text>
        ))}
      </Row>
      <Row wraps style={styles.grid}>
        {gridDates.map((date) => (
          <View key={date} style={styles.cell}>
            {date >= firstDate && (
              <Touchable
                role="radio"
                aria-label={formatDate(date, 'full')}
                aria-checked={date === selectedDate}
                disabled={!isDateEnabled(date)}
                onPress={() => onSelect(date)}
                style={[
                  styles.day,
                  date === selectedDate && styles.selectedDay,
                  !isDateEnabled(date) && styles.disabledDay,
                ]}
              >
                <Text variant="bodySmallBold" color={date === selectedDate ? 'onPrimary' : 'onSurface'}>
                  {formatDate(date, 'day')}
                </Text>
              </Touchable>
            )}
          </View>
        ))}
      </Row>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { minHeight: MAX_WEEK_COUNT * controlHeight.touchTarget },
  cell: { width: '14.28%' },
  day: {
    minHeight: controlHeight.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  selectedDay: { backgroundColor: colors.primary },
  disabledDay: { opacity: 0.3 },
}));
