// Words beside a food that change none of its figures by enough to count: つゆだく, ロック, ねぎ抜き.
import { oneOf } from '../../search/words/dictionary';
import { lazy } from '../../text/lazy';
import words from './words.json';

/** A remark only on a food that has no sugar in any case. */
export const UNSWEETENED =
  /(?:(?:砂糖|シロップ|ガムシロ|ミルク)[・も]?)+(?:なし|無し|抜き|不使用)|無糖/;

const remarks = lazy(() => {
  const trifle = `(?:${oneOf(words.garnishes)}|${oneOf(words.condiments)})${oneOf(words.moreOrLess)}`;
  const remark = `(?:${oneOf(words.remarks)}|${trifle}|${UNSWEETENED.source})`;

  // The last is for the joints of チーズのせトースト and 納豆かけごはん.
  return new RegExp(
    `^${remark}(?:[の ]|(?<=[いたて]|なし))|[ の]?${remark}で?(?= |$)|(?<=[^ぁ-ゖ])(?:のせ|乗せ|かけ|がけ)(?=\\S)`,
    'g',
  );
});

export const withoutRemarks = (name: string) => name.replace(remarks(), '').trim();
