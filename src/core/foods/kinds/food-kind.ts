import { kindWordsIn, plainSpelling, type NamedKind } from './kind-words';

/** `plate` stands for any food whose name does not tell. */
export type FoodKind = NamedKind | 'plate';

/** These are read only if the rest of the name tells nothing. */
const TRIMMINGS = /\(.*?\)| (?:with|in|for|made) .*/g;

/** Brackets and commas part a name, and so does a space beside Japanese. */
const BETWEEN_PARTS = /[()[\]<>【】〈〉,、+~〜/]| - |(?<=[^ -~]) | (?=[^ -~])/;

/** The first part that names a dish decides, by its last one. Failing any, ingredients do likewise. */
function kindIn(name: string) {
  const words = name.split(BETWEEN_PARTS).flatMap(kindWordsIn);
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
