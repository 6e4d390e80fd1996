import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SkeletonBlocks } from '@/components/feedback/Skeleton';
import { IconBadge } from '@/components/shared/IconBadge';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { BookingCard } from '@/features/bookings/components/BookingCard';
import { useBookings } from '@/features/bookings/hooks/useBookings';
import { useTabNavigation } from '@/hooks/useTabNavigation';

/** The next booking, or an invitation to make one. The Bookings tab reports a failure to load. */
export function NextBooking(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useTabNavigation();
  const { data: bookings, isLoading } = useBookings('upcoming');
  if (!bookings) return isLoading ? <SkeletonBlocks heights={[80]} /> : null;

  const [booking] = bookings;
  if (booking) {
    return (
      <BookingCard
        booking={booking}
        onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      />
    );
  }
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon="calendar-outline" size={48} />}
        title={t('home.noBooking.title')}
        subtitle={t('home.noBooking.message')}
        onPress={() => openTab('Discover')}
      />
    </ListCard>
  );
}
