import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

import type { LocalDate, OpenStatus, Service } from '@/services/api/schema';
import { formatDate, formatLocalTime } from '@/utils/dateFormat';
import { formatInteger } from '@/utils/numberFormat';

function countDaysAhead(date: LocalDate, today: LocalDate): number {
  return differenceInCalendarDays(parseISO(date), parseISO(today));
}

/** Gives "Austin, TX", which is also a valid search text. */
export function formatCity({ city, state }: { city: string; state: string }): string {
  return `${city}, ${state}`;
}

export function formatAddress({ address, city }: { address: string; city: string }): string {
  return `${address}, ${city}`;
}

export function formatServiceDetails({ durationMin, points }: Service): string {
  return t('salons.serviceDetails', { durationMin, points: formatInteger(points) });
}

/** Gives "Today", "Tomorrow" or "Mon, Jan 18". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysAhead(date, today);
  if (dayCount === 0) return t('common.today');
  return dayCount === 1 ? t('common.tomorrow') : formatDate(date, 'short');
}

/** Gives the text that follows "Open" or "Closed", such as "until 7 PM" or "until Mon 9 AM". */
export function formatStatusChange({ isOpen, changesAt }: OpenStatus, today: LocalDate): string {
  if (!changesAt) return '';
  const time = formatLocalTime(changesAt).replace(':00', '');
  const dayCount = countDaysAhead(changesAt.date, today);
  if (isOpen || dayCount === 0) return t('salons.untilTime', { time });
  if (dayCount >= 7) return t('salons.untilDate', { date: formatDate(changesAt.date, 'monthDay') });
  return t('salons.untilDate', { date: `${formatDate(changesAt.date, 'weekdayShort')} ${time}` });
}
