import { sortBy } from 'es-toolkit';
import type { MenuRow } from './read-sheet';

/** What one gets without asking for a size, surest sign first. */
const USUAL_SIZES = [
  /^(温[ ・])?並|(?<!もち麦ごはん)普通|^(白米|ご飯)$/,
  /並(?!肉)/,
  /^(レギュラー|Regular|R$)/i,
  /^(トール|Tall|T$)/i,
  /^(ホット|アイス) Tall(・牛乳)?$/,
  /^(M$|Mサイズ|Medium)/i,
  /^$|^[\d.]+ ?g$/,
  /^(中|Whole|Bowl|シングル|[1一]人前|グラス)/i,
  /^(?!Kid|Child|キッズ|Half|ハーフ)/i,
];

/** Chains whose small size is the standard one. */
const USUAL_SIZE_AT = new Map([
  ['はなまるうどん', /小/],
  ['びっくりドンキー', /^S$/],
]);

/** The usual size, which is the smallest where nothing marks one, then the others from small to large. */
export function usualFirst(sizes: readonly MenuRow[]): MenuRow[] {
  const ascending = sortBy(sizes, [(row) => row.serving.kcal]);
  const usual =
    ascending.find((row) => USUAL_SIZE_AT.get(row.brand)?.test(row.size)) ??
    USUAL_SIZES.flatMap((sign) => ascending.filter((row) => sign.test(row.size)))[0];

  return sortBy(ascending, [(row) => row !== usual]);
}
