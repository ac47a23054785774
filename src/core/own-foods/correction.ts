import { lacksServing, type Food, type Portion } from '../foods/food';
import { measureIn } from '../labels/measure';
import { roundTo } from '../numbers/numbers';
import { BASIC_NUTRIENTS, knownFigures } from '../nutrients/nutrients';
import { foldWidthAndCase } from '../text/characters';
import type { DateKey } from '../time/dates';

/** What the label in the user's hand says of a product. */
export interface Correction {
  foodId: string;
  portion: Portion;
  correctedOn: DateKey;
}

const LABELLED_PUBLISHERS = ['brand', 'openFoodFacts', 'usdaBranded'];

/** A plain food or a stand-in has no label of its own. */
export const isProduct = ({ brand, origin, source, standsInFor }: Food) =>
  source !== 'custom' &&
  !standsInFor &&
  (brand !== null || LABELLED_PUBLISHERS.includes(origin?.publisher ?? ''));

const spellingOf = ({ label }: Portion) => foldWidthAndCase(label).replaceAll(' ', '');

/** A portion from the label replaces the first of the food's that is called the same. */
export function inPlaceOfPublished(portion: Portion, published: readonly Portion[]): Portion {
  const { id } = published.find((each) => spellingOf(each) === spellingOf(portion)) ?? portion;
  return { ...portion, id };
}

/** Labels round each figure, to a tenth of a gram at best. */
const ROUNDING = { share: 0.05, grams: 0.15 };

/** A piece and a pack of one biscuit have figures in proportion. 並盛 and 大盛 do not. */
function shareByFigures(portion: Portion, whole: Portion): number | null {
  const share = portion.kcal / whole.kcal;
  const isInProportion = BASIC_NUTRIENTS.every((key) => {
    const expected = (whole[key] ?? 0) * share;
    return Math.abs((portion[key] ?? 0) - expected) <= expected * ROUNDING.share + ROUNDING.grams;
  });
  return Number.isFinite(share) && isInProportion ? share : null;
}

/** How many of the label's portion make another of the food's, where that can be told. */
function shareOf(portion: Portion, labelled: Portion, published?: Portion): number | null {
  if (portion.grams && labelled.grams) return portion.grams / labelled.grams;

  const [volume, labelledVolume] = [portion, labelled].map(({ label }) => measureIn(label));
  if (volume?.unit === 'ml' && labelledVolume?.unit === 'ml') {
    return volume.size / labelledVolume.size;
  }
  return published ? shareByFigures(portion, published) : null;
}

const BARE_MEASURE = /^[\d.]+ (g|ml)$/;

function withCorrection(food: Food, correction: Correction, earlier: readonly Correction[]): Food {
  const { portion, correctedOn } = correction;
  const published = food.portions.find(({ id }) => id === portion.id);
  const labelled = { ...portion, label: published?.label ?? portion.label };

  const others = food.portions.flatMap((other) => {
    if (other === published) return labelled;
    if (earlier.some((each) => each.portion.id === other.id)) return other;

    const share = shareOf(other, labelled, published);
    // Another size of a dish has figures of its own. An unrelated basis would only contradict the label.
    if (share === null) return published ? other : [];

    const { id, label, grams } = other;
    const figures = knownFigures((key) => portion[key] && roundTo(portion[key] * share, 3));
    return { id, label, grams, kcal: roundTo(portion.kcal * share, 1), ...figures };
  });

  // A label that goes by 100 g or 200 ml does not put that in the place of the bar or the bottle.
  const isUsual = !BARE_MEASURE.test(portion.label) || lacksServing(food);
  const added = isUsual ? [portion, ...others] : [...others, portion];
  const [usual = portion, ...rest] = published ? others : added;
  return { ...food, correctedOn, portions: [usual, ...rest] };
}

/** The food with the user's figures. A portion that has none of its own follows the latest, if it can. */
export const corrected = (food: Food, corrections: readonly Correction[]) =>
  corrections
    .filter(({ foodId }) => foodId === food.id)
    .reduce((soFar, each, at, all) => withCorrection(soFar, each, all.slice(0, at)), food);
