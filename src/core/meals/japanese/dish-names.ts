// A main dish is often named by what is in it, in words that are also foods of their own.
import { foodKindOf } from '../../foods/kinds/food-kind';
import { kindWordsIn, plainSpelling } from '../../foods/kinds/kind-words';
import { oneOf } from '../../search/words/dictionary';
import { toHiragana } from '../../text/characters';
import { lazy } from '../../text/lazy';
import words from './words.json';

const patterns = lazy(() => ({
  garnish: new RegExp(`${oneOf(words.garnishes)}$`),
  mainDish: new RegExp(`^${oneOf(words.mainDishes)}`),
  manner: new RegExp(`^${oneOf(words.manners)}$`),
  kind: new RegExp(`^${oneOf(words.kinds)}味?$`),
  ingredient: new RegExp(`^${oneOf(words.ingredients)}$`),
  family: new RegExp(`^${oneOf(words.families)}$`),
  standAlone: new RegExp(`^${oneOf(words.standAlones)}$`),
  substitute: new RegExp(
    `^${oneOf(words.substitutes)}(?:${oneOf(words.mainDishes)}|麺|米|ライス|ご飯|ごはん|パン|ピザ|ステーキ)$`,
  ),
  filledDish: new RegExp(
    `(?:${oneOf(words.ingredients)}|${oneOf(words.fillings)})の?${oneOf(words.mainDishes)}$`,
  ),
}));

/** The 九条ねぎ of 九条ねぎ ラーメン is not eaten by itself. */
export const garnishes = (earlier: string, dish: string) =>
  patterns().garnish.test(earlier) && patterns().mainDish.test(dish);

/** ベーコンのパスタ is more than boiled pasta, although it ends with that name. */
export const isFilledDish = (name: string) => patterns().filledDish.test(name);

export const isIngredient = (name: string) => patterns().ingredient.test(name);

/** By itself, it says how the food beside it was made: ゆで, 乾麺, 低脂肪. */
export const isManner = (name: string) => patterns().manner.test(name);

/** It is a food, but may only tell the kind of the one before it, as in ラーメン 1杯 味噌. */
export const mayTellKind = (name: string) => patterns().kind.test(name);

/** It comes in many kinds, each with a name of its own. */
export const isFamily = (name: string) => patterns().family.test(name);

/** It is mostly eaten by itself, beside other foods: 牛乳 パン is no 牛乳パン. */
export const standsAlone = (name: string) => patterns().standAlone.test(name);

/** The word for a food with which a name ends. */
function foodWordEnding(name: string) {
  const plain = plainSpelling(name);
  const [last] = kindWordsIn(plain);
  return last && toHiragana(plain).endsWith(last.sound) ? last : undefined;
}

/** Shops are named after these too: 星乃珈琲 パンケーキ, 富士そば カツ丼. */
const SHOP_AND_DISH = /珈琲 |(?:そば|うどん|ラーメン) .*(?:そば|うどん|ラーメン|丼|カレー)$/;

/** ねぎ塩チキン is no known name, but it ends as a food's does, and so is no shop that sells ご飯. */
export function isOtherDish(name: string, next: string): boolean {
  const kind = foodWordEnding(name)?.kind;
  return (
    kind !== undefined &&
    !['plate', kind].includes(foodKindOf(next)) &&
    !SHOP_AND_DISH.test(`${name} ${next}`)
  );
}

/** りんごケーキ is one dish, and not two names that dictation ran together. */
export const makesDishName = (first: string, last: string) =>
  /^(?:弁当|定食)$/.test(last) ||
  (foodWordEnding(last)?.isDish === true &&
    foodWordEnding(first)?.isDish === false &&
    !standsAlone(first) &&
    !standsAlone(last));

/** しらたきパスタ has no pasta in it. */
export const isSubstitute = (name: string) => patterns().substitute.test(name);
