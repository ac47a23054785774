// A main dish is often named by what is in it, in words that are also foods of their own.
import { oneOf } from '../../search/words/dictionary';
import { lazy } from '../../text/lazy';
import words from './words.json';

const patterns = lazy(() => ({
  garnish: new RegExp(`${oneOf(words.garnishes)}$`),
  mainDish: new RegExp(`^${oneOf(words.mainDishes)}`),
  filledDish: new RegExp(
    `(?:${oneOf(words.ingredients)}|${oneOf(words.fillings)})の?${oneOf(words.mainDishes)}$`,
  ),
}));

/** The 九条ねぎ of 九条ねぎ ラーメン is not eaten by itself. */
export const garnishes = (earlier: string, dish: string) =>
  patterns().garnish.test(earlier) && patterns().mainDish.test(dish);

/** ベーコンのパスタ is more than boiled pasta, although it ends with that name. */
export const isFilledDish = (name: string) => patterns().filledDish.test(name);
