import { roundTo } from '../core/numbers/numbers';
import type { TimeRange } from '../core/periods/period';
import type { DateKey } from '../core/time/dates';
import { splitTime } from '../core/time/time-of-day';

// Japanese and English write figures and 24-hour times alike, so none of this takes a language.

/** Not by `Intl`, which Hermes borrows from each phone's system, where no test can run it. */
const groupThousands = (figure: string) =>
  figure.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

/** Stands where a figure is unknown. */
export const NO_FIGURE = '–';

/** With thousands grouped and at most that many decimals: `1,420`, `0.25`. */
export const formatNumber = (value: number, decimals = 0) =>
  groupThousands(String(roundTo(value, decimals))).replace('-', '−');

export const formatKcal = (kcal: number) => `${formatNumber(kcal)} kcal`;

/** Always with that many decimals: `25.0`. */
export const formatFixed = (value: number, decimals: number) =>
  groupThousands(roundTo(value, decimals).toFixed(decimals));

export const formatTenths = (value: number) => formatFixed(value, 1);

/** `+0.4`, `−1.3`, `±0.0`. */
export function formatChange(value: number, decimals = 1): string {
  const sign = value > 0 ? '+' : '−';
  return (
    (roundTo(Math.abs(value), decimals) === 0 ? '±' : sign) + formatFixed(Math.abs(value), decimals)
  );
}

/** `1/21`, where room is short. */
export const formatShortDate = (date: DateKey) => date.split('-').slice(1).map(Number).join('/');

export const twoDigits = (value: number) => String(value).padStart(2, '0');

export function formatTime(timeMin: number): string {
  const { hour, minute } = splitTime(timeMin);
  return `${twoDigits(hour)}:${twoDigits(minute)}`;
}

export const formatTimeRange = ({ startMin, endMin }: TimeRange) =>
  `${formatTime(startMin)}–${formatTime(endMin)}`;

type Part = string | null | undefined | false;

/** A line of small print, from the parts that apply. */
export const joinDetails = (...parts: Part[]) => parts.filter(Boolean).join(' · ');

/** What a screen reader says for a row, from the parts that apply. */
export const joinSpoken = (...parts: Part[]) => parts.filter(Boolean).join(', ');
