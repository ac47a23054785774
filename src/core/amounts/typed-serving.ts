import { withParts, type PartChoices } from '../foods/dish-parts';
import type { Food } from '../foods/food';
import { kcalOf, QUANTITY, usualServing, type Serving } from '../foods/serving';
import { roundTo } from '../numbers/numbers';
import { isInOtherState } from './food-state';
import { withGuessedParts } from './guessed-parts';
import { guessedServing } from './guessed-serving';
import { withPiecesCounted } from './multiplied-pieces';
import { isInName, meantCounts } from './named-numbers';
import { scaled, sizedPortion, times, type Wish } from './portion-choice';
import { measureOf } from './portion-label';
import { inSize } from './sized-serving';
import { withSpoons } from './spoon-shorthand';
import { productOf, type TypedAmount, type TypedCount } from './typed-amount';
import { PACKS, PIECES } from './unit-meanings';
import { servingOfCount } from './unit-serving';
import { isDrink } from './volumes';
import { withWholePack } from './whole-pack';
import { isWild } from './wild-amount';
import type { Unit } from './words/counts';

/** Why an amount must be confirmed before it is saved. */
export type AmountDoubt = 'unit' | 'size' | 'part' | 'state' | 'wild';

interface ServingReading {
  /** With a doubt, the best guess. */
  serving: Serving;
  doubt: AmountDoubt | null;
}

/** These hold what another count gives: 6個 2皿. */
const HOLDERS: readonly Unit[] = ['plate', 'serving', 'meal', 'pack', 'bag', 'box', 'any'];

/** How much better, as a logarithm, a reading must fit to outweigh the order of the words. */
const LEANING = 0.5;

const isExact = ({ unit }: TypedCount) => unit === 'gram' || unit === 'ml';
const distance = (a: number, b: number) => Math.abs(Math.log((a + 1) / (b + 1)));

function ofCount(wish: Wish, count: TypedCount): ServingReading {
  const serving = servingOfCount(wish, count);
  return serving
    ? { serving, doubt: null }
    : { serving: guessedServing(wish, count), doubt: 'unit' };
}

const repeated = ({ serving, doubt }: ServingReading, factor: number): ServingReading => ({
  serving: scaled(serving, factor),
  doubt,
});

function inItsSize(
  wish: Wish,
  { serving, doubt }: ServingReading,
  count?: TypedCount,
): ServingReading {
  const resized = inSize(wish, serving, count);
  return { serving: resized.serving, doubt: doubt ?? (resized.isGuess ? 'size' : null) };
}

/** The 500ml of `500ml 2本` is of each, and the 110g of `2個 110g` of all. The food tells which. */
function ofWeightAndCount(wish: Wish, counts: readonly TypedCount[], exact: TypedCount) {
  const others = counts.filter((each) => !isExact(each));
  const whole = ofCount(wish, exact);
  const count = others.at(-1);
  if (!count) return whole;

  const quantity = productOf(others);
  const byCount = servingOfCount(wish, { ...count, quantity });
  if (whole.doubt) return byCount ? { serving: byCount, doubt: whole.doubt } : whole;

  const kcal = kcalOf(whole.serving);
  // Cans and bottles go by what each holds.
  const isPackSize = exact.unit === 'ml' && ['stick', ...PACKS].includes(count.unit);
  const leansToEach = counts.at(-1) !== exact || count.unit === 'any' || isPackSize;
  const doubtOfEach = byCount
    ? distance(kcal * quantity, kcalOf(byCount)) - distance(kcal, kcalOf(byCount))
    : 0;
  const isOfEach = doubtOfEach < (leansToEach ? LEANING : -LEANING);
  return isOfEach ? repeated(whole, quantity) : whole;
}

function ofCounts(wish: Wish, counts: readonly TypedCount[]): ServingReading {
  const exacts = counts.filter(isExact);
  const exact = exacts.find(({ unit }) => unit === 'gram') ?? exacts[0];
  if (exact) {
    const reading = ofWeightAndCount(wish, counts, exact);
    const isAtOdds = exacts.some((each) => each !== exact && each.unit === exact.unit);
    return isAtOdds ? { ...reading, doubt: 'unit' } : reading;
  }

  const inner = counts.find(({ unit }) => !HOLDERS.includes(unit)) ?? counts.at(-1);
  if (!inner) {
    const serving = times(sizedPortion(wish) ?? wish.food.portions[0], 1);
    return inItsSize(wish, { serving, doubt: null });
  }

  // A vessel with no number of its own takes the next: ジョッキ 大 2杯.
  const holders = counts.filter(
    (each) =>
      each !== inner &&
      (HOLDERS.includes(each.unit) || (each.unit === 'helping' && inner.quantity === 1)),
  );
  const count = { ...inner, quantity: inner.quantity * productOf(holders) };
  const reading = inItsSize(wish, ofCount(wish, count), count);
  return counts.length > holders.length + 1 ? { ...reading, doubt: 'unit' } : reading;
}

