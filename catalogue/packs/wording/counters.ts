import type { Localized } from '../../../src/core/text/language';
import { anyWordOf } from '../../names/any-word';
import type { Amount } from '../../products/product';

/** Each counter as it is shown, in English, and as labels also write it. */
const COUNTERS: readonly (readonly [ja: string, en: string, ...written: string[]])[] = [
  ['個', 'piece', 'コ', 'ケ', '玉', 'カップ', '容器'],
  ['粒', 'piece'],
  ['枚', 'piece'],
  ['尾', 'piece'],
  ['切れ', 'slice', '切'],
  ['本', 'piece', 'びん', '瓶', 'ボトル'],
  ['缶', 'can'],
  ['袋', 'bag', '小袋', '個装', '包'],
  ['箱', 'pack'],
  ['パック', 'pack', '包装', '製品', 'セット', 'P'],
  ['束', 'bundle'],
  ['丁', 'block'],
  ['杯分', 'cup', '杯'],
  ['食', 'serving'],
  ['食分', 'serving', '回分', '回'],
  ['人前', 'serving', '人分'],
  ['皿分', 'serving'],
];

const COUNTER_BY_WORD = new Map(
  COUNTERS.flatMap(([ja, en, ...written]) => [ja, ...written].map((word) => [word, { ja, en }])),
);

export const COUNTER = `${anyWordOf([...COUNTER_BY_WORD.keys()])}(?![a-z])`;

export function countLabel(count: number | string, counter: string): Localized {
  const { ja, en } = COUNTER_BY_WORD.get(counter.toUpperCase()) ?? { ja: counter, en: 'piece' };
  return { ja: `${count}${ja}`, en: `${count} ${en}${parseFloat(String(count)) > 1 ? 's' : ''}` };
}

export const AMOUNT = String.raw`\d+(?:[.,]\d+)? ?(?:k?g|m?l|cc|グラム)(?![a-oq-wyz])`;

/** The first weight or volume in a text. */
export function amountIn(text: string): Amount | null {
  const [written = ''] = new RegExp(AMOUNT, 'i').exec(text) ?? [];
  const number = parseFloat(written.replace(/,(?=\d{3})/, '').replace(',', '.'));
  if (!number) return null;

  const scale = /[\d ](kg|l)$/i.test(written) ? 1000 : 1;
  return { size: number * scale, unit: /[lc]$/i.test(written) ? 'ml' : 'g' };
}
