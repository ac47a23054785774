import type { PartChoices } from '../foods/dish-parts';
import { QUANTITY } from '../foods/serving';
import { impliedFood } from './implied-food';
import type { Unit } from './words/counts';
import { takeOffPart } from './words/part-words';
import { sizeOf, type Size } from './words/sizes';
import { respellAmount } from './spelling/respell';
import { namesNothing, takeOffTerm, type Term } from './words/terms';

export type TypedCount = Extract<Term, { unit: string }>;

/** How much a query asks for, before it is known what any food makes of that. */
export interface TypedAmount {
  /** In the order typed. Each keeps its text, since a food may have that in its name. */
  counts: TypedCount[];
  sizes: { size: Size; text: string }[];
  parts: PartChoices;
  /** The whole query, whose words may pick a portion: 薄切り, 丸餅, "thin". */
  wording: string;
}

/** No amount has more terms, and each takes a pass over the text. */
const MAX_TERMS = 6;

/** No food and its amount are longer. */
const MAX_LENGTH = 200;

/** Sizes that stay among the words, because they so often belong to a name, as in ミニトマト. */
const SIZE_IN_WORDS = /(?:^| )(ミニ(?!カップ)|メガ|一口|ひとくち|mini(?= ))/i;

/** A size that came off with its unit, as in "a nice large cup of". */
const SIZE_BEFORE_UNIT = /\b(mini|small|medium|(?:extra[ -])?large|big|huge|double)\b(?=.* of )/i;

/** Beside an amount, these say how the food was cut or weighed, and not what it is. */
const OF_THE_AMOUNT =
  /^生の|(?<=.)(?: (?:生|[足脚葉]|スライス|スティック|全形)|(?<=キャベツ|きゃべつ|レタス|白菜)の?葉(?:っぱ)?|の房|[ のを]?(?:(?:焼く|調理|加熱)前|炊いた(?:後|あと|も?の|やつ|状態)?|炊き上がり|(?:みじん|千|せん|輪|[薄厚]|乱|小口)切り|すりおろし))で?$/;

function takeOffAll(text: string) {
  const terms: Term[] = [];
  let parts: PartChoices = {};
  let words = text;

  for (let taken = 0; taken < MAX_TERMS; taken++) {
    const next = takeOffPart(words) ?? takeOffTerm(words);
    const hasKcal = terms.some((term) => 'unit' in term && term.unit === 'kcal');
    // Beside kcal, the rest is the entry's name.
    if (!next || hasKcal) break;

    if ('term' in next) terms.push(next.term);
    else parts = { ...next.choice, ...parts };
    words = next.rest;
  }
  return { words, parts, terms: terms.sort((a, b) => text.indexOf(a.text) - text.indexOf(b.text)) };
}

interface Split {
  words: string;
  amount: TypedAmount | null;
}

function split(query: string): Split {
  const withoutAmount = { words: query.trim(), amount: null };
  // An empty query spares Add Food the compiling of the patterns while it opens.
  if (query === '' || query.length > MAX_LENGTH) return withoutAmount;

  const text = respellAmount(query);
  const { words, parts, terms } = takeOffAll(text);
  const sizeText = (SIZE_IN_WORDS.exec(words) ?? SIZE_BEFORE_UNIT.exec(text))?.[1];
  if (sizeText) terms.push({ text: sizeText, size: sizeOf(sizeText) ?? 'small' });

  const hasNone = words === text && terms.length === 0;
  if (hasNone || namesNothing(text) || namesNothing(words)) return withoutAmount;

  const counts = terms.filter((term) => 'unit' in term);
  const sizes = terms.flatMap((term) =>
    'size' in term && term.size ? [{ text: term.text, size: term.size }] : [],
  );
  return {
    words: impliedFood(words.replace(OF_THE_AMOUNT, ''), counts),
    amount: { counts, sizes, parts, wording: text.toLowerCase() },
  };
}

/** Search, the rows and the screen each ask about the same keystroke, and a meal about the last one's. */
const splits = new Map<string, Split>();
const MAX_SPLITS = 500;

/**
 * Parts a query into the words to search for and the amount beside them: `ごはん 150g`,
 * `卵2つ`, `牛丼 大盛`, `2 large eggs`. An amount with no words beside it is searched for itself.
 */
export function splitAmount(query: string): Split {
  const answer = splits.get(query) ?? split(query);
  if (splits.size >= MAX_SPLITS) splits.clear();
  splits.set(query, answer);
  return answer;
}

export const productOf = (counts: readonly TypedCount[]) =>
  counts.reduce((product, { quantity }) => product * quantity, 1);

export const isCountedIn = ({ counts }: TypedAmount, units: readonly Unit[]) =>
  counts.some(({ unit }) => units.includes(unit));

const MULTIPLES = ['share', 'times', 'serving', 'meal', 'any'];

/** How many times over, for what has no portions of its own: 半分, ×2, 2人前. Otherwise `null`. */
export function timesIn({ counts, sizes, parts }: TypedAmount): number | null {
  const isMultiple =
    counts.every(({ unit, isUnsure }) => MULTIPLES.includes(unit) && !isUnsure) &&
    sizes.length + Object.keys(parts).length === 0;

  return isMultiple && productOf(counts) > 0 ? productOf(counts) : null;
}

/** A product's name without its amount. A large number that is joined to it, as in ヤクルト1000, stays. */
export function productNameIn(query: string): string {
  const { words, amount } = splitAmount(query);
  const joined = amount?.counts.find(
    ({ place, quantity }) => place === 'joined' && quantity > QUANTITY.portion.max,
  );
  return words + (joined?.text ?? '');
}
