// Home cooking is named AとBのC, in more ways than any list can hold.
import { isNew, phraseOf, type Phrase } from '../meanings/query';
import { HOME_DISH_COST, OMISSION_COST } from '../weights';
import { oneOf } from '../words/dictionary';
import { foldWords, isTelling } from '../words/fold';
import { canStandAlone } from '../words/pieces';
import vocabulary from '../words/vocabulary.json';

const words = vocabulary.homeDishes;

const MIN_LENGTH_OF_PAIR = 4;

/** Groups of ways to cook that give much the same dish, each with its two commonest first. */
const METHODS = words.methods.map(foldWords);
const END = `${oneOf(words.suffixes)}?$`;
const ENDING_METHOD = new RegExp(`(${METHODS.flat().join('|')})${END}`);

/** The の of a food such as きのこ is no particle. */
const INSIDE_FOOD = foldWords(words.foodsWithNo).map((food) =>
  food.replace(/(.+の)(.+)/, '(?<=$1)$2'),
);
const CONTENTS_AND_DISH = new RegExp(
  `^(.+)の(?!${INSIDE_FOOD.join('|')})(.{2,}?|${oneOf(words.oneLetterDishes)})${END}`,
);

/** Lean cuts and offal have figures of their own, and 牛乳 and 牛蒡 are no beef. */
const MEAT = new RegExp(`^${oneOf(words.meats)}(?!${foldWords(words.notPlainMeat).join('|')})`);

/** Any other cut is reduced to its animal, so that 豚こま finds 豚ニラ炒め. */
const kindOf = (ingredient: string) => MEAT.exec(ingredient)?.[0] ?? ingredient;

/** Any と may be the one that joins two ingredients, or a part of とまと. */
const pairsIn = (text: string) =>
  Array.from(text.matchAll(/(?!^)と(?!$)/g), ({ index }) =>
    [text.slice(0, index), text.slice(index + 1)].map(kindOf),
  ).filter((pair) => pair.every(canStandAlone));

/** The nearest dish is a C with A or B, then one with both or cooked like it, then any C. */
export function nearestDishes({ letters }: Phrase): Phrase[] {
  const [ending = '', method = ''] = ENDING_METHOD.exec(letters) ?? [];
  const [, contents = letters.slice(0, -ending.length), dish = ''] =
    CONTENTS_AND_DISH.exec(letters) ?? [];
  const alike = METHODS.find((group) => group.includes(method))?.slice(0, 2) ?? [];

  const pairs = pairsIn(contents);
  const ingredients = [...pairs.flat(), kindOf(contents)].filter(canStandAlone);
  // With no particle to part them, as in なすひき肉炒め, only the first ingredient's start is sure.
  const isRunTogether = dish === '' && contents.length >= MIN_LENGTH_OF_PAIR;
  const madeInto = (word: string, cost: number) =>
    word === '' ? [] : ingredients.map((ingredient) => phraseOf([ingredient, word], cost));

  return [
    ...madeInto(dish, HOME_DISH_COST.sameDish),
    ...pairs.map((pair) => phraseOf(pair, HOME_DISH_COST.sameIngredients)),
    ...madeInto(method, HOME_DISH_COST.sameMethod),
    ...alike.flatMap((word) => madeInto(word, HOME_DISH_COST.likeMethod)),
    ...(isRunTogether ? [phraseOf([contents.slice(0, 2), method], HOME_DISH_COST.sameStart)] : []),
    ...(isTelling(dish) ? [phraseOf([dish], OMISSION_COST.any)] : []),
  ].filter(isNew);
}
