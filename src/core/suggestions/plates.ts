import type { Chain } from '../catalogue/chain';
import type { MenuCategory } from '../catalogue/menu-category';
import { isBareKcal } from '../entries/bare-kcal';
import { bareHelping, helpingOf, type FoodEntry } from '../entries/food-entry';
import { isBareWeight, type Food } from '../foods/food';
import { oneOf, usualServing } from '../foods/serving';
import { groupBy } from '../numbers/group-by';
import { addDays, type DateKey, type DateRange } from '../time/dates';
import { LIGHT_FOODS, MAINS, RICE, SIDES } from './everyday-foods';
import type { Plate } from './suggest';
import { isVegetableDish } from './vegetable-dish';

export type PlateSource = 'everyday' | 'usual' | Chain;

export const usualHelping = (food: Food) => helpingOf(food, usualServing(food));

export function everydayPlates(foods: readonly Food[]): Plate[] {
  const among = (ids: readonly string[]) =>
    foods.filter(({ id }) => ids.includes(id)).map(usualHelping);
  const [mains, sides, rice] = [among(MAINS), among(SIDES), among([RICE])];
  const pairs = mains.flatMap((main) => sides.map((side) => [main, side]));

  return [
    ...pairs.map((pair) => [...pair, ...rice]),
    ...pairs,
    ...[...mains, ...sides, ...among(LIGHT_FOODS)].map((helping) => [helping]),
  ];
}

const NEVER_SUGGESTED: readonly MenuCategory[] = ['seasonings', 'alcohol'];
const TREATS: readonly MenuCategory[] = ['sweets', 'snacks', 'drinks'];
const NOT_FOR_EVERYONE = /お子様|おこさま|キッズ|の一部|\bkids?\b/i;

/** Each main is tried with each salad. A menu starts with its best-known items. */
const MAX_MAINS = 150;
const MAX_SALADS = 5;
const MAX_SALAD_KCAL = 150;

/** Each item that is still sold, in each size and with a salad. Treats only where there is nothing else. */
export function menuPlates(menu: readonly { food: Food; category: MenuCategory }[]): Plate[] {
  const sold = menu.filter(
    ({ food, category }) =>
      !food.origin?.isDelisted &&
      !NEVER_SUGGESTED.includes(category) &&
      !NOT_FOR_EVERYONE.test(food.name),
  );
  const meals = sold.filter(({ category }) => !TREATS.includes(category));

  const items = (meals.length > 0 ? meals : sold).map(({ food, category }) => ({
    category,
    sizes: food.portions
      .filter((size) => !isBareWeight(size))
      .map((size) => helpingOf(food, oneOf(size))),
  }));
  const sizesOf = (isWanted: (category: MenuCategory) => boolean) =>
    items.filter(({ category }) => isWanted(category)).flatMap(({ sizes }) => sizes);

  const salads = sizesOf((category) => category === 'salads')
    .filter((salad) => isVegetableDish(salad) && salad.portion.kcal <= MAX_SALAD_KCAL)
    .sort((a, b) => (a.portion.saltG ?? 1) - (b.portion.saltG ?? 1))
    .slice(0, MAX_SALADS);
  const mains = sizesOf((category) => category !== 'salads').slice(0, MAX_MAINS);

  return [
    ...sizesOf(() => true).map((helping) => [helping]),
    ...mains.flatMap((main) => salads.map((salad) => [main, salad])),
  ];
}

/** The four weeks from which a day's habits are taken. */
export const habitRange = (date: DateKey): DateRange => ({
  from: addDays(date, -28),
  to: addDays(date, -1),
});

const foodsKey = (meal: readonly FoodEntry[]) =>
  JSON.stringify(meal.map(({ foodId, name }) => foodId ?? name).sort());

/** The meals and foods that were eaten on two days or more, as they were last eaten. */
export function habitualPlates(entries: readonly FoodEntry[]): Plate[] {
  const foods = entries.filter((entry) => !isBareKcal(entry));
  const meals = [...groupBy(foods, ({ date, periodId }) => [date, periodId].join()).values()];
  const repeats = groupBy([...meals, ...foods.map((food) => [food])], foodsKey);

  return [...repeats.values()]
    .filter((same) => new Set(same.map(([first]) => first?.date)).size > 1)
    .map((same) => same.at(-1)?.map(bareHelping) ?? []);
}
