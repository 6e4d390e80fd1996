import type { FormikErrors } from 'formik';
import { t } from 'i18next';

import type { OpeningHours, WeeklyHours } from '@/services/api/schema';

import { type Weekday, weekdays } from './weekdays';

/** A closed day keeps its times, so that reopening it restores them. */
export interface DayHours extends OpeningHours {
  isOpen: boolean;
}

export type HoursValues = Record<Weekday, DayHours>;

const defaultHours: OpeningHours = { open: '09:00', close: '19:00' };

function mapWeekdays(getDayHours: (weekday: Weekday) => DayHours): HoursValues {
  return Object.fromEntries(weekdays.map((weekday) => [weekday, getDayHours(weekday)])) as HoursValues;
}

export function toHoursValues(hours: WeeklyHours): HoursValues {
  return mapWeekdays((weekday) => ({
    ...(hours[weekday] ?? defaultHours),
    isOpen: hours[weekday] !== undefined,
  }));
}

export function toWeeklyHours(values: HoursValues): WeeklyHours {
  const hours: WeeklyHours = {};
  for (const weekday of weekdays) {
    const { isOpen, open, close } = values[weekday];
    if (isOpen) hours[weekday] = { open, close };
  }
  return hours;
}

/** Closed days stay closed. */
export function copyHoursToAllDays(values: HoursValues, source: Weekday): HoursValues {
  return mapWeekdays((weekday) => ({ ...values[source], isOpen: values[weekday].isOpen }));
}

export function validateHours(values: HoursValues): FormikErrors<HoursValues> {
  const errors: FormikErrors<HoursValues> = {};
  for (const weekday of weekdays) {
    const { isOpen, open, close } = values[weekday];
    if (isOpen && close <= open) errors[weekday] = { close: t('salonEditor.hours.closeError') };
  }
  return errors;
}
