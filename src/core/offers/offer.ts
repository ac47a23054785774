import { timesIn, type TypedAmount } from '../amounts/typed-amount';
import { readServing, type AmountDoubt } from '../amounts/typed-serving';
import { withWholePack } from '../amounts/whole-pack';
import type { Chain } from '../catalogue/chain';
import type { MenuCategory } from '../catalogue/menu-category';
import type { TypedKcal } from '../entries/bare-kcal';
import { helpingOf, type Helping } from '../entries/food-entry';
import { lastServing, type Habits } from '../entries/habits';
import { hasBorrowedServing, lacksServing, type Food } from '../foods/food';
import { servingAgain, type Serving } from '../foods/serving';
import type { LabelReading } from '../labels/read-label';
import { roundTo } from '../numbers/numbers';
import type { CustomFood } from '../own-foods/custom-food';
import { MEAL_TIMES, timesOver, type FoodSet } from '../own-foods/food-set';
import type { DayPeriod } from '../periods/mealtime';
import { foldText } from '../search/words/fold';

export const SHELVES = ['all', 'favourites', 'chains', 'mine'] as const;

/** A list that can be browsed: one of `SHELVES`, or a chain's menu. */
export type Shelf = (typeof SHELVES)[number] | Chain;

export interface OfferRequest {
  shelf: Shelf;
  query: string;
  /** Left out when the food is for a dish or a saved meal. */
  dayPeriod?: DayPeriod;
  /** Leaves out meals and bare kcal, which cannot be an ingredient or have a barcode. */
  isFoodsOnly: boolean;
  /** What the online lookup has just answered this query with. */
  foundIds?: readonly string[];
}

export interface FoodOffer {
  kind: 'food';
  food: Food;
  serving: Serving;
  /** The typed amount is in doubt, or it has no usual one. */
  needsAmount: boolean;
  doubt?: AmountDoubt | null;
  /** What was typed, if it has an amount. */
  wording?: string;
  /** Only 100 g of it is known, and no amount has been typed or logged. */
  isUnmeasured?: boolean;
  /** What to edit, if the user made this food. */
  record?: CustomFood | FoodSet;
  /** The code that it was found by. */
  barcode?: string;
}

/** A saved meal or, without a record, the same meal of the day before. */
export interface MealOffer {
  kind: 'meal';
  helpings: readonly Helping[];
  record?: FoodSet;
  /** How many times over it is meant. `null` if the typed amount is none that a meal can take. */
  times?: number | null;
}

export type Choice = FoodOffer | MealOffer;

/** A row of Add Food. */
export type Offer =
  | Choice
  | ({ kind: 'kcal' } & TypedKcal)
  | { kind: 'chain'; chain: Chain }
  // A typed code that no food has, or `null` for a mistyped one.
  | { kind: 'barcode'; barcode: string | null }
  // Typed figures, of which to make a food.
  | { kind: 'figures'; reading: LabelReading };

type ShopsTitle = 'ownShops' | 'bestKnown' | 'stores' | 'restaurants' | 'makers' | 'abroad';
type OwnTitle = 'meals' | 'ownDishes' | 'custom' | 'corrected';

export type SectionTitle =
  'usual' | 'recent' | 'staples' | 'online' | 'delisted' | OwnTitle | ShopsTitle | MenuCategory;

export interface OfferSection {
  title?: SectionTitle;
  offers: readonly Offer[];
}

/** Offers each food in the amount that was typed or, with none, in the amount last used. */
export const foodOfferer =
  (amount: TypedAmount | null, habits: Habits, dayPeriod?: Pick<DayPeriod, 'periodId'>) =>
  (food: Food): FoodOffer => {
    if (amount) {
      const { serving, doubt } = readServing(food, amount);
      const { wording } = amount;
      return { kind: 'food', food, serving, needsAmount: doubt !== null, doubt, wording };
    }
    const serving = lastServing(withWholePack(food), habits, dayPeriod?.periodId);
    const isUnmeasured =
      (lacksServing(food) || hasBorrowedServing(food)) &&
      !habits.some(({ foodId }) => foodId === food.id);

    return { kind: 'food', food, serving, needsAmount: isUnmeasured, isUnmeasured };
  };

export const plainOffer = foodOfferer(null, []);

/** A food in an amount that it was logged in before, where there is one. */
export function offerAgain(food: Food, earlier?: Serving): FoodOffer {
  const serving = earlier && servingAgain(food, earlier);
  return serving ? { kind: 'food', food, serving, needsAmount: false } : plainOffer(food);
}

/** Offers each saved meal as many times over as was typed. A number in its name is no amount. */
export const mealOfferer =
  (amount: TypedAmount | null) =>
  ({ record }: { record: FoodSet }): MealOffer => {
    const isNamed = !amount || foldText(record.name).includes(foldText(amount.wording));
    const typed = isNamed ? 1 : (timesIn(amount) ?? 0);
    const times = roundTo(typed, MEAL_TIMES.decimals);
    const isInRange = times >= MEAL_TIMES.min && times <= MEAL_TIMES.max;

    return { kind: 'meal', helpings: record.helpings, record, times: isInRange ? times : null };
  };

export const helpingsOf = (offer: Choice) =>
  offer.kind === 'meal'
    ? timesOver(offer.helpings, offer.times ?? 1)
    : [helpingOf(offer.food, offer.serving)];

/** Keeps the foods and meals whose name or brand has each of the words, as 朝バナナ has 朝. */
export function namedInFull(sections: readonly OfferSection[], words: string): OfferSection[] {
  const wanted = words.split(/\s+/).map((word) => foldText(word));
  const hasWords = (...names: (string | null | undefined)[]) =>
    wanted.every((word) => foldText(names.join(' ')).includes(word));

  const isNamed = (offer: Offer) =>
    offer.kind === 'food'
      ? hasWords(offer.food.standsInFor, offer.food.name, offer.food.brand)
      : offer.kind === 'meal' && hasWords(offer.record?.name);

  return sections.flatMap((section) => {
    const offers = section.offers.filter(isNamed);
    return offers.length > 0 ? { ...section, offers } : [];
  });
}

/** Keeps the offers that were asked for, and each food only where it first appears. */
export function sift(
  sections: readonly OfferSection[],
  { isFoodsOnly }: OfferRequest,
): OfferSection[] {
  const seen = new Set<string>();

  function isKept(offer: Offer) {
    if (offer.kind === 'food') return !seen.has(offer.food.id) && seen.add(offer.food.id);
    return !isFoodsOnly || (offer.kind !== 'meal' && offer.kind !== 'kcal');
  }

  return sections.map((section) => ({ ...section, offers: section.offers.filter(isKept) }));
}
