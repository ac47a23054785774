import { isCompound } from './fold';
import { OMISSION_COST, saysSomething } from './omissions';
import { phraseOf, type Phrase } from './query';

const COST = {
  letter: 1.5,
  furtherWord: 12,
  briefKind: 6,
  /** 豚ロースのソテー is more like another ソテー than like raw 豚ロース. */
  dish: 16,
};

/** Kinds of food that end many names, although words so brief are mostly there by chance. */
const BRIEF_KINDS = new Set(['ぱん', 'そば', 'ぴざ', 'らて', '茶', '鍋', '汁', '餅', '飴']);

const isParticle = (letter: string) => letter === 'の' || letter === 'と';

function costOfLeaving(units: readonly string[]): number {
  const letters = units.filter(isCompound).length;
  const furtherWords = Math.max(units.length - letters - 1, 0);
  return OMISSION_COST.any + letters * COST.letter + furtherWords * COST.furtherWord;
}

/** Each beginning and ending of the words, one of which may name a food: 祖母の肉じゃが. */
export function shortenings(words: readonly string[]): Phrase[] {
  const units = words.flatMap((word) => (isCompound(word) ? Array.from(word) : ` ${word} `));
  const keeping = (kept: readonly string[], cost: number) =>
    phraseOf(kept.join('').match(/\S+/g) ?? [], cost);

  const endings = units.map((_, at) => keeping(units.slice(at), costOfLeaving(units.slice(0, at))));
  const beginnings = units.map((next, at) =>
    keeping(
      units.slice(0, at),
      costOfLeaving(units.slice(at)) + (isParticle(next) ? COST.dish : OMISSION_COST.ending),
    ),
  );
  const kinds = endings
    .filter(({ letters }) => BRIEF_KINDS.has(letters))
    .map((kind) => ({ ...kind, cost: kind.cost + COST.briefKind }));
  return [...endings, ...beginnings].filter(saysSomething).concat(kinds);
}
