// What a query may have meant when no food answers all of it.
import { isCompound, isTelling } from './fold';
import { canStandAlone } from './pieces';
import { phraseOf, type Phrase } from './query';

const COST = {
  accompaniment: 28,
  ingredient: 30,
  omission: 45,
  ending: 4,
  letter: 1.5,
  briefKind: 6,
  furtherWord: 12,
};

const STARTS_ACCOMPANIMENT = new Set(['with', 'w', 'without', 'no', 'on', 'in', 'and']);

/** Kinds of food that end many names, although words so brief are mostly there by chance. */
const BRIEF_KINDS = new Set(['ぱん', 'そば', 'ぴざ', 'らて', '茶', '鍋', '汁', '餅', '飴']);

const saysSomething = (phrase: Phrase) => phrase.letters.length > 1 && phrase.isTelling;

/** The food without what it came with: "oatmeal with banana" is oatmeal rather than a banana. */
export function withoutAccompaniment(words: readonly string[]): Phrase[] {
  const end = words.findIndex((word) => STARTS_ACCOMPANIMENT.has(word));
  return end > 0 ? [phraseOf(words.slice(0, end), COST.accompaniment)] : [];
}

/** The words less one. The last is the likeliest to be the food, as in "homemade curry". */
function withoutOneWord(words: readonly string[]): Phrase[] {
  const without = (at: number) =>
    phraseOf(
      words.filter((_, place) => place !== at),
      COST.omission + (at === words.length - 1 ? COST.ending : 0),
    );
  return words.map((_, at) => without(at)).filter(saysSomething);
}

/** Home cooking is named AとBのC. The nearest dish is a C with A or with B, and then any C. */
function withFewerIngredients(letters: string): Phrase[] {
  const [, ingredients, dish] = /^(.+)の(.{2,})$/.exec(letters) ?? [];
  if (!ingredients || !dish || !isTelling(dish)) return [];

  // Any と may be the one that joins them, or a part of とまと.
  const parts = Array.from(ingredients.matchAll(/(?!^)と(?!$)/g), ({ index }) => [
    ingredients.slice(0, index),
    ingredients.slice(index + 1),
  ]).flat();

  return [
    ...parts.filter(canStandAlone).map((part) => phraseOf([part, dish], COST.ingredient)),
    phraseOf([dish], COST.omission),
  ];
}

function costOfLeaving(units: readonly string[]): number {
  const letters = units.filter(isCompound).length;
  const furtherWords = Math.max(units.length - letters - 1, 0);
  return COST.omission + letters * COST.letter + furtherWords * COST.furtherWord;
}

/** Each beginning and ending of the words, one of which may name a food: 手作りハンバーグ. */
export function shortenings(words: readonly string[]): Phrase[] {
  const units = words.flatMap((word) => (isCompound(word) ? Array.from(word) : ` ${word} `));
  const keeping = (kept: readonly string[], cost: number) =>
    phraseOf(kept.join('').match(/\S+/g) ?? [], cost);

  const endings = units.map((_, at) => keeping(units.slice(at), costOfLeaving(units.slice(0, at))));
  const beginnings = units.map((_, at) =>
    keeping(units.slice(0, at), costOfLeaving(units.slice(at)) + COST.ending),
  );
  const kinds = endings
    .filter(({ letters }) => BRIEF_KINDS.has(letters))
    .map((kind) => ({ ...kind, cost: kind.cost + COST.briefKind }));
  return [...endings, ...beginnings].filter(saysSomething).concat(kinds);
}

export const withFewerWords = ({ words, letters }: Phrase) => [
  ...withoutOneWord(words),
  ...withFewerIngredients(letters),
];
