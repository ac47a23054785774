import { foldWords } from '../../search/words/fold';
import { lazy } from '../../text/lazy';
import words from './words.json';

/** Asks of a folded word whether a list of words.json has it. */
function listed(list: string) {
  const set = lazy(() => new Set(foldWords(list)));
  return (word: string) => set().has(word);
}

/** It counts for a food that has it, as "sweet" does for a sweet potato, and against none. */
export const isWeak = listed(words.weak);

const isListedManner = listed(words.manners);

/** It says how a food was made or sold, and is no food itself. */
export const isManner = (word: string) =>
  isListedManner(word) || /^[a-z]{2,}[^e]ed$|^\d+$/.test(word);

/** It changes a food's figures altogether, so it must be in both the words and the name or in neither. */
export const isTelling = listed(words.telling);

/** Names often leave it unsaid, but a food that was said to be so must say so too. */
export const isClaim = listed(words.claims);

/** A food that is served or cooked in it has far more energy. */
export const isRich = listed(words.rich);

/** Tables have it in their names, and people leave it out. */
export const isUnsaid = listed(words.unsaid);

/** Tables file foods under it, as in "Cheese, Cheddar". */
export const isKind = listed(words.kinds);

/** A meal that has one of these is served in Japan's portions. */
export const isJapaneseDish = listed(words.japaneseDishes);

export const isFilling = listed(words.fillings);
export const isFilledDish = listed(words.filledDishes);

/** It is named by what is in it, as a strawberry banana smoothie is. */
export const isMixedDish = (word: string) => word === 'salad' || isFilledDish(word);

/** What is eaten with whatever is on it. */
export const isBase = listed(words.bases);
