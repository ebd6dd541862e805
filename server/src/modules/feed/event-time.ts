import { DateTime } from 'luxon';
import { invalidField } from '../../platform/refusal';

const WALL_CLOCK = "yyyy-MM-dd'T'HH:mm";

export function toWallClock(time: number, zone: string): string {
  return DateTime.fromMillis(time, { zone, locale: 'en' }).toFormat(WALL_CLOCK);
}

function readIn(start: string, timeZone: string): number {
  const time = DateTime.fromISO(start, {
    zone: timeZone,
    setZone: true,
    locale: 'en',
  });
  // An hour that the clocks skip in spring would otherwise move in silence.
  if (!time.isValid || !start.startsWith(time.toFormat(WALL_CLOCK))) {
    throw invalidField('eventStart', 'eventStart', { timeZone });
  }
  return time.toMillis();
}

/** A time without a zone is read on the clocks of its readers, which must agree. */
export function readEventStart(
  start: string | null | undefined,
  timeZones: string[],
): number | null {
  if (!start) return null;
  const [time = null, other] = new Set(
    timeZones.map(zone => readIn(start, zone)),
  );
  if (other !== undefined) throw invalidField('eventStart', 'eventZone');
  return time;
}
