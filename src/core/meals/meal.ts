import type { AmountDoubt } from '../amounts/typed-serving';
import type { Helping } from '../entries/food-entry';
import type { Food } from '../foods/food';
import type { When } from './when';

export const MEAL_LIMITS = { characters: 2000, foods: 40 };

export type Refusal = 'tooLong' | 'tooMany';

/** `food`: only a part of the words led to it. */
export type Doubt = AmountDoubt | 'food';

/** One way to read the words for a food. */
export interface Match {
  helping: Helping;
  /** `null` for bare kcal and for the helpings of a saved meal. */
  food: Food | null;
  /** What must be confirmed before it is saved. The helping is then the best guess. */
  doubt: Doubt | null;
}

export interface MealItem {
  /** The words as they were written. */
  text: string;
  /** The proposed one comes first. There are none if the words found nothing. */
  matches: readonly Match[];
  when?: When;
}

export interface MealReading {
  items: readonly MealItem[];
  refusal: Refusal | null;
}

/** Rules out most keystrokes at once: a short name has neither a joining word nor a second food. */
export const mayBeMeal = (text: string) => /.[とやには、,;+&・/\s].|[^ -~]{5}|.{80}/.test(text);

/** An item is known by its words, so that what was done to it lasts while more are typed. */
export const itemKey = ({ text }: MealItem, at: number, items: readonly MealItem[]) =>
  `${text} ${items.slice(0, at).filter((earlier) => earlier.text === text).length}`;

export const isAsking = ({ matches: [match] }: MealItem) => match?.doubt !== null;

export const helpingsIn = (items: readonly MealItem[]) =>
  items.flatMap(({ matches: [match] }) => match?.helping ?? []);

/** The item with its next match proposed. After the last comes the first again. */
export const swapped = (item: MealItem): MealItem => ({
  ...item,
  matches: [...item.matches.slice(1), ...item.matches.slice(0, 1)],
});

/** The item once the user has agreed to its guess, or has given another helping. */
export const answered = (item: MealItem, helping?: Helping): MealItem => ({
  ...item,
  matches: item.matches.map((match, at) =>
    at === 0 ? { ...match, helping: helping ?? match.helping, doubt: null } : match,
  ),
});
