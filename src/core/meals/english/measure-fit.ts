// How well a food suits the measure in which it was eaten.
import { measureOf, readLabel } from '../../amounts/portion-label';
import { isCountedIn, type TypedAmount } from '../../amounts/typed-amount';
import type { Count } from '../../amounts/words/counts';
import type { Market } from '../../foods/market';
import { areFarApart } from '../match';
import type { Match } from '../meal';
import type { DescriptionFit } from './description';

const COST = {
  /** A food that knows the measure which was named is likelier the one that was meant. */
  unknownMeasure: 4,
  /** A table's "serving" will do for a bowl, but a food that knows its bowl does better. */
  unknownBowl: 1.5,
  foreignPortion: 0.7,
  unknownSize: 1.5,
};

const lacksMeasure = ({ doubt }: Match) => doubt !== null && doubt !== 'wild';

function portionCost({ food, helping }: Match, amount: TypedAmount | null, home: Market): number {
  const size = amount?.sizes[0]?.size;
  const lacksSize = size && !readLabel(helping.portion.label).sizes.includes(size);
  const isWeighed = amount?.counts.some(({ unit }) => unit === 'gram');
  const isBowl = ({ unit }: Count) => unit === 'helping';
  const lacksBowl = amount?.counts.some(isBowl) && !measureOf(helping.portion).counts.some(isBowl);
  const isForeign =
    home === 'us' && !isWeighed && ['mext', 'recipe'].includes(food?.origin?.publisher ?? '');

  return (
    (lacksSize ? COST.unknownSize : 0) +
    (lacksBowl ? COST.unknownBowl : 0) +
    (isForeign ? COST.foreignPortion : 0)
  );
}

/** Ranks again foods that were ranked by their words. Fried tofu gains nothing on tofu by coming in pieces. */
export function rankByMeasure<Ranked extends DescriptionFit & { match: Match }>(
  byWords: readonly Ranked[],
  amount: TypedAmount | null,
  home: Market,
): Ranked[] {
  const [best] = byWords;
  const named = best?.missing.length === 0 && !best.saysMore ? best.match : null;
  // What is canned is often in oil or syrup.
  const isInCans = amount !== null && isCountedIn(amount, ['can']);
  const isOtherFood = (match: Match) =>
    named && lacksMeasure(named) && !isInCans && areFarApart(match, named);

  const costOf = ({ match, cost }: Ranked) =>
    cost +
    portionCost(match, amount, home) +
    (lacksMeasure(match) || isOtherFood(match) ? COST.unknownMeasure : 0);

  return byWords.map((each) => ({ ...each, cost: costOf(each) })).sort((a, b) => a.cost - b.cost);
}
