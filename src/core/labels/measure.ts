import { roundTo } from '../numbers/numbers';
import { foldWidth } from '../text/characters';
import { parseNumber } from '../text/number-text';

interface Measure {
  size: number;
  unit: 'g' | 'ml';
}

const UNITS: Record<string, Measure> = {
  g: { size: 1, unit: 'g' },
  gram: { size: 1, unit: 'g' },
  grams: { size: 1, unit: 'g' },
  グラム: { size: 1, unit: 'g' },
  kg: { size: 1000, unit: 'g' },
  ml: { size: 1, unit: 'ml' },
  cc: { size: 1, unit: 'ml' },
  l: { size: 1000, unit: 'ml' },
  oz: { size: 28.35, unit: 'g' },
  'fl oz': { size: 29.57, unit: 'ml' },
};

const UNIT = `(?:${Object.keys(UNITS).join('|')})(?![a-z])`;

/** A weight or a volume, for use in other patterns. */
export const MEASURE = `\\d[\\d.,]* ?${UNIT}`;

const MEASURES = new RegExp(`(?<![\\d/.,])(\\d[\\d.,]*) ?(${UNIT})(?: ?[×x] ?(\\d+))?`, 'gi');
const ROUGHLY = '(?:約|標準|about )?';
const FINAL_MEASURE = new RegExp(` ?(?:\\( ?${ROUGHLY}${MEASURE} ?\\)|${ROUGHLY}${MEASURE})$`, 'i');

/** The weight or volume in a portion's label. Of `1 oz (28g)` it is the metric one, which is exact. */
export function measureIn(label: string): Measure | null {
  const text = foldWidth(label);
  // 2個 (1個40g) weighs one of them.
  if (/(?:[2-9]|\d\d)[^\d\s(a-z]{1,3} ?\( ?(?:1[^\d\s.,a-z]|各)|each\)/i.test(text)) return null;

  const all = [...text.matchAll(MEASURES)];
  const [, digits = '', word = '', times = 1] =
    all.find(([each]) => !/oz/i.test(each)) ?? all[0] ?? [];
  const count = parseNumber(digits);
  const unit = UNITS[word.toLowerCase()];
  const size = count && unit && roundTo(count * unit.size * Number(times), 1);
  return unit && size ? { ...unit, size } : null;
}

/** `1 bar (40g)` is "1 bar" of 40 g, since screens put the weight after the label themselves. */
export function labelAndWeight(wording: string): { label: string; grams: number | null } {
  const measure = measureIn(wording);
  if (!measure) return { label: wording, grams: null };

  const grams = measure.unit === 'g' ? measure.size : null;
  const rest = foldWidth(wording).replace(FINAL_MEASURE, '');
  if (rest === '') return { label: `${measure.size} ${measure.unit}`, grams };

  return { label: grams === null ? wording : rest, grams };
}
