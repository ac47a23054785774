import { DATE_ORDERS, dateOf, readDay, type DateOrder } from '../cells/day-text';
import { decimalMarkIn, doubtfulMarkIn, parseFigure } from '../cells/figure-text';
import { COLUMNS } from './meanings';
import { theOnly, type Candidate } from './name-columns';
import type { Ask, Reading } from './reading';

/** The order that the dates prove, or else `likely` if they allow it. */
export function settleOrder(dayTexts: readonly string[], likely: DateOrder | undefined, ask: Ask) {
  const dates = dayTexts
    .map((example) => ({ example, ...readDay(example) }))
    .filter((days) => days.ymd ?? days.mdy ?? days.dmy);
  const possible = DATE_ORDERS.filter((order) => dates.every((days) => days[order]));

  // Nearly any 11/2/26 could be in 2011. It is not, if that scatters the file over more months.
  const monthsIn = (order: DateOrder) =>
    new Set(dates.map((days) => [days[order]?.year, days[order]?.month].join())).size;
  const fitting = possible.filter(
    (order) => order !== 'ymd' || possible.every((other) => monthsIn(other) >= monthsIn(order)),
  );
  if (likely && fitting.includes(likely)) return likely;

  // Where the dates contradict one another, every order is still open.
  const open = fitting.length > 0 ? fitting : DATE_ORDERS;

  for (const days of dates) {
    const orders = new Map(open.map((order) => [dateOf(days[order] ?? {}), order]));
    const choices = [...orders].flatMap(([value, order]) =>
      value ? { value, answer: { order } } : [],
    );
    if (choices.length > 1) ask({ about: 'order', example: days.example, choices });
  }
  return open[0];
}

/** Whether the dates that lack a year mostly take short steps back round the year or the month. */
export function runsBackwards(dayTexts: readonly string[], order: DateOrder) {
  const places = dayTexts
    .flatMap((text) => readDay(text)[order] ?? [])
    .filter(({ year }) => !year)
    .map(({ month, day = 0 }) => (month ? (month + day / 32) / 12 : day / 32));
  const steps = places.slice(1).map((place, index) => (place - (places[index] ?? 0) + 1) % 1);

  return steps.filter((step) => step > 3 / 4).length > steps.length / 2;
}

type Mark = Reading['decimalMark'];

export const otherMark = (mark?: string): Mark => (mark === '.' ? ',' : '.');

/** Whoever writes 270 without decimals would not write 1.85 as `1.850`. */
const ROUND_THOUSANDS = /^\D*\d[.,]\d\d0\D*$/;

/** The mark decides whether `2.375` and `2,375` kcal are thousands. */
export function settleMark(columns: readonly Candidate[], likely: Mark | undefined, ask: Ask) {
  const textsOf = (...meanings: unknown[]) =>
    columns.flatMap(({ meaning, texts }) => (meanings.includes(meaning) ? texts : []));
  const figures = columns.flatMap(({ meaning, texts }) =>
    meaning && COLUMNS[meaning].scale ? texts : [],
  );
  const large = textsOf('kcal', 'burned', 'steps');
  const doubtful = large.filter(doubtfulMarkIn);
  const [example = ''] = doubtful;

  // A food, a meal or an activity may come to 2 kcal, but a day does not.
  const isItemised = textsOf('name', 'meal', 'exercise').length > 0;
  const grouped = doubtful.find((text) => !isItemised || ROUND_THOUSANDS.test(text));
  const seen = figures.flatMap((text) => decimalMarkIn(text) ?? []);
  const mark =
    theOnly(large.map(decimalMarkIn)) ??
    (grouped ? otherMark(doubtfulMarkIn(grouped)) : (theOnly(seen) ?? likely));

  if (example && !mark && (seen.length > 0 || doubtfulMarkIn(example) === '.')) {
    const choices = (['.', ','] as const).map((decimalMark) => ({
      value: String(parseFigure(example, otherMark(decimalMark))?.value),
      answer: { decimalMark },
    }));
    ask({ about: 'decimal', example, choices });
  }
  return mark === ',' ? mark : '.';
}
