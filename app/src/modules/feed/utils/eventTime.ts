import type { DateFormats } from '~/i18n';

/** The date and time on the community's clocks. An event that starts at midnight lasts the day. */
export function describeStart(
  dates: DateFormats,
  start: string,
  timeZone: string,
): string {
  const isAllDay = dates.time(start, timeZone) === dates.time(0, 'UTC');
  return isAllDay
    ? dates.date(start, timeZone)
    : dates.dateTime(start, timeZone);
}

/** Events have no end time, so one is past once its day is over. */
export function isPast(
  dates: DateFormats,
  start: string,
  timeZone: string,
  now: number,
): boolean {
  return (
    Date.parse(start) < now &&
    dates.date(start, timeZone) !== dates.date(now, timeZone)
  );
}
