import { compact } from 'es-toolkit/array/compact';
import { memoize } from 'es-toolkit/function/memoize';
import { DEFAULT_PERIODS } from '../../periods/period';
import { atTime, MINUTES_PER_DAY } from '../../time/time-of-day';
import { readDay } from './day-text';
import { mealNamed, plain } from './words';

const CLOCK =
  /^(午前|午後|am|pm)? ?(\d\d?)(?:[:.h時]? ?([0-5]\d|(?<=[:時])\d|半)分?|時)?(?::?([0-5]\d)(?:[.,]\d+)?秒?)? ?(午前|午後|[ap]\.?m\.?)?$/;
/** A spreadsheet keeps a time as the decimals of a day. */
const SHARE_OF_DAY = /^(0[.,](\d|\d{3,}|25|75)|[.,]\d+)$/;
/** In Japan the small hours are also written 24:00 to 29:59. */
const LAST_HOUR = 29;

/** Minutes since midnight. Seconds are kept as a fraction, since they order weigh-ins. */
export function parseTime(cell: string): number | null {
  const text = plain(cell).replace(/頃|ごろ/, '');
  if (SHARE_OF_DAY.test(text)) return Math.round(Number(text.replace(',', '.')) * MINUTES_PER_DAY);

  const [, before, hours, minutes = 0, seconds = 0, after] = CLOCK.exec(text) ?? [];
  if (!hours || Number(hours) > LAST_HOUR) return null;

  const half = before ?? after;
  const hour = half ? (Number(hours) % 12) + (/p|後/.test(half) ? 12 : 0) : Number(hours);
  return atTime(hour, minutes === '半' ? 30 : Number(minutes)) + Number(seconds) / 60;
}

/** The time that stands in for a missing one: the usual start of the meal, or else noon. */
export const usualTimeMin = memoize((word: string) => {
  const meal = mealNamed(word);
  return DEFAULT_PERIODS.find((period) => period.meal === meal)?.startMin ?? atTime(12, 0);
});

const DITTO = /^(〃|同上|同|↓|"|′′)$/;
const UNIX_TIME = /^1\d{9}(\d{3})?$/;
const DAY_AND_WORD = /^(.*[\d日)]) ?\(?(?![ap]m$)(\p{L}+)\)?$/u;

/** Each gives a day, a time and a zone: a time alone, a serial, digits run together, and the rest. */
const STAMPS = [
  /^()(\p{L}{0,2} ?\d\d?[:時].*)/u,
  /^(\d{5})([.,]\d+)$/,
  /^(20\d{6})[t ]?(\d{4}|\d{6})(z?)$/,
  /^(.+?)(?:t|,? (?:at )?|(?<=[日)]))((?:午[前後] ?)?\d\d?(?:[:時][\d:.分秒半]*|(?= ?[ap]m))(?: ?(?:[ap]\.?m\.?|午[前後]))?) ?([a-z]{0,4} ?(?:[+-][\d:]+)?)$/,
];

/** How far a zone is ahead of UTC. */
export function offsetMinOf(zone: string) {
  if (/^(z|utc|gmt)$/.test(zone)) return 0;

  const [, sign, hours, minutes = 0] = /([+-])(\d\d?)(?::?(\d\d))?$/.exec(zone) ?? [];
  return sign ? (sign === '-' ? -1 : 1) * atTime(Number(hours), Number(minutes)) : undefined;
}

const fromUnixTime = (digits: string) => new Date(Number(digits.padEnd(13, '0'))).toISOString();

/** Takes a date cell apart. */
export function splitStamp(cell: string) {
  const text = plain(cell.replace(UNIX_TIME, fromUnixTime)).replace(DITTO, '');
  const [, day, word = ''] = DAY_AND_WORD.exec(text) ?? [];
  if (day && mealNamed(word)) return { dayText: day, timeMin: usualTimeMin(word) };

  for (const pattern of STAMPS) {
    const [, dayText = '', time, zone = ''] = pattern.exec(text) ?? [];
    const timeMin = time ? parseTime(time) : null;
    if (timeMin !== null) return { dayText, timeMin, offsetMin: offsetMinOf(zone) };
  }
  return { dayText: text, timeMin: null };
}

export type Stamp = ReturnType<typeof splitStamp>;

/** Whether a cell can only be a date, unlike `27.7` or 10234 steps. */
export const isDate = (cell: string) =>
  !/^(\d\d?[.,]\d+|[0-25-9]\d{4})$/.test(cell.trim()) &&
  compact(Object.values(readDay(splitStamp(cell).dayText))).some(({ month }) => month);

/** Also a mistyped date, a time alone and an empty cell, but not a food or its `1/2 cup`. */
export const mayBeDate = (cell: string) =>
  isDate(cell) || /^[^\p{L}]*$|\d月|\d[/.-]\d+[/.(-]|\b20\d\d$/u.test(splitStamp(cell).dayText);
