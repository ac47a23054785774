import { nameKey } from '../../names/name-key';
import type { MenuRow } from './read-sheet';

const anyOf = (...patterns: RegExp[]) => patterns.map((pattern) => pattern.source).join('|');

const SIZE = anyOf(
  /(?:[小並中大特]|普通)盛り?|少なめ|\S{1,4}サイズ|グランデ|グラス/,
  /\d+(?:個|本|枚|貫|ピース)(?:入り?)?/,
  /[SML]|Mini|(?:X-|Extra )?(?:Small|Large)|Medium|RT 44|Wacky Pack/,
  /[\d.]+ ?(?:fl )?oz|\d+ pc\./,
);

/** Without brackets, these may be part of a name. */
const BRACKETED_SIZE = anyOf(
  /[小並中大]|ミニ|ハーフ|レギュラー|ジャンボ|シングル|ダブル|トリプル|[小中大](?:ジョッキ|瓶)/,
  /(?:グラス|デカンタ|デキャンタ)(?:\d+ml)?|(?:可食部)?\d+g(?:あた|当た?)り/,
  /Regular|Short|Tall|Grande|Venti|Kid'?s|Half|Cup|Bowl|Bread Bowl|Sack|Cub Meal/,
  // After other details, Whole is a kind of milk.
  /(?<=\()Whole/,
  /\d+ (?:pieces|slices?|liter|fl oz[^()]*)/,
);

/** `Fries Large`, `Fries (Large)` or `Pizza (Thin Crust, Large)`. */
const SIZE_AT_END = new RegExp(
  String.raw`(?: (?<bare>${SIZE})| ?\((?:(?<details>[^()]+), )?(?<bracketed>${SIZE}|${BRACKETED_SIZE})\))$`,
  'i',
);

const SIZE_AT_START = /^(Small|Medium|Regular|Large) ([^()]+)$/;

/** Moves a size that a sheet wrote into the name to where it belongs, before any measure there. */
export function splitSize(row: MenuRow): MenuRow {
  const name = row.name.replace(SIZE_AT_START, '$2 ($1)');
  const found = SIZE_AT_END.exec(name);
  const hasNamedSize = /^\D/.test(row.size);
  if (!found?.index || hasNamedSize) return row;

  const { bare, bracketed, details } = found.groups ?? {};
  const size = bare ?? bracketed ?? '';

  return {
    ...row,
    name: name.slice(0, found.index) + (details ? ` (${details})` : ''),
    size: nameKey(size).includes(nameKey(row.size)) ? size : `${size} (${row.size})`,
  };
}
