import type { Portion } from '../foods/food';
import { foldWidthAndCase } from '../text/characters';
import { lazy } from '../text/lazy';
import { countOf, NUMBER_FIRST, UNIT, UNIT_FIRST, VESSEL, type Count } from './words/counts';
import { DIGITS, valueOf } from './words/numerals';
import { SIZE, sizeOf, type Size } from './words/sizes';

/** What a portion's label says. */
export interface Measure {
  /** `1人前（10貫）` is 1 serving, and 10 貫 too. */
  counts: Count[];
  sizes: Size[];
  /** Whatever else tells it from its neighbours: 薄切り, "school", "pouch". */
  words: string[];
}

const patterns = lazy(() => ({
  numberFirst: new RegExp(`${NUMBER_FIRST}(?![a-z切])`, 'g'),
  vessel: new RegExp(`(?![a-z])(?:${UNIT_FIRST}|(?<!\\d)${VESSEL})|(?<=ml)缶`, 'g'),
  englishUnit: new RegExp(`(?<![a-z])(?=[a-z]{3})${UNIT}(?![a-z])`, 'g'),
  leadingNumber: new RegExp(`^${DIGITS}(?= (?!(?:g|ml|oz|fl oz|calorie)\\b))`),
  // The 大 of 大さじ and the 小 of 小鉢 belong to a spoon and a bowl, and are not sizes.
  size: new RegExp(`(?<![a-z'’]|\\d(?!\\d*枚))(?!(?<=\\d )l\\b)${SIZE}(?![a-zさ鉢房皿瓶])`, 'g'),
}));

const isExact = ({ unit }: Count) => unit === 'gram' || unit === 'ml' || unit === 'kcal';

/** In "1 small single serving bag", the number counts each unit. "5 shrimp" counts the food itself. */
function englishCounts(text: string): Count[] {
  const { englishUnit, leadingNumber } = patterns();
  const outside = text.replace(/\(.*|^a few .*/, '');
  const number = leadingNumber.exec(outside)?.[0];
  const quantity = number ? valueOf(number) : 1;
  const units = (outside.match(englishUnit) ?? []).map(countOf).filter((each) => !isExact(each));

  if (units.length > 0) return units.map(({ unit }) => ({ quantity, unit }));
  return number ? [{ quantity, unit: 'item' }] : [];
}

export function countsIn(label: string): Count[] {
  const { numberFirst, vessel } = patterns();
  const text = foldWidthAndCase(label)
    .replace(/^(?:a )?quarter\b/, '1/4 ')
    .replace(/^half\b/, '1/2 ');

  const counts = [...(text.match(numberFirst) ?? []), ...(text.match(vessel) ?? [])].map(countOf);
  if (text.includes('ジョッキ')) counts.push({ quantity: 1, unit: 'helping' });

  return [...englishCounts(text), ...counts].filter(({ quantity }) => quantity > 0);
}

function parseLabel(label: string): Measure {
  const { size, numberFirst } = patterns();
  const text = foldWidthAndCase(label);
  const rest = text.replace(/\(.*/, '').replace(size, ' ');

  return {
    counts: countsIn(label),
    sizes: (text.match(size) ?? []).flatMap((word) => sizeOf(word) ?? []),
    words:
      rest.match(/[a-z]{3,}/g) ?? rest.replace(numberFirst, ' ').match(/[ぁ-ヿ一-鿿]{2,}/g) ?? [],
  };
}

/** The same few labels come back at every keystroke. */
const measures = new Map<string, Measure>();

export function readLabel(label: string): Measure {
  const measure = measures.get(label) ?? parseLabel(label);
  measures.set(label, measure);
  return measure;
}

/** An id is the label in the source's own language, so `卵 2個` is read in English too. */
export function measureOf({ id, label }: Portion): Measure {
  const [own, shown] = [readLabel(id), readLabel(label)];
  if (id === label) return own;

  // 1枚 is "1 cutlet", which must not make a sheet an item.
  const translated = shown.counts.filter(({ unit }) => unit !== 'item' || own.counts.length === 0);
  return {
    counts: [...own.counts, ...translated],
    sizes: own.counts.length > 0 ? own.sizes : [...own.sizes, ...shown.sizes],
    words: shown.words,
  };
}
