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

/** Only Japanese runs into an amount without a space, so B12, R-1 and "ham" stay whole. */
const BREAK = '(?: |(?<=[ぁ-ヿ一-鿿])(?![大中小]$))';

const atEnd = (words: string) => new RegExp(`${BREAK}(${words})$`, 'i');
const atStart = (words: string) => new RegExp(`^(${words}) (?:of )?`, 'i');

const COUNT_PLACES = [atEnd(`${COUNT}|${DIGITS}`), atStart(`${COUNT}|${NUMBER}`)];
const SIZE_PLACES = [atEnd(SIZE), atStart(SIZE)];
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
  const text = query.normalize('NFKC').replace(/\s+/g, ' ').trim();
  const [countText, uncounted] = takeOff(text, COUNT_PLACES);
  const [sizeText, words] = takeOff(uncounted, SIZE_PLACES);
  if (words === text || COUNT_ALONE.test(text)) return { words: text, amount: null };

  const count = countText === '' ? null : countOf(countText);
  return { words, amount: { size: sizeOf(sizeText), count, sizeText, countText } };
}
