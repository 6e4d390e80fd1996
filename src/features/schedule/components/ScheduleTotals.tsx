import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/layout/Layout';
import { Gradient } from '@/components/shared/Gradient';
import { Text } from '@/components/shared/Text';
import type { Schedule } from '@/services/api/schema';
import { radius, spacing } from '@/theme';
import { formatCompactCents } from '@/utils/numberFormat';

interface Props {
  /** Until it has loaded, each total is a dash. */
  schedule: Schedule | undefined;
  isToday: boolean;
}

export function ScheduleTotals({ schedule, isToday }: Props): ReactElement {
  const { t } = useTranslation();
  const totals = [
    { label: t('schedule.totals.bookings'), value: schedule?.bookingCount },
    { label: t('schedule.totals.checkins'), value: schedule?.checkinCount },
    {
      label: isToday ? t('schedule.totals.revenueToday') : t('schedule.totals.revenue'),
      value: schedule && formatCompactCents(schedule.revenueCents),
    },
  ];

  return (
    <Gradient style={styles.card}>
      {totals.map(({ label, value }) => (
        <Column key={label} accessible>
          <Text variant="display" color="onGradient">
            {value ?? '–'}
          </Text>
          <Text variant="caption" color="onGradientVariant">
            {label}
          </Text>
        </Column>
      ))}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radius.xl,
  },
});
