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
  /** The size and the count as they were typed. A food may have them in its name. */
  sizeText: string;
  countText: string;
}

const JAPANESE = '[ぁ-ヿ一-鿿]';

/** Only Japanese runs into an amount without a space, so B12, R-1 and "ham" stay whole. */
const BREAK = `(?: |(?<=${JAPANESE})(?![大中小]$))`;

const atEnd = (words: string) => new RegExp(`${BREAK}(${words})$`, 'i');
const atStart = (words: string) => new RegExp(`^(${words}) (?:of )?`, 'i');
/** As in 150gごはん and 8枚切り食パン, but not 大根 or 三つ葉. */
const runningOn = (words: string) => new RegExp(`^(?=\\d)(${words})(?![切り])(?=${JAPANESE})`, 'i');

/** As in "short ribs" and ミニ トマト. */
const STARTS_NAMES = 'short|mini|mega|ショート|ミニ|メガ';

const COUNT_PLACES = [atEnd(`${COUNT}|${DIGITS}`), atStart(`${COUNT}|${NUMBER}`), runningOn(COUNT)];
const SIZE_PLACES = [atEnd(SIZE), atStart(`(?!${STARTS_NAMES})(?:${SIZE})`), runningOn(SIZE)];
const COUNT_ALONE = new RegExp(`^(?:${COUNT}|${DIGITS})$`, 'i');

function takeOff(text: string, places: readonly RegExp[]): [taken: string, rest: string] {
  const place = places.find((pattern) => pattern.test(text));
  return place ? [place.exec(text)?.[1] ?? '', text.replace(place, '')] : ['', text];
}

/**
 * Parts a query into the words to search for and the amount at either end of them: `ごはん 150g`,
 * `卵2つ`, `牛丼 大盛`, `2 large eggs`. An amount with no words beside it is searched for itself.
 */
export function splitAmount(query: string): { words: string; amount: TypedAmount | null } {
  const text = query
    .normalize('NFKC')
    .replace(/[\s()、]+/g, ' ')
    .trim();
  const [countText, uncounted] = takeOff(text, COUNT_PLACES);
  const count = countText === '' ? null : countOf(countText);
  // Beside kcal, a size is part of the name.
  const [sizeText, words] = takeOff(uncounted, count?.unit === 'kcal' ? [] : SIZE_PLACES);
  if (words === text || COUNT_ALONE.test(text)) return { words: query.trim(), amount: null };

  return { words, amount: { size: sizeOf(sizeText), count, sizeText, countText } };
}
