import type { TypedAmount } from '../amounts/typed-amount';
import { helpingOf } from '../entries/food-entry';
import type { Habits } from '../entries/habits';
import { lacksServing, type Food } from '../foods/food';
import { foodOfferer } from '../offers/offer';
import type { Match } from './meal';

/** How many foods an item can be swapped among. */
export const MAX_MATCHES = 8;

export interface Eater {
  habits: Habits;
  periodId: number | null;
}

/** A food as its row in Add Food offers it: in the amount written or, with none, the one last used. */
export function matchOf(food: Food, amount: TypedAmount | null, eater: Eater): Match {
  const { serving, doubt, needsAmount } = foodOfferer(amount, eater.habits, eater)(food);
  // An estimated size is as good as a plain food's portion, and its row says that it is one.
  const hasNoAmount = needsAmount && lacksServing(food);
  return { food, helping: helpingOf(food, serving), doubt: doubt ?? (hasNoAmount ? 'unit' : null) };
}

export const doubted = (match: Match): Match => ({ ...match, doubt: 'food' });

/** In kcal per gram. Two foods that are further apart are not forms of the same one. */
const MAX_ENERGY_GAP = 0.7;

const kcalPerG = ({ helping: { portion } }: Match) => portion.kcal / (portion.grams ?? NaN);

export const areFarApart = (a: Match, b: Match) =>
  Math.abs(kcalPerG(a) - kcalPerG(b)) > MAX_ENERGY_GAP;
