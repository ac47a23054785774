import { sum } from '../numbers/numbers';
import { foldWidthAndCase } from '../text/characters';
import { parseNumber } from '../text/number-text';

const KANJI_DIGITS = '〇一二三四五六七八九';
const MULTIPLES: Record<string, number> = { 万: 10_000, 千: 1000, k: 1000, 百: 100, 十: 10 };

const DIGITS = String.raw`(?:\d{1,3}[., ]\d{3}|\d+(?:[.,]\d+)?)`;
/** `8,000`, `10k`, `1.2万`, `1万2千`. */
const COUNT = String.raw`(?=[\d千百])((?:${DIGITS}万)?(?:${DIGITS}?[k千])?(?:\d?百)?(?:\d?十)?${DIGITS}?)`;
const COUNT_THEN_WORD = new RegExp(`${COUNT} ?(?:歩|[ほぽホポ]$|steps\\b|step$|ステップ$)`);
const WORD = String.raw`(?:歩数計?|万歩計|ほすう|\bsteps\b|step count|pedometer)`;
const WORD_THEN_COUNT = new RegExp(`${WORD}[ :はが]*(?:${COUNT}$)?`);

function countOf(text: string) {
  // A count of steps has no fraction, so 8.000 is eight thousand.
  const digits = text.replace(/[., ](?=\d{3}(?!\d))/g, '').replaceAll(' ', '');
  const terms = [...digits.matchAll(/([\d.,]*)([k万千百十])|[\d.,]+/g)].map(
    ([all, times, multiple]) =>
      multiple
        ? (parseNumber(times ?? '') ?? 1) * (MULTIPLES[multiple] ?? 1)
        : (parseNumber(all) ?? 0),
  );
  return Math.round(sum(terms));
}

/** Whether a search for an activity is about steps, with their count if it gives one. */
export function stepsIn(query: string): { count: number | null } | null {
  const text = foldWidthAndCase(query)
    .replace(/[〇一二三四五六七八九]/g, (digit) => String(KANJI_DIGITS.indexOf(digit)))
    .replaceAll('、', ',')
    .trim();

  const found = COUNT_THEN_WORD.exec(text) ?? WORD_THEN_COUNT.exec(text);
  return found && { count: found[1] ? countOf(found[1]) : null };
}
