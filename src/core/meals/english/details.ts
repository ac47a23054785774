// Which of the phrases that follow a food belong to it.
import type { TypedAmount } from '../../amounts/typed-amount';
import { kcalIn } from '../../entries/bare-kcal';
import { isMeasured, type FoodPhrase } from './phrases';
import { isBase, isFilledDish, isFilling, isManner, isRich, isTelling } from './word-kinds';

/** A phrase that names a food, and those after it that may describe it. */
export interface Description {
  head: FoodPhrase;
  details: readonly FoodPhrase[];
}

/** English names the food itself last. */
export const nounOf = ({ words }: FoodPhrase) =>
  words.filter((word) => !isManner(word)).at(-1) ?? words.at(-1) ?? '';

/** "Cooked" and "low fat" name no food, but "a soft drink" does. */
const onlyDescribes = ({ words, text }: FoodPhrase) =>
  words.every(isManner) && !/\b(?:drink|beverage|sub)s?$/.test(text);

const isAnotherFood = (phrase: FoodPhrase) =>
  phrase.words.length > 0 &&
  !onlyDescribes(phrase) &&
  (phrase.link === 'new' ||
    isMeasured(phrase) ||
    (phrase.link === 'and' && phrase.amount !== null));

/** The phrases in runs, each of which starts with one that cannot describe the food before it. */
export function runsOf(phrases: readonly FoodPhrase[]): FoodPhrase[][] {
  const runs: FoodPhrase[][] = [];
  for (const phrase of phrases) {
    const run = runs.at(-1);
    if (!run || isAnotherFood(phrase) || kcalIn(phrase.text) !== null) runs.push([phrase]);
    else run.push(phrase);
  }
  return runs;
}

/** "A taco, weighing 148 g" has its amount in a phrase of its own. */
export function amountOf({ head, details }: Description): TypedAmount | null {
  const givesAmount = (detail: FoodPhrase) =>
    detail.words.length === 0
      ? detail.amount
      : onlyDescribes(detail) && isMeasured(detail) && !head.amount;

  const later = details.find(givesAmount)?.amount;
  if (!later || !head.amount) return head.amount ?? later ?? null;

  const isExact = later.counts.some(({ unit }) => unit === 'gram' || unit === 'ml');
  return isExact || !isMeasured(head) ? { ...head.amount, counts: later.counts } : head.amount;
}

/** Whether a detail that was taken for a part of the food says what its name does not: "in oil", "without". */
export const changesFood = ({ link, words }: FoodPhrase, name: string) =>
  words.some(
    (word) => (isTelling(word) || (link === 'about' && isRich(word))) && !name.includes(word),
  );

/**
 * The details that are no foods of their own.
 * @param name Of the food that was found, in lower case.
 * @param answered The details that its name has.
 */
export function partsOfFood(
  { head, details }: Description,
  name: string,
  answered: readonly FoodPhrase[],
) {
  const isFilled = head.words.some(isFilledDish);

  const [first] = details;
  const listsFillings =
    first !== undefined &&
    first.link !== 'and' &&
    (isFilled || (first.link === 'about' && isFilling(nounOf(first))));

  function isPartOfIt(detail: FoodPhrase) {
    const noun = nounOf(detail);
    // The bagel of "butter on a bagel" is eaten too.
    if (detail.link === 'about') return isFilled || !isBase(noun) || name.includes(noun);

    return onlyDescribes(detail) || (listsFillings && isFilling(noun)) || answered.includes(detail);
  }

  return details.filter(isPartOfIt);
}
