import type { ClockTime, LocalDate } from '@/services/api/schema';

export interface SalonDateTime {
  date: LocalDate;
  time: ClockTime;
}

function parseAsUtcMs({ date, time }: SalonDateTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/** Returns the date and time of `instantMs` in the IANA zone `timeZone`. */
export function toSalonDateTime(instantMs: number, timeZone: string): SalonDateTime {
  const text = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  }).format(instantMs);
  const [month = '', day = '', year = '', hour = '', minute = ''] = text.split(/\D+/);
  // With hour12 off, some engines give midnight as hour 24.
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

/** The inverse of toSalonDateTime. */
export function toInstantMs(dateTime: SalonDateTime, timeZone: string): number {
  function getUtcOffsetMs(instantMs: number): number {
    return parseAsUtcMs(toSalonDateTime(instantMs, timeZone)) - instantMs;
  }
  const utcMs = parseAsUtcMs(dateTime);
  // The offset is read twice, because a daylight saving change can lie between utcMs and the result.
  const estimateMs = utcMs - getUtcOffsetMs(utcMs);
  return utcMs - getUtcOffsetMs(estimateMs);
}

export function addSalonHours(dateTime: SalonDateTime, hourCount: number, timeZone: string): SalonDateTime {
  return toSalonDateTime(toInstantMs(dateTime, timeZone) + hourCount * 3_600_000, timeZone);
}
