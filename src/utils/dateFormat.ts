import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { vi } from 'date-fns/locale/vi';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

import { getLanguage } from '@/i18n';
import type common from '@/i18n/locales/en/common.json';
import type { LocalDate, LocalTime } from '@/services/api/schema';

type DateStyle = keyof typeof common.datePatterns;

const localesByLanguage = { en: enUS, es, vi };

/** Formats a calendar date ("2027-01-16") as it is, or an instant in the phone's time zone. */
export function formatDate(isoValue: string, style: DateStyle): string {
  return format(parseISO(isoValue), t(`common.datePatterns.${style}`), {
    locale: localesByLanguage[getLanguage()],
  });
}

/** Gives "2:30 PM" for `instant`, in the phone's time zone. */
export function formatDeviceTime(instant: string | number): string {
  return format(instant, 'h:mm a');
}

/** Returns the calendar date of `date` in the phone's time zone. */
export function toLocalDate(date: Date): LocalDate {
  return format(date, 'yyyy-MM-dd');
}

/** "14:30" gives "2:30" and "PM". */
export function splitClockTime(clockTime: string): { digits: string; period: string } {
  const hour = Number(clockTime.slice(0, 2)) % 24;
  return { digits: `${hour % 12 || 12}${clockTime.slice(2)}`, period: hour < 12 ? 'AM' : 'PM' };
}

/** "14:30" gives "2:30 PM". */
export function formatClockTime(clockTime: string): string {
  const { digits, period } = splitClockTime(clockTime);
  return `${digits} ${period}`;
}

/** Returns the salon's zone abbreviation when its UTC offset differs from the phone's at that instant. */
export function getForeignZone({ date, time, zone, utcOffsetMin }: LocalTime): string | undefined {
  const instant = new Date(Date.parse(`${date}T${time}:00Z`) - utcOffsetMin * 60_000);
  return instant.getTimezoneOffset() + utcOffsetMin === 0 ? undefined : zone;
}

/** Gives "2:00 PM", or "2:00 PM PDT" when the salon's zone differs from the phone's. */
export function formatLocalTime(localTime: LocalTime): string {
  return [formatClockTime(localTime.time), getForeignZone(localTime)].filter(Boolean).join(' ');
}

/** Gives "10:30–11:30 AM" or "11:30 AM–12:30 PM", with the zone as in formatLocalTime. */
export function formatTimeRange(start: LocalTime, end: LocalTime): string {
  const { digits, period } = splitClockTime(start.time);
  const startText = period === splitClockTime(end.time).period ? digits : formatClockTime(start.time);
  return `${startText}–${formatLocalTime(end)}`;
}
