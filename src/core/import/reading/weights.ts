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

/** No one's weight changes by this much from one row to the next, and back. */
const BETWEEN_PEOPLE = 4;

/** A column says who was weighed if it changes whenever the weight jumps, and only then. */
export function findPersonColumn(columns: readonly Candidate[], sample: readonly string[][]) {
  const at = columns.findIndex(({ meaning }) => meaning === 'weight');
  const weightOf = (row?: string[]) => Number(parseFigure(row?.[at] ?? '')?.value);
  const rows = sample.filter(weightOf);
  const jumps = rows.map(
    (row, nth) => Math.abs(weightOf(row) - weightOf(rows[nth - 1])) > BETWEEN_PEOPLE,
  );
  if (jumps.filter(Boolean).length < 2 || columns.some(({ meaning }) => meaning === 'person'))
    return;

  const found = columns.find(
    ({ meaning }, index) =>
      !meaning &&
      rows.every((row, nth) => jumps[nth] === (row[index] !== (rows[nth - 1] ?? row)[index])),
  );
  if (found && new Set(found.texts).size < rows.length) found.meaning = 'person';
}
