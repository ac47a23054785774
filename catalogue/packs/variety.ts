import { memoize } from 'es-toolkit';
import { foldWords, hasKanji } from '../../src/core/search/words/fold';
import { readText } from '../../src/core/search/words/readings';
import { brandKey, type CatalogueBrand } from '../catalogue-food';
import { inJapanese } from '../names/english-words';
import { namePattern } from '../names/name-pattern';
import { rewrite, type Rewrites } from '../names/rewrite';
import type { Pack } from './pack';

const brandPattern = memoize(({ name, spellings }: CatalogueBrand) => {
  const names = [...Object.values(name), ...spellings].sort((a, b) => b.length - a.length);
  return new RegExp(`(?<=^| )(?:${names.map(namePattern).join('|')})の?`, 'gi');
});

/** What tells a product from the others of its brand and line: サラダ for カルビー じゃがりこ サラダ. */
export function varietyOf({ name, brand, line }: Pack): string {
  const withoutLine = line ? name.replace(line.pattern, ' ') : name;
  const variety = brand ? withoutLine.replace(brandPattern(brand), ' ') : withoutLine;

  return variety
    .replace(/\( *\)|^[ ,:/-]+|[ ,:/-]+$/g, '')
    .replace(/ +/g, ' ')
    .trim();
}

const OTHER_SIZE =
  /ミニ|プチ|ぷち|ひとくち|小さな|まめ|ビッグ|ジャンボ|でか|[大山]盛|大容量|メガ|ファミリー|パーティー|シェア|ボリューム|徳用|[大小]袋|マルチ(?!ビタ)|\(箱\)|[SL]サイズ|\b(mini|big)\b/i;

export const isOtherSize = (pack: Pack) =>
  OTHER_SIZE.test(pack.name) && OTHER_SIZE.test(varietyOf(pack));

/** Words that one writer adds and the next leaves out. */
const IDLE_WORDS: Rewrites = [
  [/(風味|味|あじ|フレーバー)(?=[ )]|ラーメン|$)|(?<=[^ぁ-ゖ])の(?=[^ぁ-ゖ])/g, ''],
  [/(?<=枚)(スライス|切り?)/g, ''],
  [/チョコレート/g, 'チョコ'],
  [/\+/g, 'プラス'],
];

const keyOf = memoize((text: string): string => {
  const plain = rewrite(inJapanese(text), IDLE_WORDS);
  const [reading = plain] = hasKanji(plain) ? readText(plain) : [];
  return foldWords(reading).join('');
});

/** Alike for all the ways to write a variety. ガーナ ミルク is ガーナミルクチョコレート. */
export const varietyKey = (variety: string, line: Pack['line']) =>
  line ? keyOf(variety).replace(keyOf(line.food), '') : keyOf(variety);

/** What all the packs of one product have in common. */
export function productKey(pack: Pack): string {
  const { brand, line } = pack;
  return [
    brandKey(brand),
    line?.isMakersName ? '' : line?.ja,
    varietyKey(varietyOf(pack), line),
  ].join(':');
}
