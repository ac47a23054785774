import { toHiragana } from '../../text/characters';
import { kindWordsIn, plainSpelling, type NamedKind } from './kind-words';

/** `plate` stands for any food whose name does not tell. */
export type FoodKind = NamedKind | 'plate';

/** These are read only if the rest of the name tells nothing. */
const TRIMMINGS = /\(.*?\)| (?:with|in|for|made) .*/g;

/** Brackets and commas part a name, and so does a space beside Japanese. */
const BETWEEN_PARTS = /[()[\]<>【】〈〉,、+~〜/]| - |(?<=[^ -~]) | (?=[^ -~])/;

const wordsIn = (name: string) => name.split(BETWEEN_PARTS).flatMap(kindWordsIn);

/** The first part that names a dish decides, by its last one. Failing any, ingredients do likewise. */
function kindIn(name: string) {
  const words = wordsIn(name);
  return (words.find(({ isDish }) => isDish) ?? words[0])?.kind;
}

/** Told from the name alone, so that a food from any source, and any old entry, has a kind. */
export function foodKindOf(name: string, brand: string | null = null): FoodKind {
  const plain = plainSpelling(name);

  return (
    kindIn(plain.replace(TRIMMINGS, '')) ??
    kindIn(`${plain},${plainSpelling(brand ?? '')}`) ??
    'plate'
  );
}

const kinds = (...some: NamedKind[]) => new Set<NamedKind | undefined>(some);
const ALCOHOLIC = kinds('beer', 'wine', 'sake', 'cocktail');
const MIXERS = kinds('soda', 'juice', 'water');
const IN_NO_DRINK = kinds(
  'fish',
  'shrimp',
  'shellfish',
  'squid',
  'sausage',
  'cheese',
  'tofu',
  'natto',
  'mushroom',
  'seaweed',
  'sideDish',
);

/** Drinks are named after mixers and most ingredients, as 芋ロック is, so those tell only by themselves. */
export function isNamedAlcoholFree(name: string): boolean {
  const plain = plainSpelling(name);
  const words = wordsIn(plain);
  if (words.some(({ kind }) => ALCOHOLIC.has(kind))) return false;

  return words.some(
    ({ kind, isDish, sound }) =>
      (isDish ? !MIXERS.has(kind) : IN_NO_DRINK.has(kind)) || sound === toHiragana(plain),
  );
}
