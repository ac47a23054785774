import type { Localized } from '../../../src/core/text/language';
import { rewrite, type Rewrites } from '../../names/rewrite';
import type { Amount } from '../../products/product';
import { amountIn, COUNTER, countLabel } from './counters';

const PLAINER: Rewrites = [
  // A second basis may follow, for the food without its sauce.
  [/(?<=[あ当]たり)\/.*/, ''],
  [/一(?=[杯袋個本食])/g, '1'],
  [/(約|山盛り|標準)(?=\d)|1日\S*?量/g, ''],
  [/食パン1枚/, '1食分'],
  [/1本\/1個/, '1個'],
  // Nori is cut into eight, and sold by the cut sheet.
  [/\d+切(?=\d+枚)/, ''],
];

const SPOON = /(大さじ|小さじ|ティースプーン)([\d./]+)/;
const COUNT = new RegExp(String.raw`(\d+(?:[./~〜]\d+)?) ?(${COUNTER})`, 'i');

function labelIn(text: string): Localized | null {
  const [, spoon, spoons] = SPOON.exec(text) ?? [];
  if (spoon === '大さじ') return { ja: `大さじ${spoons}`, en: `${spoons} tbsp` };
  if (spoon) return { ja: `小さじ${spoons}`, en: `${spoons} tsp` };
  if (text.includes('コップ1杯')) return { ja: 'コップ1杯', en: '1 glass' };

  const [, count, counter] = COUNT.exec(text) ?? [];
  if (!count || !counter) return null;

  const { ja, en } = countLabel(count.replace('~', '〜'), counter);
  return /ル[ウー]\d/.test(text)
    ? { ja: `${ja}（ルウのみ）`, en: `${en} (roux only)` }
    : { ja, en };
}

/** Reads a label's own words for what its figures are for, such as `コップ1杯(200ml)当たり`. */
export function readServing(written: string): { label: Localized | null; amount: Amount | null } {
  const text = rewrite(written, PLAINER);
  // The weight of the noodles or the sauce is not that of the serving.
  const isOfPart = /\d ?g ?[、+・].*\d/.test(text);

  return { label: labelIn(text), amount: isOfPart ? null : amountIn(text) };
}
