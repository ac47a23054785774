import { escapeRegExp, uniq } from 'es-toolkit';
import { toHiragana, toKatakana } from 'wanakana';

const MARK = String.raw`[\s・·•.\-'’★☆~〜、!]`;

function anyFormOf(letter: string): string {
  const isKana = /[ぁ-ゖァ-ヶ]/.test(letter);
  const forms = isKana
    ? [toHiragana(letter), toKatakana(letter)]
    : [letter, letter.normalize('NFD').charAt(0)];
  return `[${escapeRegExp(uniq(forms).join(''))}]`;
}

/** A pattern for a proper name, whatever its kana, accents and punctuation. Use it with the flag i. */
export function namePattern(name: string): string {
  const letters = Array.from(name.replace(new RegExp(MARK, 'g'), ''), anyFormOf);
  const start = /^[a-z]/i.test(name) ? '(?<![a-z])' : '';
  const end = /[a-z.]$/i.test(name)
    ? String.raw`\.?(?![a-z])`
    : /\d$/.test(name)
      ? String.raw`(?!\d)`
      : '';

  return start + letters.join(`${MARK}{0,2}`) + end;
}
