// What a query may have meant when no food answers all of it.
import { phraseOf, type Phrase } from '../meanings/query';
import { OMISSION_COST } from '../weights';
import { foldWords, isCompound } from '../words/fold';
import vocabulary from '../words/vocabulary.json';

const METHODS = new Set(foldWords(vocabulary.englishDishes.methods));
const MIXED_DISHES = foldWords(vocabulary.englishDishes.mixed);
const BEFORE_SIDE = new Set(foldWords(vocabulary.englishDishes.beforeSide));

const saysSomething = (phrase: Phrase) => phrase.letters.length > 1 && phrase.isTelling;

/** A "tuna and corn salad" is more like a tuna salad or a corn salad than like tuna. */
function withOneIngredient(words: readonly string[], at: number): Phrase[] {
  const rest = words.slice(at + 1);
  const dish = MIXED_DISHES.find((each) => each === rest.at(-1));
  if (at < 1 || words[at] !== 'and' || rest.length < 2 || !dish) return [];

  return [[...words.slice(0, at), dish], rest].map((kept) => phraseOf(kept, OMISSION_COST.core));
}

/** English without how the food was cooked and what it came with: "roasted broccoli with garlic". */
export function coreFood(words: readonly string[]): Phrase[] {
  const end = words.findIndex((word) => BEFORE_SIDE.has(word));
  const core = (end > 0 ? words.slice(0, end) : words).filter((word) => !METHODS.has(word));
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

/** Kinds of food that end many names, although words so brief are mostly there by chance. */
const BRIEF_KINDS = new Set(foldWords(vocabulary.briefKinds));

function costOfStoppingAt(next: string | undefined): number {
  if (next === undefined) return 0;
  return next === 'の' || next === 'と' ? OMISSION_COST.dish : OMISSION_COST.ending;
}

function costOfLeaving(units: readonly string[]): number {
  const letters = units.filter(isCompound).length;
  const furtherWords = Math.max(units.length - letters - 1, 0);
  return (
    OMISSION_COST.any + letters * OMISSION_COST.letter + furtherWords * OMISSION_COST.furtherWord
  );
}

const unitsOf = (word: string) => (isCompound(word) ? Array.from(word) : [` ${word} `]);

/** Two kana are a word where the rest has kanji to set them off: なすの煮物, 蒸しなす. */
const isSetOff = (before: string, after: string) =>
  /(^|[のと]|[^ぁ-ゖ][きしげでり]?)$/.test(before) && /^($|([のと].*)?[^ぁ-ゖ])/.test(after);

/** Where each stretch that starts or ends with a word lies among the units of all the words. */
function spansOf(words: readonly string[]): [start: number, end: number][] {
  const breaks = [0];
  let length = 0;
  for (const word of words) breaks.push((length += unitsOf(word).length));

  const places = Array.from({ length: length + 1 }, (_, at) => at);
  return places.flatMap((start) =>
    (breaks.includes(start) ? places : breaks)
      .filter((end) => end > start)
      .map((end): [number, number] => [start, end]),
  );
}

/** Each beginning and ending of the words, one of which may name a food: 祖母の肉じゃが. */
export function shortenings(words: readonly string[]): Phrase[] {
  const units = words.flatMap(unitsOf);

  return spansOf(words).flatMap(([start, end]) => {
    const [before, after] = [units.slice(0, start), units.slice(end)];
    const cost =
      costOfLeaving([...before, ...after]) +
      costOfStoppingAt(after[0]) +
      (before.length > 0 && after.length > 0 ? OMISSION_COST.bothEnds : 0);
    const kept = phraseOf(units.slice(start, end).join('').match(/\S+/g) ?? [], cost);
    if (saysSomething(kept) || (after.length === 0 && BRIEF_KINDS.has(kept.letters))) return kept;

    const isWord = end - start === 2 && isSetOff(before.join(''), after.join(''));
    return isWord ? { ...kept, cost: cost + OMISSION_COST.twoKana } : [];
  });
}
