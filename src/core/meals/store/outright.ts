// What needs no search of the catalogue: bare kcal, and a saved meal.
import { splitAmount, timesIn } from '../../amounts/typed-amount';
import { kcalHelping, kcalIn } from '../../entries/bare-kcal';
import { QUANTITY } from '../../foods/serving';
import { clamp, roundTo } from '../../numbers/numbers';
import { foldText } from '../../search/words/fold';
import type { MealItem } from '../meal';
import type { Reader } from './reader';

function savedMeal({ pantry }: Reader, text: string): MealItem[] | null {
  const { words, amount } = splitAmount(text);
  const times = amount && timesIn(amount);
  const meal = pantry.own.meals.find(({ record }) => foldText(record.name) === foldText(words));

  return (
    meal?.record.helpings.map((helping) => {
      const { min, max, decimals } = QUANTITY[helping.unit];
      const meant = roundTo(helping.quantity * (times ?? 1), decimals);
      const quantity = clamp(meant, min, max);
      const doubt = quantity !== meant || (amount && times === null) ? 'unit' : null;
      return { text, matches: [{ helping: { ...helping, quantity }, food: null, doubt }] };
    }) ?? null
  );
}

export function outrightItems(reader: Reader, text: string): MealItem[] | null {
  const typed = /cal|カロリー/i.test(text) ? kcalIn(text) : null;
  if (!typed) return reader.pantry.own.meals.length > 0 ? savedMeal(reader, text) : null;
  if (typed.kcal === null) return [{ text, matches: [] }];

  const helping = kcalHelping(typed.kcal, typed.name ?? text, reader.servingLabel);
  return [{ text, matches: [{ helping, food: null, doubt: null }] }];
}
