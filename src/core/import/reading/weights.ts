import { readTitle } from '../cells/day-text';
import { parseFigure } from '../cells/figure-text';
import { KILOGRAMS } from '../cells/units';
import { plain } from '../cells/words';
import { personIn, unitIn } from './heading';
import { COLUMNS } from './meanings';
import { theOnly, unitOfCells, type Candidate } from './name-columns';
import { WEIGHT_UNITS, type Answers, type Ask } from './reading';

const MAX_STONES = 47;

/** "Units: lb", "Weights (kg)" or "Weight in stones", but not "Goal: lose 5 kg" or "St Mary's". */
const STATED_UNIT = /(?:units?|単位|\bin\b|[([])[\s:=]*(\p{L}+)(?:[)\]]|$)/u;

export const isJapanese = (columns: readonly { heading: string; meaning: unknown }[]) =>
  columns.some(({ heading, meaning }) => meaning && /[ぁ-ヿ一-鿿]/.test(heading));

/** Gives columns the units that their cells or a title show. Asks if nothing says kg or lb. */
export function settleUnits(columns: Candidate[], titles: string[], answers: Answers, ask: Ask) {
  const find = (meaning: string) => columns.find((column) => column.meaning === meaning);

  for (const column of columns) {
    const scale = column.meaning !== 'amount' && column.meaning && COLUMNS[column.meaning].scale;
    const unit = scale && unitOfCells(column);
    if (unit && scale[unit] && !scale.min) column.unit ??= unit;
  }

  const masses = columns.filter(({ meaning }) =>
    meaning === 'amount' ? find('metric') : meaning && COLUMNS[meaning].scale === KILOGRAMS,
  );
  const inCells = find('unit')?.texts.map(unitIn) ?? [];
  const inTitles = titles.map((title) => unitIn(STATED_UNIT.exec(plain(title))?.[1] ?? ''));
  const stated = [...masses.map(({ unit }) => unit), ...inCells, ...inTitles];
  const weight = find('weight') ?? (find('metric') && find('amount'));
  const isNamed = Boolean(weight?.looseName ?? weight?.meal ?? find('metric'));
  const unit =
    theOnly(stated.filter((each) => each && KILOGRAMS[each])) ??
    (isNamed && isJapanese(columns) ? 'kg' : answers.unit);

  for (const column of masses) column.unit ??= unit;
  if (weight?.unit === 'g') weight.meaning = find('amount') ? null : 'amount';

  const example = weight?.texts.find((text) => parseFigure(text)?.value && !unitIn(text));
  if (!example || weight?.unit || find('slot') || inCells.includes('kg')) return;

  const isOffered = { st: Number(parseFigure(example)?.value) <= MAX_STONES, g: find('name') };
  const units = WEIGHT_UNITS.filter((each) => each === 'kg' || each === 'lb' || isOffered[each]);
  ask({
    about: 'unit',
    example,
    choices: units.map((unit) => ({ value: unit, answer: { unit } })),
  });
}

/** Two weights for one time of day are two people's, unless each is a month's. */
export function nameOwners(columns: readonly Candidate[]) {
  const weights = columns.filter(
    ({ meaning, heading }) => meaning === 'weight' && !readTitle(heading)?.isPlain,
  );
  if (new Set(weights.map(({ meal }) => meal)).size === weights.length) return;

  const names = new Set(weights.map(({ heading }) => personIn(heading)));
  const isRepeated = columns.filter(({ meaning }) => meaning === 'date').length > 1;
  if (isRepeated && names.size === 1) return;
  let owner: string | undefined;

  for (const [index, column] of columns.entries()) {
    const named = names.size > 1 && names.has(personIn(column.heading)) && personIn(column.heading);
    if (column.meaning === 'weight') owner = named || `${column.heading} #${index + 1}`.trim();
    if (column.meaning === 'weight' || column.meaning === 'bodyFat') column.person = named || owner;
  }
}

/** No one's weight leaps this share of itself from one row to the next, and back, and again. */
const BETWEEN_PEOPLE = 0.06;

/** Where nothing names them, two people are known by their side of a gap, as `< 66` and `> 66`. */
export function peopleByWeight(column?: Candidate): string[] {
  const weights = (column?.texts ?? []).map((text) => Number(parseFigure(text)?.value));
  const sorted = weights.filter((weight) => weight > 0 && weight < 400).sort((a, b) => a - b);
  const gaps = sorted.map((weight, nth) => weight / (sorted[nth - 1] ?? weight) - 1);
  // A few slips of the finger at either end are nobody.
  const least = Math.max(2, sorted.length / 10);
  const at = gaps.findIndex(
    (gap, nth) => gap > BETWEEN_PEOPLE && nth >= least && nth <= gaps.length - least,
  );

  const middle = Math.round((Number(sorted[at - 1]) + Number(sorted[at])) / 2);
  const sides = weights.filter(Boolean).map((weight) => weight < middle);
  const crossings = sides.filter((side, nth) => nth > 0 && side !== sides[nth - 1]);
  return crossings.length >= 3 ? [`< ${middle}`, `> ${middle}`] : [];
}
