import { foldKey } from '@doorstep/contract/fold';
import { Info } from 'luxon';
import { CellError } from './values';

export type DateOrder = 'dmy' | 'mdy';

const timePattern =
  /(?:^|[\sT,])(?:(?:at|à)\s+)?(\d{1,2})(?:[:h](\d\d)(?::(\d\d)(?:\.\d+)?)?|\s?h(?:\s(\d\d))?|(?=\s?[ap]\.?m))\s?(?:([ap])\.?m\.?)?\s?(?:(Z|UTC|GMT)?([+-]\d\d)(?::?(\d\d))?|(Z|UTC|GMT))?$/i;
/** "09:00-12:00" would otherwise pass for a time with its zone. */
const timeRange = /\s\d{1,2}[:h]\d*\s?[-–]\s?\d{1,2}[:h]/;
const dayNumber = /^\d{5}([.,]\d+)?$/;
const yearFirst = /^(\d{4})([-/.])(\d{1,2})\2(\d{1,2})$/;
const compact = /^(\d{4})()(\d\d)(\d\d)$/;
const yearLast = /^(\d{1,2})([-/.])(\d{1,2})\2(\d{4}|\d\d)$/;

function namesOf(
  list: (length: 'long' | 'short', options: { locale: string }) => string[],
): Map<string, number> {
  return new Map(
    ['en-US', 'en-GB', 'fr'].flatMap(locale =>
      (['long', 'short'] as const).flatMap(length =>
        list(length, { locale }).map(
          (name, at) => [foldKey(name), at + 1] as const,
        ),
      ),
    ),
  );
}

let names: Record<'months' | 'weekdays', Map<string, number>> | undefined;

const pad = (part: string | number | undefined): string =>
  String(part ?? 0).padStart(2, '0');

function unreadable(cell: string): CellError {
  return new CellError(
    `“${cell}” is not a date. Write it like 2027-03-28 18:00.`,
  );
}

/** Parts "28 March 2027 6 pm" into its date as written, and 18:00:00. */
function splitTime(cell: string): { date: string; time: string } {
  const text = cell.replace(/\s+/g, ' ');
  const match = timePattern.exec(text);
  if (!match) return { date: text, time: '00:00:00' };
  const [
    ,
    hours,
    minutes,
    seconds,
    spacedMinutes,
    half,
    ,
    offset,
    offsetMinutes,
    utc,
  ] = match;
  const hour =
    half && Number(hours) <= 12
      ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0)
      : hours;
  const zone = offset ? `${offset}:${pad(offsetMinutes)}` : utc ? 'Z' : '';
  return {
    date: text.slice(0, match.index).replace(/[\s,]+$/, ''),
    time: `${pad(hour)}:${pad(minutes ?? spacedMinutes)}:${pad(seconds)}${zone}`,
  };
}

/** The order that the file's dates prove, as 28/03/2027 does. */
export function provenOrder(cells: string[]): DateOrder | undefined {
  const proven = new Set<DateOrder>();
  for (const cell of cells) {
    const [, first, , second] = yearLast.exec(splitTime(cell).date) ?? [];
    if (Number(first) > 12) proven.add('dmy');
    if (Number(second) > 12) proven.add('mdy');
  }
  return proven.size === 1 ? [...proven][0] : undefined;
}

type DateParts = [year: string, month: string | number, day: string];

function numericDate(
  date: string,
  order: DateOrder | undefined,
): DateParts | null {
  const iso = yearFirst.exec(date) ?? compact.exec(date);
  if (iso) return [iso[1] ?? '', iso[3] ?? '', iso[4] ?? ''];
  const [, first = '', , second = '', year] = yearLast.exec(date) ?? [];
  if (!year) return null;
  if (!order && Number(first) !== Number(second)) {
    throw new CellError(
      `“${date}” may have the day or the month first. Add --date-order dmy or --date-order mdy, or write it like 2027-03-28.`,
    );
  }
  return order === 'mdy' ? [year, first, second] : [year, second, first];
}

/** "Sunday 28 March 2027", "Mar 28th, 2027", "1er avril 2027", "28-Mar-27". */
function spelledDate(date: string): DateParts | null {
  const { months, weekdays } = (names ??= {
    months: namesOf(Info.months.bind(Info)),
    weekdays: namesOf(Info.weekdays.bind(Info)),
  });
  const plain = date.replace(/(?<=\d)(st|nd|rd|th|er)\b/gi, '');
  const words = (plain.match(/\p{L}+/gu) ?? []).map(foldKey);
  // "mar." is also Tuesday in French, where it comes before the month.
  const month = months.get(words.pop() ?? '');
  const [first, second, extra] = plain.match(/\d+/g) ?? [];
  if (!month || !first || !second || extra) return null;
  if (!words.every(word => weekdays.has(word))) return null;
  return first.length === 4 ? [first, month, second] : [second, month, first];
}

/** A date as a person or a spreadsheet writes it, in the form that the API takes. */
export function readDate(cell: string, order: DateOrder | undefined): string {
  if (dayNumber.test(cell)) {
    // Spreadsheets count days from 1900 or from 1904, and the file does not say which.
    throw new CellError(
      `“${cell}” is a spreadsheet's day number. Format the column as dates, and save again.`,
    );
  }
  if (timeRange.test(cell)) {
    throw new CellError(`“${cell}” has two times. Give only the start.`);
  }
  const { date, time } = splitTime(cell);
  const parts = numericDate(date, order) ?? spelledDate(date);
  if (!parts) throw unreadable(cell);
  const [year, month, day] = parts;
  if (![2, 4].includes(year.length) || day.length > 2) throw unreadable(cell);
  return `${year.padStart(4, '20')}-${pad(month)}-${pad(day)}T${time}`;
}
