import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

import type { Booking, LocalTime, Slot } from '@/services/api/schema';
import { formatDate, formatTimeRange } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/joinDetails';

/** Returns the calendar days from the current date in the salon's time zone to `localTime`. */
export function countDaysUntil({ date, utcOffsetMin }: LocalTime): number {
  const salonToday = new Date(Date.now() + utcOffsetMin * 60_000).toISOString().slice(0, 10);
  return differenceInCalendarDays(parseISO(date), parseISO(salonToday));
}

/** Gives "Sat, Jan 16 · 10:30–11:30 AM". */
export function formatSlot(
  { localStart, localEnd }: Slot,
  dateStyle: 'short' | 'monthDayLong' = 'short',
): string {
  return joinDetails(formatDate(localStart.date, dateStyle), formatTimeRange(localStart, localEnd));
}

export function formatBookingHeadline({ status, localStart }: Booking): string {
  if (status !== 'confirmed') return t(`bookings.headline.${status}`);
  const dayCount = countDaysUntil(localStart);
  if (dayCount < 0) return t('bookings.headline.past');
  if (dayCount === 0) return t('bookings.headline.today');
  if (dayCount === 1) return t('bookings.headline.tomorrow');
  return t('bookings.headline.onDate', {
    date: formatDate(localStart.date, dayCount < 7 ? 'weekday' : 'monthDay'),
  });
}
