import type { Database } from '../../../src/core/db/database';
import { OWN_PORTION_ID, type Food } from '../../../src/core/foods/food';
import { foodOfCustom } from '../../../src/core/own-foods/custom-food';
import { foodOfSet } from '../../../src/core/own-foods/food-set';
import { saveCustomFood } from '../../../src/core/own-foods/store/custom-foods';
import { setFavourite } from '../../../src/core/own-foods/store/favourites';
import { saveFoodSet } from '../../../src/core/own-foods/store/food-sets';
import { usualHelping } from '../../../src/core/suggestions/plates';
import type { Language } from '../../../src/core/text/language';
import type { Dishes } from '../menus';

/** What she buys in place of a dish of the menus, where the catalogue has it. */
const PRODUCTS = {
  おにぎり: 'ファミマ 手巻 紅しゃけ',
  サラダチキン: 'セブン サラダチキン',
  グラノーラ: 'カルビー フルグラ',
  カフェオレ: 'ドトール カフェラテ',
  きつねうどん: 'なか卯 きつねうどん',
  海鮮丼: 'すき家 まぐろたたき丼',
};

/** Each takes the place of a dish of the menus. The figures are made up, as a user's guess is. */
const CUSTOM_FOODS = [
  {
    dish: 'サンドイッチ',
    name: { ja: '駅前のパン屋の卵サンド', en: 'The bakery’s egg sandwich' },
    reading: 'えきまえのぱんやのたまごさんど',
    label: { ja: '1パック', en: '1 pack' },
    figures: { grams: 130, kcal: 340, proteinG: 12, fatG: 19, carbG: 30, saltG: 1.6 },
  },
  {
    dish: 'ようかん',
    name: { ja: 'おばあちゃんのおはぎ', en: 'Grandma’s ohagi' },
    reading: '',
    label: { ja: '1個', en: '1 piece' },
    figures: { grams: null, kcal: 180 },
  },
];

const STIR_FRY = {
  dish: '野菜炒め',
  name: { ja: 'わが家の野菜炒め', en: 'Our stir-fry' },
  label: { ja: '1人前', en: '1 serving' },
  servings: 2,
  /** In usual portions. */
  amounts: { 豚こま: 1.5, キャベツ: 4, もやし: 2, にんじん: 1, ごま油: 2, しょうゆ: 3 },
};

const BREAKFAST = {
  name: { ja: 'いつもの朝ごはん', en: 'My usual breakfast' },
  dishes: ['ごはん', '納豆', 'みそ汁'],
};

const FAVOURITES = ['プリン', 'サラダチキン', '納豆'];

/** Pickles and a second drink, so that the advice has salt and alcohol to speak of. */
const INDULGENCES = {
  ビール: ['生ビール', 'ハイボール'],
  焼き鮭: ['焼き鮭', '梅干し'],
  刺身: ['刺身', 'しょうゆ'],
  肉じゃが: ['肉じゃが', 'たくあん'],
  さばの味噌煮: ['さばの味噌煮', '梅干し'],
};

/** What the tour needs found, beyond the menus' dishes. */
export const TOUR_QUERIES = [
  ...Object.values(PRODUCTS),
  ...Object.keys(STIR_FRY.amounts),
  ...Object.values(INDULGENCES).flat(),
];

const foodsOf = (found: Dishes, queries: readonly string[]) =>
  queries.flatMap((query) => found.get(query) ?? []);

async function saveStirFry(diary: Database, found: Dishes, language: Language): Promise<Food> {
  const { name, label, servings, amounts } = STIR_FRY;
  const helpings = Object.entries(amounts).flatMap(([query, quantity]) =>
    foodsOf(found, [query]).map((food) => ({ ...usualHelping(food), quantity })),
  );

  const dish = { name: name[language], servings, helpings };
  return foodOfSet({ ...dish, id: await saveFoodSet(diary, dish) }, label[language]);
}

/** Saves her own foods and her favourites, and gives the menus' dishes as she has them. */
export async function stockTour(diary: Database, found: Dishes, language: Language) {
  const dishes = new Map(found);

  for (const [dish, query] of Object.entries(PRODUCTS)) {
    const [product] = foodsOf(found, [query]);
    if (product?.brand && !product.standsInFor) dishes.set(dish, [product]);
  }
  for (const { dish, name, reading, label, figures } of CUSTOM_FOODS) {
    const portion = { id: OWN_PORTION_ID, label: label[language], ...figures };
    const food = { name: name[language], reading, portion };
    dishes.set(dish, [foodOfCustom({ ...food, id: await saveCustomFood(diary, food) })]);
  }
  dishes.set(STIR_FRY.dish, [await saveStirFry(diary, found, language)]);
  for (const [dish, eaten] of Object.entries(INDULGENCES)) dishes.set(dish, foodsOf(found, eaten));

  const helpings = foodsOf(dishes, BREAKFAST.dishes).map(usualHelping);
  await saveFoodSet(diary, { name: BREAKFAST.name[language], servings: null, helpings });
  for (const food of foodsOf(dishes, FAVOURITES)) await setFavourite(diary, food, true);

  return dishes;
}
