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

  const middle = Math.round((Number(sorted[at - 1]) + Number(sorted[at])) / 2);
  const sides = weights.filter(Boolean).map((weight) => weight < middle);
  const crossings = sides.filter((side, nth) => nth > 0 && side !== sides[nth - 1]);
  return crossings.length >= 3 ? middle : undefined;
}
