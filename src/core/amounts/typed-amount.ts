import { respellAmount } from './amount-spelling';
import {
  COUNT,
  countOf,
  DIGITS,
  NUMBER,
  SIZE,
  sizeOf,
  type Count,
  type Size,
} from './amount-words';

/** How much a query asks for, before it is known what any food makes of that. */
export interface TypedAmount {
  size: Size | null;
  count: Count | null;
  /** How many times over: the 2 of `500ml 2本`. */
  repeats: number;
  /** The size and the count as they were typed. A food may have them in its name. */
  sizeText: string;
  countText: string;
}

const KANA = '[ぁ-ヿ]';
const KANJI = '[一-鿿]';

/** Only Japanese runs into an amount without a space, so B12, R-1 and "ham" stay whole. So does 最中. */
const BREAK = `(?: |(?<=${KANA})|(?<=${KANJI})(?![大中小]$))`;

const atEnd = (words: string) => new RegExp(`${BREAK}(${words})$`, 'i');
const atStart = (words: string) => new RegExp(`^(${words}) (?:of )?`, 'i');
const between = (words: string) => new RegExp(` (${words})(?= )`, 'i');
/** As in 150gごはん, 8枚切り食パン and 大盛り牛丼, but not 大根 or 三つ葉. */
const runningOn = (words: string) =>
  new RegExp(`^(?=\\d|.盛)(${words})(?![切り盛])(?=${KANA}|${KANJI})`, 'i');

/** As in "short ribs" and ミニ トマト. */
const STARTS_NAMES = 'short|mini|mega|ショート|ミニ|メガ';
const SIZE_BEFORE_WORD = `(?!${STARTS_NAMES})(?:${SIZE})`;

const COUNT_PLACES = [
  atEnd(`${COUNT}|${DIGITS}`),
  atStart(`${COUNT}|${NUMBER}`),
  runningOn(COUNT),
  between(`(?=\\d)(?:${COUNT})`),
];
const EARLIER_COUNT_PLACES = [atEnd(COUNT)];
const SIZE_PLACES = [
  atEnd(SIZE),
  atStart(SIZE_BEFORE_WORD),
  runningOn(SIZE),
  between(SIZE_BEFORE_WORD),
];
const COUNT_ALONE = new RegExp(`^(?:${COUNT}|${DIGITS})$`, 'i');

function takeOff(text: string, places: readonly RegExp[]): [taken: string, rest: string] {
  const place = places.find((pattern) => pattern.test(text));
  return place ? [place.exec(text)?.[1] ?? '', text.replace(place, '')] : ['', text];
}

/** Of two counts, the last repeats the first (`500ml 2本`), unless it measures it (`2個 100g`). */
function takeOffCount(text: string) {
  const [lastText, beforeLast] = takeOff(text, COUNT_PLACES);
  const [firstText, rest] = takeOff(beforeLast, EARLIER_COUNT_PLACES);
  const last = firstText === '' ? null : countOf(lastText);
  if (!last || last.unit === 'kcal') return { countText: lastText, repeats: 1, rest: beforeLast };

  return last.unit === 'gram' || last.unit === 'ml'
    ? { countText: lastText, repeats: 1, rest }
    : { countText: firstText, repeats: last.quantity, rest };
}

/**
 * Parts a query into the words to search for and the amount beside them: `ごはん 150g`,
 * `卵2つ`, `牛丼 大盛`, `2 large eggs`. An amount with no words beside it is searched for itself.
 */
export function splitAmount(query: string): { words: string; amount: TypedAmount | null } {
  // Spares Add Food the compiling of the patterns while it opens.
  if (query === '') return { words: '', amount: null };

  const text = respellAmount(query);
  const { countText, repeats, rest } = takeOffCount(text);
  const count = countText === '' ? null : countOf(countText);
  // Beside kcal, a size is part of the name.
  const [sizeText, words] = takeOff(rest, count?.unit === 'kcal' ? [] : SIZE_PLACES);
  const hasNoName = COUNT_ALONE.test(text) || COUNT_ALONE.test(words);
  if (words === text || hasNoName) return { words: query.trim(), amount: null };

  return { words, amount: { size: sizeOf(sizeText), count, repeats, sizeText, countText } };
}
