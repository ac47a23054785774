// What a query may have meant when no food answers all of it.
import { phraseOf, type Phrase } from '../meanings/query';
import { foldWords, isCompound } from '../words/fold';

export const OMISSION_COST = { core: 28, any: 45, ending: 4 };

const COOKING = /^(raw|cooked|baked|roasted|grilled|steamed|boiled|sauteed|chopped|sliced|iced)$/;
const MIXED_DISHES = foldWords(
  'salad soup sandwich omelet omelette pasta pizza pie stew curry wrap bowl',
);
const STARTS_ACCOMPANIMENT = new Set(['with', 'w', 'without', 'no', 'on', 'in', 'and']);

export const saysSomething = (phrase: Phrase) => phrase.letters.length > 1 && phrase.isTelling;

/** A "tuna and corn salad" is more like a tuna salad or a corn salad than like tuna. */
function withOneIngredient(words: readonly string[], at: number): Phrase[] {
  const rest = words.slice(at + 1);
  const dish = MIXED_DISHES.find((each) => each === rest.at(-1));
  if (at < 1 || words[at] !== 'and' || rest.length < 2 || !dish) return [];

  return [[...words.slice(0, at), dish], rest].map((kept) => phraseOf(kept, OMISSION_COST.core));
}

/** English without how the food was cooked and what it came with: "roasted broccoli with garlic". */
export function coreFood(words: readonly string[]): Phrase[] {
  const end = words.findIndex((word) => STARTS_ACCOMPANIMENT.has(word));
  const core = (end > 0 ? words.slice(0, end) : words).filter((word) => !COOKING.test(word));
  if (core.length === 0 || core.length === words.length) return [];

  const dishes = withOneIngredient(words, end);
  return [...dishes, phraseOf(core, dishes.length > 0 ? OMISSION_COST.any : OMISSION_COST.core)];
}

/** English ends with the food, as in "homemade curry". In Japanese it is the longest word. */
function costOfDropping(word: string, isLast: boolean): number {
  if (isCompound(word)) return OMISSION_COST.any + word.length;
  return OMISSION_COST.any + (isLast ? OMISSION_COST.ending : 0);
}

export function withoutOneWord(words: readonly string[]): Phrase[] {
  const without = (word: string, at: number) =>
    phraseOf(
      words.filter((_, place) => place !== at),
      costOfDropping(word, at === words.length - 1),
    );
  return words.map(without).filter(saysSomething);
}
