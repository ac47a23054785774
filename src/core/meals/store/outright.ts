// What needs no search of the catalogue: bare kcal, and a saved meal.
import { splitAmount } from '../../amounts/typed-amount';
import { kcalHelping, kcalIn } from '../../entries/bare-kcal';
import { helpingsOf, mealOfferer } from '../../offers/offer';
import { foldText } from '../../search/words/fold';
import type { MealItem } from '../meal';
import type { Reader } from './reader';

function savedMeal({ pantry }: Reader, text: string): MealItem[] | null {
  const { words, amount } = splitAmount(text);

  const meal = pantry.own.meals.find(({ record }) => foldText(record.name) === foldText(words));

  if (!meal) return null;

  const offer = mealOfferer(amount)(meal);
  const doubt = offer.times === null ? 'unit' : null;
  return helpingsOf(offer).map((helping) => ({ text, matches: [{ helping, food: null, doubt }] }));
}

export function outrightItems(reader: Reader, text: string): MealItem[] | null {
  const typed = /cal|カロリー/i.test(text) ? kcalIn(text) : null;
  if (!typed) return reader.pantry.own.meals.length > 0 ? savedMeal(reader, text) : null;
  if (typed.kcal === null) return [{ text, matches: [] }];

  const helping = kcalHelping(
    typed.kcal,
    typed.name ?? reader.kcalName ?? text,
    reader.servingLabel,
  );
  return [{ text, matches: [{ helping, food: null, doubt: null }] }];
}
