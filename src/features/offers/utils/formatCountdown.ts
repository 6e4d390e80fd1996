import { t } from 'i18next';

/** Gives "42:10", "3:05:09" or, from 24 hours, "2d 4h". */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  if (hours >= 24) return t('offers.daysAndHours', { days: Math.floor(hours / 24), hours: hours % 24 });
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
