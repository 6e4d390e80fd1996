import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/layout/Layout';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { Button } from '@/components/shared/Button';
import { ListCard } from '@/components/shared/ListCard';
import { RemoteImage } from '@/components/shared/RemoteImage';
import { Text } from '@/components/shared/Text';
import { useBookings } from '@/features/bookings/hooks/useBookings';
import { listRepeatableBookings } from '@/features/bookings/utils/listRepeatableBookings';
import { radius, spacing } from '@/theme';
import { formatDate } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/joinDetails';

const MAX_ROW_COUNT = 3;

export function BookAgainSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bookings = listRepeatableBookings(useBookings('past').data ?? []).slice(0, MAX_ROW_COUNT);
  if (bookings.length === 0) return null;

  function openPastBookings(): void {
    navigation.navigate('CustomerTabs', { screen: 'Bookings', params: { period: 'past' } });
  }

  return (
    <Column gap="md">
      <SectionHeader
        title={t('bookings.bookAgain')}
        action={{ label: t('common.seeAll'), onPress: openPastBookings }}
      />
      <ListCard>
        {bookings.map(({ id, salon, serviceId, serviceName, localStart }) => (
          <Row key={id} gap="md" justify="flex-end" wraps style={styles.row}>
            <RemoteImage url={salon.photo?.thumbnailUrl} style={styles.thumbnail} />
            <Column accessible style={styles.description}>
              <Text variant="bodySmallBold">{serviceName}</Text>
              <Text variant="caption" color="onSurfaceVariant">
                {joinDetails(salon.name, formatDate(localStart.date, 'monthDay'))}
              </Text>
            </Column>
            <Button
              variant="tonal"
              isCompact
              label={t('salons.book')}
              accessibilityLabel={t('home.bookServiceAgain', { service: serviceName })}
              requiresNetwork
              onPress={() => navigation.navigate('Book', { salonId: salon.id, serviceId })}
            />
          </Row>
        ))}
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  thumbnail: { width: 56, height: 56, borderRadius: radius.md },
  description: { flexGrow: 1, flexBasis: '42%' },
});
