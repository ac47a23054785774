import type { TypedAmount } from '../amounts/typed-amount';
import { servingFor } from '../amounts/typed-serving';
import type { Chain } from '../catalogue/chain';
import type { TypedKcal } from '../entries/bare-kcal';
import { helpingOf, type Helping } from '../entries/food-entry';
import { lastServing, type Habits } from '../entries/habits';
import type { Food } from '../foods/food';
import { usualServing, type Serving } from '../foods/serving';
import type { CustomFood } from '../own-foods/custom-food';
import type { FoodSet } from '../own-foods/food-set';
import type { DayPeriod } from '../periods/mealtime';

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
}

export interface FoodOffer {
  kind: 'food';
  food: Food;
  serving: Serving;
  /** The query gave an amount that this food's portions cannot express. */
  needsAmount: boolean;
  /** What to edit, if the user made this food. */
  record?: CustomFood | FoodSet;
}

/** A saved meal or, without a record, the same meal of the day before. */
export interface MealOffer {
  kind: 'meal';
  helpings: readonly Helping[];
  record?: FoodSet;
}

export type Choice = FoodOffer | MealOffer;

/** A row of Add Food. */
export type Offer = Choice | ({ kind: 'kcal' } & TypedKcal) | { kind: 'chain'; chain: Chain };

export interface OfferSection {
  title?: 'usual' | 'recent' | 'staples' | 'meals' | 'dishes' | 'custom' | 'online';
  offers: readonly Offer[];
}

/** Offers each food in the amount that was typed or, with none, in the amount last used. */
export const foodOfferer =
  (amount: TypedAmount | null, habits: Habits, dayPeriod?: DayPeriod) =>
  (food: Food): FoodOffer => {
    const serving = amount
      ? servingFor(food, amount)
      : lastServing(food, habits, dayPeriod?.periodId);

    return { kind: 'food', food, serving: serving ?? usualServing(food), needsAmount: !serving };
  };

export const plainOffer = foodOfferer(null, []);

export const mealOffer = ({ record }: { record: FoodSet }): MealOffer => ({
  kind: 'meal',
  helpings: record.helpings,
  record,
});

export const helpingsOf = (offer: Choice) =>
  offer.kind === 'meal' ? offer.helpings : [helpingOf(offer.food, offer.serving)];

/** Keeps the offers that were asked for, and each food only where it first appears. */
export function sift(
  sections: readonly OfferSection[],
  { isFoodsOnly }: OfferRequest,
): OfferSection[] {
  const seen = new Set<string>();

  function isKept(offer: Offer) {
    if (offer.kind === 'food') return !seen.has(offer.food.id) && seen.add(offer.food.id);
    return offer.kind === 'chain' || !isFoodsOnly;
  }

  return sections.map((section) => ({ ...section, offers: section.offers.filter(isKept) }));
}
