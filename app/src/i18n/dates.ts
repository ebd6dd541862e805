import { getLocales } from 'expo-localization';
import { useLanguage } from './rowTranslation';
import { i18n } from './setup';

type Moment = string | number | Date;

export interface DateFormats {
  /** 18:05 */
  time(moment: Moment, timeZone?: string): string;
  /** 28 Mar 2027 */
  date(moment: Moment, timeZone?: string): string;
  /** Sun 28 Mar 2027, 18:05 */
  dateTime(moment: Moment, timeZone?: string): string;
  /** Today, Yesterday, Sunday 28 March */
  day(moment: Moment): string;
  /** For rows and author lines: the time today, then Yesterday, 28 Mar, 28 Mar 2026. */
  recent(moment: Moment): string;
  /** The name of a weekday, where 1 is Monday. */
  weekday(weekday: number): string;
}

const clock = { hour: 'numeric', minute: '2-digit' } as const;
const dayAndMonth = { day: 'numeric', month: 'short' } as const;
const fullDate = { ...dayAndMonth, year: 'numeric' } as const;
const longDay = { weekday: 'long', day: 'numeric', month: 'long' } as const;

/** French writes "1er mars", which Intl does not. The letters keep out Canada's "1 h 05". */
const firstOfMonth = /\b1(?=\s[a-zéû]{3})/;

/** The device's regional variant of a language, so en-US and en-GB keep their own clocks. */
function regionalTag(language: string): string {
  const match = getLocales().find(locale => locale.languageCode === language);
  return match?.regionCode ? `${language}-${match.regionCode}` : language;
}

function isDaysAgo(moment: Moment, days: number): boolean {
  const day = new Date();
  day.setDate(day.getDate() - days);
  return day.toDateString() === new Date(moment).toDateString();
}

/** French writes its weekdays in lower case, except where they start a line. */
function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function isThisYear(moment: Moment): boolean {
  return new Date(moment).getFullYear() === new Date().getFullYear();
}

function createFormatter(
  tag: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat(tag, options);
  } catch {
    // A phone knows only the zones of its system's release. Its own is nearly always the building's.
    return new Intl.DateTimeFormat(tag, { ...options, timeZone: undefined });
  }
}

function createDateFormats(language: string): DateFormats {
  const tag = regionalTag(language);
  const t = i18n.getFixedT(language, 'common');
  // Building a formatter costs far more than using one, and lists format every row.
  const formatters = new Map<string, Intl.DateTimeFormat>();

  function format(moment: Moment, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    const formatter = formatters.get(key) ?? createFormatter(tag, options);
    formatters.set(key, formatter);
    const text = formatter.format(new Date(moment));
    return language === 'fr' ? text.replace(firstOfMonth, '$&er') : text;
  }

  return {
    time: (moment, timeZone) => format(moment, { ...clock, timeZone }),
    date: (moment, timeZone) => format(moment, { ...fullDate, timeZone }),
    dateTime: (moment, timeZone) =>
      format(moment, { weekday: 'short', ...fullDate, ...clock, timeZone }),
    day(moment) {
      if (isDaysAgo(moment, 0)) return t('today');
      if (isDaysAgo(moment, 1)) return t('yesterday');
      const year = isThisYear(moment) ? undefined : 'numeric';
      return capitalised(format(moment, { ...longDay, year }));
    },
    recent(moment) {
      if (isDaysAgo(moment, 0)) return format(moment, clock);
      if (isDaysAgo(moment, 1)) return t('yesterday');
      return format(moment, isThisYear(moment) ? dayAndMonth : fullDate);
    },
    weekday(weekday) {
      // January 2024 began on a Monday.
      const day = Date.UTC(2024, 0, weekday);
      return capitalised(format(day, { weekday: 'long', timeZone: 'UTC' }));
    },
  };
}

const byLanguage = new Map<string, DateFormats>();

export function useDates(): DateFormats {
  const language = useLanguage();
  const formats = byLanguage.get(language) ?? createDateFormats(language);
  byLanguage.set(language, formats);
  return formats;
}
