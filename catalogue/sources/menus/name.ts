import { rewrite, type Rewrites } from '../../names/rewrite';
import type { MenuRow } from './read-sheet';

const HOUSE_STYLE: Rewrites = [
  [/[【[<〈]/g, '('],
  [/[】\]>〉]/g, ')'],
  [/^(テイクアウト(?=[ :])|単品)[ :]?/, '($1)'],
  [/^(\d+)["”] /, '($1 inch)'],
  [/^7(PG|プレミアム ?ゴールド) ?/, '(セブンプレミアムゴールド)'],
  [/^7(P(?![A-Za-z])|プレミアム) ?/, '(セブンプレミアム)'],
  // Tags such as 【関東】 go to the end, so that each result starts with what the food is.
  [/^((?:\((?:[^()]|\([^()]*\))*\) ?)+)([^(].*)$/, '$2$1'],
  [/ - Specialties$| \(New\)$/, ''],
  [/(?<=[a-z]['’])S\b/g, 's'],
];

/** Starbucks lists a drink once for each milk, and ミルク is what comes unasked. */
const STANDARD_CHOICE_AT = new Map([['スターバックス', / ミルク$/]]);

/** Royal Host numbers the parts of a plate, and lists each on its own. */
const NUMBERED_PART_AT = new Map([['ロイヤルホスト', /^\d(?=[^ -~種])/]]);

/** @param isListed Whether the brand's menu has a food of that name. */
export function shownName({ brand, name }: MenuRow, isListed: (name: string) => boolean): string {
  const isPart = NUMBERED_PART_AT.get(brand)?.test(name);
  if (isPart) return rewrite(`${name.slice(1)}(セットの一品)`, HOUSE_STYLE);

  const plainName = name.replace(STANDARD_CHOICE_AT.get(brand) ?? '', '');
  return rewrite(isListed(plainName) ? name : plainName, HOUSE_STYLE);
}

const WHERE_OR_WHEN =
  /\([^()]*(限定|以外|一部|店舗|店(?=\))|エリア|北海道|東北|関東|東海|北陸|関西|九州|沖縄|[東西]日本|朝食|単品|テイクアウト|イートイン)[^()]*\)/g;

/** Without the tags that say only where or when the food is sold. */
export const withoutOutlet = (name: string) => name.replace(WHERE_OR_WHEN, '');

export const isOfFewOutlets = (name: string) =>
  /店舗?\)|\(沖縄\)|(?<!期間|数量|季節)限定[ )]/.test(name);
