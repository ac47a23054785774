import { wordTable } from './word-table';

const WORDS = {
  mini: "ミニ盛?り?|キッズ(?=サイズ|$)|mini(?:ature)?|tiny|(?:fun|bite|snack)[ -]sized?|personal|child|kid'?s[ -]size",
  small:
    '小盛り?|こもり|少な[め目]|すくなめ|軽[くめ]|小さ[めいな]|小玉|小ぶり|小|スモール|s|sm|small',
  regular: '並盛?り?|なみもり|普通盛?り?|ふつう|レギュラー|r|regular|standard',
  medium: '中盛り?|中|ミディアム|m|med|medium',
  large:
    '大盛り?|おおもり|山盛り?|多[め目]|おおめ|大き[めいな]|大ぶり|大玉|大|ラージ|l|lg|large|big',
  extraLarge:
    '特盛り?|とくもり|特大|得盛?|ll|xl|extra[ -]large|jumbo|huge|giant|(?:king|family|party|share|sharing)[ -]sized?',
  superLarge: '超特盛り?',
  mega: 'メガ盛?り?|mega',
  extraTopping: '(?:アタマ|あたま)の?大盛り?',
  double: 'ダブル|double|foot[ -]?long',
  single: 'シングル',
  short: 'ショート|short',
  tall: 'トール|tall',
  grande: 'グランデ|grande',
  venti: 'ベンティ|venti',
  fourPerLoaf: '[4四]枚切り?|4 per loaf',
  fivePerLoaf: '[5五]枚切り?|5 per loaf',
  sixPerLoaf: '[6六]枚切り?|6 per loaf',
  eightPerLoaf: '[8八]枚切り?|8 per loaf',
  tenPerLoaf: '(?:10|十)枚切り?|10 per loaf',
};

export type Size = keyof typeof WORDS;

const SUFFIX = /(?:サイズ|(?<=[sml])玉|[ -]sized?)/i;
const sizes = wordTable(WORDS);

export const SIZE = `${sizes.pattern}${SUFFIX.source}?`;

/** Reads what `SIZE` matched. */
export const sizeOf = (typed: string) =>
  sizes.nameOf(typed) ?? sizes.nameOf(typed.replace(SUFFIX, ''));

/** What a size does to the usual amount of a food that has no portion of that size. */
export const SIZE_FACTORS: Partial<Record<Size, number>> = {
  mini: 0.55,
  small: 0.7,
  regular: 1,
  medium: 1,
  single: 1,
  large: 1.35,
  extraLarge: 1.7,
  superLarge: 2,
  mega: 2,
  double: 2,
  fourPerLoaf: 1.5,
  fivePerLoaf: 1.2,
  sixPerLoaf: 1,
  eightPerLoaf: 0.75,
  tenPerLoaf: 0.6,
};
