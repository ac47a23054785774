import { rewrite, type Rewrites } from '../rewrite';

const anyOf = (...patterns: RegExp[]) => patterns.map((pattern) => pattern.source).join('|');

const SIZE = anyOf(
  /(?:[小並中大特]|普通)盛り?|少なめ|\S{1,4}サイズ|グランデ|グラス/,
  /\d+(?:個|本|枚|貫|ピース)(?:入り?)?/,
  /[SML]|Mini|(?:X-|Extra )?(?:Small|Large)|Medium|RT 44|Wacky Pack|[\d.]+ ?(?:fl )?oz/,
);

/** Without brackets, these may be part of a name. */
const BRACKETED_SIZE = anyOf(
  /[小並中大]|ミニ|ハーフ|レギュラー|ジャンボ|シングル|ダブル|トリプル|[小中大](?:ジョッキ|瓶)/,
  /(?:グラス|デカンタ|デキャンタ)(?:\d+ml)?|(?:可食部)?\d+g(?:あた|当た?)り/,
  /Kid'?s|Half|Whole|Cup|Bowl|Bread Bowl|Sack|Each|Cub Meal|2 liter|\d+ (?:pieces|pc\.|slices)/,
  /\d+ fl oz[^()]*/,
);

const SIZE_AT_END = new RegExp(`(?: (${SIZE})| ?\\((${SIZE}|${BRACKETED_SIZE})\\))$`, 'i');

const WEIGHT = /^[\d.]+ ?g$/;

/** Moves a size that a sheet wrote into the name, as in ファンタ(ジャンボ), to where it belongs. */
export function splitSize({ name, size }: { name: string; size: string }) {
  const found = SIZE_AT_END.exec(name);
  // Beside a named size it means something else, as Whole does in a Tall latte.
  if (!found || /^\D/.test(size)) return { name, size };

  const named = found[1] ?? found[2] ?? '';
  return {
    name: name.slice(0, found.index),
    size: WEIGHT.test(size) ? `${named} (${size})` : named,
  };
}

const TAG_STYLE: Rewrites = [
  [/[【[<〈]/g, '('],
  [/[】\]>〉]/g, ')'],
  [/^(テイクアウト|単品)[ :]/, '($1)'],
];

/** Tags such as 【関東】 go to the end, so that a list of results starts with what each food is. */
export const withTagsLast = (name: string) =>
  rewrite(name, TAG_STYLE)
    .replace(/^((?:\([^()]*\) ?)+)(.+)$/, '$2$1')
    .trim();

const WHERE_OR_WHEN =
  /\([^()]*(限定|以外|一部|エリア|北海道|東北|関東|東海|北陸|関西|九州|沖縄|[東西]日本|朝食|単品|テイクアウト|イートイン)[^()]*\)/g;

/** Without the tags that say only where or when the food is sold. */
export const withoutOutlet = (name: string) => withTagsLast(name).replace(WHERE_OR_WHEN, '');
