import type { DateKey } from '../../time/dates';
import { readTitle } from '../cells/day-text';
import { parseFigure } from '../cells/figure-text';
import { personIn } from './heading';
import type { Column } from './reading';

/** Whose each column is. Two weights for one time of day are two people's, unless each is a month's. */
export function ownersOf(columns: readonly Column[]) {
  const weights = columns.filter(
    ({ meaning, heading }) => meaning === 'weight' && !readTitle(heading)?.isPlain,
  );
  if (new Set(weights.map(({ meal }) => meal)).size === weights.length) return [];

  const names = new Set(weights.map(({ heading }) => personIn(heading)));
  const isRepeated = columns.filter(({ meaning }) => meaning === 'date').length > 1;
  if (isRepeated && names.size === 1) return [];
  let owner: string | undefined;

  return columns.map(({ meaning, heading }, index) => {
    const named = names.size > 1 && names.has(personIn(heading)) && personIn(heading);
    if (meaning === 'weight') owner = named || `${heading} #${index + 1}`.trim();
    return meaning === 'weight' || meaning === 'bodyFat' ? named || owner : undefined;
  });
}

/** No one's weight leaps this share of itself from one row to the next, and back, and again. */
const BETWEEN_PEOPLE = 0.06;

/** Where nothing names them, two people are known by their side of a gap in the weights. */
export function weightBetweenPeople(texts: readonly string[]) {
  const weights = texts.map((text) => Number(parseFigure(text)?.value));
  const sorted = weights.filter((weight) => weight > 0 && weight < 400).sort((a, b) => a - b);
  const gaps = sorted.map((weight, nth) => weight / (sorted[nth - 1] ?? weight) - 1);
  // A few slips of the finger at either end are nobody.
  const least = Math.max(2, sorted.length / 10);
  const at = gaps.findIndex(
    (gap, nth) => gap > BETWEEN_PEOPLE && nth >= least && nth <= gaps.length - least,
  );

  return at < 0 ? undefined : Math.round((Number(sorted[at - 1]) + Number(sorted[at])) / 2);
}

/** Tells which side of that weight each weigh-in is on, and at last whether the sides are people. */
export function createSides(between = 0) {
  const seen = new Set<string>();

  function sideOf(text: string, date: DateKey) {
    const weight = between && parseFigure(text)?.value;
    if (!weight) return undefined;

    const side = weight < between ? '<' : '>';
    // The gap was found in a sample, and one person's other rows may fill it.
    if (Math.abs(weight / between - 1) > BETWEEN_PEOPLE / 4) seen.add(date + side);
    return `${side} ${between}`;
  }

  /** One person may cross the gap and come back. Two share days, or keep taking turns. */
  function arePeople() {
    const byDate = [...seen].sort();
    const turns = byDate.filter((each, nth) => nth > 0 && each.at(-1) !== byDate[nth - 1]?.at(-1));
    return turns.length >= 3 || new Set(byDate.map((each) => each.slice(0, -1))).size < seen.size;
  }

  return { sideOf, arePeople };
}
