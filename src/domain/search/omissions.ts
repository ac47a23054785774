// What a query may have meant when no food answers all of it.
import { isCompound, isTelling } from './fold';
import { canStandAlone } from './pieces';
import { phraseOf, type Phrase } from './query';

export const OMISSION_COST = { core: 28, ingredient: 30, any: 45, ending: 4 };

const COOKING = /^(raw|cooked|baked|roasted|grilled|steamed|boiled|sauteed|chopped|sliced)$/;
const STARTS_ACCOMPANIMENT = new Set(['with', 'w', 'without', 'no', 'on', 'in', 'and']);

export const saysSomething = (phrase: Phrase) => phrase.letters.length > 1 && phrase.isTelling;

/** English without how the food was cooked and what it came with: "roasted broccoli with garlic". */
export function coreFood(words: readonly string[]): Phrase[] {
  const end = words.findIndex((word) => STARTS_ACCOMPANIMENT.has(word));
  const core = (end > 0 ? words.slice(0, end) : words).filter((word) => !COOKING.test(word));
  return core.length > 0 && core.length < words.length ? [phraseOf(core, OMISSION_COST.core)] : [];
}

/** English ends with the food, as in "homemade curry". In Japanese it is the longest word. */
function costOfDropping(word: string, isLast: boolean): number {
  if (isCompound(word)) return OMISSION_COST.any + word.length;
  return OMISSION_COST.any + (isLast ? OMISSION_COST.ending : 0);
}

function withoutOneWord(words: readonly string[]): Phrase[] {
  const without = (word: string, at: number) =>
    phraseOf(
      words.filter((_, place) => place !== at),
      costOfDropping(word, at === words.length - 1),
    );
  return words.map(without).filter(saysSomething);
}

/** Home cooking is named AとBのC. The nearest dish is a C with A or with B, and then any C. */
function withFewerIngredients(letters: string): Phrase[] {
  const [, ingredients, dish] = /^(.+)の(.{2,}?)物?$/.exec(letters) ?? [];
  if (!ingredients || !dish || !isTelling(dish)) return [];

  // Any と may be the one that joins them, or a part of とまと.
  const parts = Array.from(ingredients.matchAll(/(?!^)と(?!$)/g), ({ index }) => [
    ingredients.slice(0, index),
    ingredients.slice(index + 1),
  ]).flat();

  return [
    ...parts.filter(canStandAlone).map((part) => phraseOf([part, dish], OMISSION_COST.ingredient)),
    phraseOf([dish], OMISSION_COST.any),
  ];
}

export const withFewerWords = ({ words, letters }: Phrase) => [
  ...withoutOneWord(words),
  ...withFewerIngredients(letters),
];
