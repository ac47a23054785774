// How a file writes its weights, dates and figures. What it does not show is asked.
import { DATE_ORDERS, dateOf, type DateOrder, type DayReadings } from '../cells/day-text';
import { decimalMarkIn, doubtfulMarkIn, parseFigure } from '../cells/figure-text';
import { KILOGRAMS } from '../cells/units';
import { plain } from '../cells/words';
import { theOnly, unitOf, type Candidate } from './candidates';
import { unitIn } from './heading';
import { unitsOf, type Meaning } from './meanings';
import { WEIGHT_UNITS, type Answers, type Ask } from './reading';

const MAX_STONES = 47;

/** "Units: lb", "Weights (kg)" or "Weight in stones", but not "Goal: lose 5 kg" or "St Mary's". */
const STATED_UNIT = /(?:units?|単位|\bin\b|[([])[\s:=]*(\p{L}+)(?:[)\]]|$)/u;

export const isJapanese = (columns: readonly Candidate[]) =>
  columns.some(({ heading, meaning }) => meaning && /[ぁ-ヿ一-鿿]/.test(heading));

export const textsOf = (columns: readonly Candidate[], ...meanings: Meaning[]) =>
  columns.flatMap(({ meaning, texts }) => (meaning && meanings.includes(meaning) ? texts : []));

/** Gives the weights the unit that a cell, another column or a title shows. */
export function settleUnits(columns: Candidate[], titles: string[], answers: Answers, ask: Ask) {
  const find = (meaning: Meaning) => columns.find((column) => column.meaning === meaning);
  const weight = find('weight') ?? (find('metric') && find('amount'));
  const masses = columns.filter((each) => each === weight || unitsOf(each.meaning).includes('kg'));
  for (const column of masses) column.unit = WEIGHT_UNITS.find((unit) => unit === unitOf(column));

  const inCells = textsOf(columns, 'unit').map(unitIn);
  const inTitles = titles.map((title) => unitIn(STATED_UNIT.exec(plain(title))?.[1] ?? ''));
  const stated = [...masses.map(({ unit }) => unit), ...inCells, ...inTitles];
  const isNamed = Boolean(weight?.about ?? weight?.meal ?? find('metric'));
  const unit =
    theOnly(stated.filter((each) => each && KILOGRAMS[each])) ??
    (isNamed && isJapanese(columns) ? 'kg' : answers.unit);

  for (const column of masses) column.unit ??= unit;
  if (weight?.unit === 'g') weight.meaning = find('amount') ? null : 'amount';
  if (!weight || weight.unit || find('slot') || inCells.includes('kg')) return;

  const example = weight.texts.find((text) => parseFigure(text)?.value && !unitIn(text)) ?? '';
  const isOffered = { st: Number(parseFigure(example)?.value) <= MAX_STONES, g: find('name') };
  const units = WEIGHT_UNITS.filter((each) => each === 'kg' || each === 'lb' || isOffered[each]);
  const choices = units.map((value) => ({ value, answer: { unit: value } }));
  if (example) ask({ about: 'unit', example, choices });
}

type Dates = readonly (DayReadings & { example: string })[];

/** The order that the dates prove, or else `likely` if they allow it. */
export function settleOrder(written: Dates, likely: DateOrder | undefined, ask: Ask) {
  const dates = written.filter((days) => days.ymd ?? days.mdy ?? days.dmy);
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
export function runsBackwards(dates: Dates, order: DateOrder) {
  const places = dates
    .flatMap((days) => days[order] ?? [])
    .filter(({ year }) => !year)
    .map(({ month, day = 0 }) => (month ? (month + day / 32) / 12 : day / 32));
  const steps = places.slice(1).map((place, index) => (place - (places[index] ?? 0) + 1) % 1);

  return steps.filter((step) => step > 3 / 4).length > steps.length / 2;
}

/** Whoever writes 270 without decimals would not write 1.85 as `1.850`. */
const ROUND_THOUSANDS = /^\D*\d[.,]\d\d0\D*$/;

/** The mark decides whether `2.375` and `2,375` kcal are thousands. */
export function settleMark(columns: Candidate[], likely: string | undefined, ask: Ask) {
  const large = textsOf(columns, 'kcal', 'burned', 'steps');
  // A food, a meal or an activity may come to 2 kcal, but a day does not.
  const isItemised = textsOf(columns, 'name', 'meal', 'exercise').length > 0;
  const grouped = large.filter((text) => !isItemised || ROUND_THOUSANDS.test(text));
  const groupMark = theOnly(grouped.map(doubtfulMarkIn));
  const certain =
    theOnly(large.map(decimalMarkIn)) ?? (groupMark ? '.,'.replace(groupMark, '') : likely);

  // Another column's decimals can show a figure to be thousands, but not to be a mere 2 kcal.
  const figures = columns.filter(({ meaning }) => unitsOf(meaning).length > 0);
  const seen = figures.flatMap(({ texts }) =>
    texts.slice(0, 20).flatMap((text) => decimalMarkIn(text) ?? []),
  );
  const marks = seen.length > 0 ? seen : ['.'];
  const example = large.find((text) => marks.includes(doubtfulMarkIn(text) ?? ''));

  if (example && !certain) {
    const choices = (['.', ','] as const).map((decimalMark) => ({
      value: String(parseFigure(example, decimalMark)?.value),
      answer: { decimalMark },
    }));
    ask({ about: 'decimal', example, choices });
  }
  return (certain ?? theOnly(marks)) === ',' ? ',' : '.';
}
