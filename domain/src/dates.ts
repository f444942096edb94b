import dayjs from 'dayjs';

/** A calendar day as `YYYY-MM-DD`. It has no time zone, so it reads the same everywhere. */
export type LocalDate = string;

/** The calendar day that this device's clock shows at an instant. */
export function localDate(instant: number | Date): LocalDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Noon is the same day under every daylight-saving shift, so date pickers open there. */
export function localNoon(date: LocalDate): Date {
  return dayjs(date).hour(12).toDate();
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return localDate(dayjs(localNoon(date)).add(days, 'day').toDate());
}

/** The month is spelled out because `03/04` reads two ways. */
export function formatDate(date: LocalDate): string {
  return dayjs(date).format('D MMM YYYY');
}
