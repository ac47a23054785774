import { phraseOf, type Phrase } from '../meanings/query';
import { isCompound } from '../words/fold';
import { OMISSION_COST, saysSomething } from './omissions';

const COST = {
  letter: 1.5,
  furtherWord: 12,
  brief: 6,
  bothEnds: 8,
  /** 豚ロースのソテー is more like another ソテー than like raw 豚ロース. */
  dish: 16,
};

/** Kinds of food that end many names, although words so brief are mostly there by chance. */
const BRIEF_KINDS = new Set('ぱん そば ぴざ らて ぱい かつ はむ まよ 茶 鍋 汁 餅 飴 丼'.split(' '));

function costOfStoppingAt(next: string | undefined): number {
  if (next === undefined) return 0;
  return next === 'の' || next === 'と' ? COST.dish : OMISSION_COST.ending;
}

function costOfLeaving(units: readonly string[]): number {
  const letters = units.filter(isCompound).length;
  const furtherWords = Math.max(units.length - letters - 1, 0);
  return OMISSION_COST.any + letters * COST.letter + furtherWords * COST.furtherWord;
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
      (before.length > 0 && after.length > 0 ? COST.bothEnds : 0);
    const kept = phraseOf(units.slice(start, end).join('').match(/\S+/g) ?? [], cost);
    if (saysSomething(kept) || (after.length === 0 && BRIEF_KINDS.has(kept.letters))) return kept;

    const isWord = end - start === 2 && isSetOff(before.join(''), after.join(''));
    return isWord ? { ...kept, cost: cost + COST.brief } : [];
  });
}
