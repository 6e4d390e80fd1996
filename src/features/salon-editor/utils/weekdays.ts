import type { WeeklyHours } from '@/services/api/schema';
import { formatDate } from '@/utils/dateFormat';

export type Weekday = keyof WeeklyHours;

export const weekdays: Weekday[] = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];

export function formatWeekday(weekday: Weekday): string {
  // 2024-01-01 was a Monday.
  const name = formatDate(`2024-01-0${weekdays.indexOf(weekday) + 1}`, 'weekday');
  return name.charAt(0).toUpperCase() + name.slice(1);
}