function inParts(food: Food, reading: ServingReading, choices: PartChoices): ServingReading {
  const parts = Object.keys(choices);
  if (parts.length === 0) return reading;

  const { serving } = reading;
  if (serving.unit !== 'portion') return { serving, doubt: 'part' };

  const portion = (food.parts ? withParts : withGuessedParts)(food, serving.portion, choices);
  const isKnown = parts.every((part) => part in (food.parts ?? {}));
  return { serving: { ...serving, portion }, doubt: isKnown ? reading.doubt : 'part' };
}

function withinLimits(serving: Serving): Serving | null {
  const { min, max, decimals } = QUANTITY[serving.unit];
  // A pinch weighs less than the least that can be logged.
  const least = serving.unit === 'gram' && serving.quantity > 0 ? min : 0;
  const quantity = Math.max(roundTo(serving.quantity, decimals), least);
  return quantity >= min && quantity <= max ? { ...serving, quantity } : null;
}

function ofAmount(food: Food, amount: TypedAmount): ServingReading {
  const { wording } = amount;
  const sizes = amount.sizes.map(({ size, text }) => ({ food, size, wording, text }));
  // The 大 of 大福 大 is in the name too, but is said once more.
  const isNamed = (text: string) =>
    isInName(food, text) && !wording.includes(`${food.standsInFor ?? food.name} ${text}`);
  const sized = sizes.find(sizedPortion) ?? sizes.find(({ text }) => !isNamed(text));

  // A set meal's 大盛り is of its rice.
  const size = sized?.size ?? null;
  const isOfRice =
    sized && food.parts?.rice && !sizedPortion(sized) && (size === 'large' || size === 'small');
  const wish = { food, wording, size: isOfRice ? null : size, sizeText: sized?.text };
  const parts = isOfRice ? { rice: size, ...amount.parts } : amount.parts;

  const counts = meantCounts(food, amount.counts, wording);
  const hasOwnCount = counts.some(({ unit }) => unit !== 'share' && unit !== 'times');
  const factors = counts.filter(
    ({ unit }) => unit === 'times' || (unit === 'share' && hasOwnCount),
  );
  const others = counts.filter((count) => !factors.includes(count));
  const reading = inParts(food, repeated(ofCounts(wish, others), productOf(factors)), parts);

  const serving = withinLimits(reading.serving);
  if (!serving) return { serving: usualServing(food), doubt: 'wild' };
  if (isInOtherState(food, wording)) return { serving, doubt: 'state' };
  return { serving, doubt: reading.doubt ?? (isWild(food, serving) ? 'wild' : null) };
}

/** The figures are for the edible part, which is far less than what was weighed. */
const WITH_REFUSE = /(?:[殻骨]|さや)(?:[付つ]き|ごと|込み?)|bone[ -]in|in (?:the )?(?:shell|pod)/;

/** A plain food tells what a gram of the product holds, but not how large its pieces are. */
function borrowsPiece(food: Food, amount: TypedAmount, { portion }: Serving): boolean {
  if (food.standsInFor === undefined || food.brand !== null || isDrink(food)) return false;
  if (amount.counts.some(isExact) || measureOf(portion).sizes.length > 0) return false;

  const counts = meantCounts(food, amount.counts, amount.wording);
  const isSized = amount.sizes.some(({ text }) => !food.standsInFor?.startsWith(text));
  return isSized || counts.some(({ unit }) => unit === 'any' || PIECES.includes(unit));
}

/** What a typed amount comes to for this food, and whether the user must be asked about it. */
export function readServing(labelled: Food, typed: TypedAmount): ServingReading {
  // ピノ 半分 is half the box, and ピノ 1個 may be the box or one of its pieces.
  const [count] = typed.counts;
  const isOne = count?.quantity === 1 && (count.unit === 'item' || count.unit === 'any');
  const food = isOne || count?.unit === 'share' ? withWholePack(labelled) : labelled;
  if (isOne && food !== labelled && typed.counts.length === 1)
    return { serving: usualServing(food), doubt: 'unit' };

  const amount = withPiecesCounted(food, typed);
  const spooned = withSpoons(food, amount);
  const reading = ofAmount(food, spooned.amount);
  const isUnsure =
    spooned.isAmbiguous ||
    borrowsPiece(food, amount, reading.serving) ||
    amount.counts.some(
      (count) => count.isUnsure ?? (count.unit === 'gram' && WITH_REFUSE.test(amount.wording)),
    );
  return isUnsure ? { ...reading, doubt: 'unit' } : reading;
}
