import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/layout/Layout';
import { Pill } from '@/components/shared/Pill';
import { Text } from '@/components/shared/Text';
import type { Salon, SalonClosure, WeeklyHours } from '@/services/api/schema';
import { spacing } from '@/theme';
import { formatClockTime, formatDate, getForeignZone, toLocalDate } from '@/utils/dateFormat';

function formatClosure({ startDate, endDate }: SalonClosure): string {
  const startText = formatDate(startDate, 'short');
  return startDate === endDate ? startText : `${startText} – ${formatDate(endDate, 'short')}`;
}

/** The hours of the next seven days, starting with the salon's today, and its closed dates. */
export function SalonHours({ salon }: { salon: Salon }): ReactElement {
  const { t } = useTranslation();
  const days = Array.from({ length: 7 }, (_, index) => addDays(parseISO(salon.today), index));
  const zone = salon.openStatus.changesAt && getForeignZone(salon.openStatus.changesAt);

  function formatHours(day: Date): string {
    const date = toLocalDate(day);
    const hours = salon.hours[format(day, 'EEEE').toLowerCase() as keyof WeeklyHours];
    const isClosed = salon.closures.some(({ startDate, endDate }) => startDate <= date && date <= endDate);
    return hours && !isClosed
      ? `${formatClockTime(hours.open)} – ${formatClockTime(hours.close)}`
      : t('salons.closed');
  }

  return (
    <Column gap="md" style={styles.container}>
      {days.map((day, index) => {
        const variant = index === 0 ? 'bodySmallBold' : 'bodySmall';
        return (
          <Row key={index} justify="space-between" wraps accessible>
            <Text variant={variant} style={styles.weekday}>
              {index === 0 ? t('common.today') : formatDate(toLocalDate(day), 'weekday')}
            </Text>
            <Text variant={variant}>{formatHours(day)}</Text>
          </Row>
        );
      })}
      {zone !== undefined && (
        <Text variant="caption" color="onSurfaceVariant">
          {t('common.slots.zoneNote', { zone })}
        </Text>
      )}
      {salon.closures.length > 0 && (
        <Column gap="sm" align="flex-start" style={styles.closures}>
          <Text variant="label" color="onSurfaceVariant">
            {t('salons.detail.closedDates')}
          </Text>
          {salon.closures.map((closure) => (
            <Pill key={closure.id} tone="warning" icon="calendar-outline" label={formatClosure(closure)} />
          ))}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.lg },
  weekday: { marginRight: spacing.md, textTransform: 'capitalize' },
  closures: { marginTop: spacing.sm },
});
