import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/layout/Layout';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { SalonSearchResult } from '@/services/api/schema';
import { controlHeight, createStylesHook, radius, spacing } from '@/theme';
import { formatClockTime, formatLocalTime, getForeignZone } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/joinDetails';

import { formatRelativeDate } from '../utils/salonFormat';

/** The salon's next free times. Cached times may have passed, so they are hidden while offline. */
export function NextSlots({ salon }: { salon: SalonSearchResult }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { nextSlots, cheapestService: service } = salon;
  const firstStart = nextSlots[0]?.localStart;
  if (!isOnline || !service || !firstStart) return null;

  const date = formatRelativeDate(firstStart.date, salon.today);
  return (
    <Row wraps style={styles.row}>
      <Text variant="caption" color="onSurfaceVariant">
        {joinDetails(date, getForeignZone(firstStart))}
      </Text>
      {nextSlots.map((slot) => (
        <Touchable
          key={slot.startAt}
          aria-label={t('salons.bookSlot', {
            service: service.name,
            date,
            time: formatLocalTime(slot.localStart),
          })}
          hitSlop={spacing.xs}
          onPress={() => navigation.navigate('Book', { salonId: salon.id, serviceId: service.id, slot })}
          style={styles.slot}
        >
          <Text variant="captionBold" color="primary">
            {formatClockTime(slot.localStart.time)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { gap: 6, paddingHorizontal: spacing.lg, paddingBottom: 14 },
  slot: {
    minHeight: controlHeight.chip,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.primaryContainer,
  },
}));
