// What people say around a meal, and that names neither a food nor an amount.
import { oneOf } from '../search/words/dictionary';
import { lazy } from '../text/lazy';
import english from './english/words.json';
import japanese from './japanese/words.json';

const inJapanese = lazy(() => {
  const start = '(?<=^|[;、。,!?\\s])';
  const end = '(?=$|[;、。,!?\\s])';

  return new RegExp(
    [
      oneOf(japanese.fillers),
      `${start}${oneOf(japanese.openers)}`,
      `${oneOf(japanese.closers)}[〜~ー]*${end}`,
      `${oneOf(japanese.occasions)}の?${oneOf(japanese.relations)}(?:には?|[では]|${end})`,
      '(?<!\\d)\\d\\d?(?::\\d\\d(?![\\dg])|時(?!のおやつ)(?:半|\\d+分)?)(?:ごろ|頃|過ぎ|すぎ)?[にの]?',
      '(?:朝|昼|夕|夜|晩)(?:食|ごはん|ご飯)?は?(?:抜き|なし)で?',
    ].join('|'),
    'g',
  );
});

const inEnglish = lazy(() => {
  const whose = '(?:(?:an?|the|my|our|some) )?';
  const unsweetened = '(?:sugar|milk|cream|syrup)';

  return new RegExp(
    [
      `\\b(?:${english.fillers})\\b`,
      '\\b\\d+[ -]min(?:ute)? ',
      `\\b(?:at|after|before|during|post|pre)[ -]${whose}${oneOf(english.occasions)}s?\\b(?! (?:cafeteria|lunch))`,
      `(?<!shared |split )\\bwith ${whose}${oneOf(english.company)}s?(?=$|[,.;!]| (?:and|at|for|i|we|last|today|tonight|yesterday)\\b)`,
      '\\b(?:(?:at|around) )?\\d\\d?(?::\\d\\d(?: ?[ap]m)?| ?[ap]m)\\b',
      `,? (?:without|(?:with )?no|hold the) ${oneOf(english.garnishes)}s?\\b(?! added| cream)`,
      `(?<=coffee|espresso|americano|latte|(?<!milk |bubble )tea),? (?:without|(?:with )?no) ${unsweetened}(?:,? (?:(?:or|and|no) )+${unsweetened})?(?! added)`,
    ].join('|'),
    'gi',
  );
});

export const isJapanese = (text: string) => /[ぁ-ヿ一-鿿]/.test(text);

export const withoutChatter = (text: string) =>
  isJapanese(text) ? text.replace(inJapanese(), '、') : text.replace(inEnglish(), '');
