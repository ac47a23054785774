import { amountIn } from '../entries/nutrient-total';
import { groupBy } from '../numbers/group-by';
import { sum, wholePercents } from '../numbers/numbers';
import type { NutrientKey } from '../nutrients/nutrients';
import type { EatenDay } from './balance';

/** What each food gave on an average day, most first, and the names of those without a figure. */
export function contributionsTo(key: NutrientKey, days: readonly EatenDay[]) {
  const eaten = days.flatMap(({ foods }) => foods);
  const measured = eaten.map((helping) => ({ helping, amount: amountIn(helping, key) }));
  const byFood = groupBy(measured, ({ helping }) => JSON.stringify([helping.brand, helping.name]));

  const foods = [...byFood.values()]
    .flatMap((same) => {
      const amount = sum(same.map((each) => each.amount ?? 0)) / days.length;
      return same[0] && amount > 0 ? { helping: same[0].helping, times: same.length, amount } : [];
    })
    .sort((a, b) => b.amount - a.amount);
  const percents = wholePercents(foods.map(({ amount }) => amount));
  const unknown = measured.filter(({ amount }) => amount === null);

  return {
    foods: foods.map((food, index) => ({ ...food, percent: percents[index] ?? 0 })),
    unknownNames: [...new Set(unknown.map(({ helping }) => helping.name))],
  };
}
