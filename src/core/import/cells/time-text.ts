import { DEFAULT_PERIODS } from '../../periods/period';
import { atTime, MINUTES_PER_DAY } from '../../time/time-of-day';
import { readDay, type WrittenDay } from './day-text';
import { mealNamed, plain, remembering } from './words';

const CLOCK =
  /^(午前|午後|am|pm)? ?(\d\d?)(?:[:.h時]? ?([0-5]\d|(?<=[:時])\d|半)分?|時)?(?::?([0-5]\d)(?:[.,]\d+)?秒?)? ?(午前|午後|[ap]\.?m\.?)?$/;
const SHARE_OF_DAY = /^0[.,](\d|\d{3,}|25|75)$/;

/** In Japan the small hours are also written 24:00 to 29:59. */
const LAST_HOUR = 29;

/** Minutes since midnight. Seconds are kept as a fraction, since they order weigh-ins. */
export function parseTime(cell: string): number | null {
  const text = plain(cell).replace(/頃|ごろ/, '');
  if (SHARE_OF_DAY.test(text)) return minutesOfShare(text.slice(2));

  const [, before, hours, minutes = 0, seconds = 0, after] = CLOCK.exec(text) ?? [];
  if (!hours || Number(hours) > LAST_HOUR) return null;

  const half = before ?? after;
  const hour = half ? (Number(hours) % 12) + (/p|後/.test(half) ? 12 : 0) : Number(hours);
  return atTime(hour, minutes === '半' ? 30 : Number(minutes)) + Number(seconds) / 60;
}

/** A spreadsheet keeps a time as the decimals of a day. */
const minutesOfShare = (decimals: string) =>
  Math.min(Math.round(Number(`0.${decimals}`) * MINUTES_PER_DAY), MINUTES_PER_DAY - 1);

/** The time that stands in for a missing one: the usual start of the meal, or else noon. */
export const usualTimeMin = remembering((word) => {
  const meal = mealNamed(word);
  return DEFAULT_PERIODS.find((period) => period.meal === meal)?.startMin ?? atTime(12, 0);
});

/** A date cell, taken apart. */
export interface Stamp {
  dayText: string;
  timeMin: number | null;
  /** How far the time is ahead of UTC, where the cell says. */
  offsetMin?: number;
}

const DITTO = /^(〃|同上|同|↓|"|′′)$/;
const UNIX_TIME = /^(1\d{9})(\d{3})?$/;
const SERIAL_WITH_TIME = /^(\d{5})[.,](\d+)$/;
const RUN_TOGETHER = /^(20\d{6})[t ]?(\d{4}|\d{6})(z?)$/;
const DAY_AND_TIME =
  /^(.+?)(?:t|,? (?:at )?|(?<=[日)]))((?:午[前後] ?)?\d\d?(?:[:時][\d:.分秒半]*|(?= ?[ap]m))(?: ?(?:[ap]\.?m\.?|午[前後]))?) ?([a-z]{0,4} ?(?:[+-][\d:]+)?)$/;
const DAY_AND_WORD = /^(.*[\d日)]) ?\(?(\p{L}+)\)?$/u;
const UTC = /^(z|utc|gmt)$/;
const OFFSET = /([+-])(\d\d?)(?::?(\d\d))?$/;

export function offsetMinOf(zone: string) {
  if (UTC.test(zone)) return 0;

  const [, sign, hours, minutes = 0] = OFFSET.exec(zone) ?? [];
  return sign ? (sign === '-' ? -1 : 1) * atTime(Number(hours), Number(minutes)) : undefined;
}

export function splitStamp(cell: string): Stamp {
  const text = plain(cell);
  const timeAlone = /[:時]/.test(text) ? parseTime(text) : null;
  if (timeAlone !== null || DITTO.test(text)) return { dayText: '', timeMin: timeAlone };

  const [, unixSeconds] = UNIX_TIME.exec(text) ?? [];
  if (unixSeconds) return splitStamp(new Date(Number(unixSeconds) * 1000).toISOString());

  const [, serial, decimals = ''] = SERIAL_WITH_TIME.exec(text) ?? [];
  if (serial) return { dayText: serial, timeMin: minutesOfShare(decimals) };

  const [, day, word = ''] = DAY_AND_WORD.exec(text) ?? [];
  if (day && mealNamed(word) && !/^[ap]m$/.test(word))
    return { dayText: day, timeMin: usualTimeMin(word) };

  const [, dayText, time, zone = ''] = RUN_TOGETHER.exec(text) ?? DAY_AND_TIME.exec(text) ?? [];
  const timeMin = time ? parseTime(time) : null;

  return dayText && timeMin !== null
    ? { dayText, timeMin, offsetMin: offsetMinOf(zone) }
    : { dayText: text, timeMin: null };
}

/** Whether a cell can only be a date, unlike `27.7` or 10234 steps. */
export const isDate = (cell: string) =>
  !/^(\d\d?[.,]\d+|[0-25-9]\d{4})$/.test(cell.trim()) &&
  Object.values<WrittenDay | undefined>(readDay(splitStamp(cell).dayText)).some(
    (day) => day?.month,
  );
