// The amount that a label's figures are for.
import { labelAndWeight, MEASURE, measureIn } from './measure';

const BRACKETS = '\\([^()]{1,28}\\)';
const COUNTER =
  '(?:人前|切れ|個?包装|製品|びん|小?袋|[個本枚食粒杯缶瓶箱包玉束皿錠片切人回丁尾串]|[ァ-ヴー]{1,6})分?';
const COUNTED = `(?:[大小]さじ ?[\\d/.一]+杯?|(?:コップ|カップ)?(?:\\d[\\d/.]*|一) ?${COUNTER})`;
const AMOUNT = `(?:${COUNTED}(?:\\s?(?:${BRACKETS}|(?:約|標準)?${MEASURE}))?|${MEASURE})`;
const PER = `\\s?(?:[当あ]\\s?た?\\s?り|につき)`;
const THEN_MEASURE = `(?: ?\\((?:約|標準)?${MEASURE}\\))?`;
const NO_NUTRIENT = '(?:(?!kcal|ギー|熱量|[質物]|相当|成分)[^\\n])';

/** Patterns for a respelt label. The first group of each is the wording. */
export const BASES = [
  `(?<=^|\\n|成分表?示?値?)(${NO_NUTRIENT}{1,40}?${PER}${THEN_MEASURE})`,
  `(${AMOUNT}(?:${BRACKETS})?(?:${PER}|中)${THEN_MEASURE})`,
  `(?<=成分表?示?値?[\\s(:]{0,3})(${AMOUNT})`,
  `(?<![\\d.])(${COUNTED}(?: ?(?:${BRACKETS}|${MEASURE}))?)(?=[ :で]*[\\d,.]+ ?kcal)`,
  `(?:\\bper |/ ?(?=100))(${MEASURE})`,
  `\\bper ([a-z]+(?: ?\\(${MEASURE}\\))?)`,
  `(?<=serv(?:ing|\\.) size[\\s:]{1,3})(${MEASURE}(?: ?${BRACKETS})?|\\d[\\d/⁄. ]*[a-z]+(?:[a-z ]{0,20}${BRACKETS})?)`,
  `(\\d[\\d/⁄.]* [a-z]{3,12} ?\\(${MEASURE}\\))`,
];

/** The first group is what the whole holds, unless it is divided into smaller packs. */
export const CONTENTS = new RegExp(
  `内\\s?容\\s?量[\\s:]*(?![^\\n]{0,8}\\)${PER})(?:(${MEASURE})(?! ?[(×x])|\\S+)`,
);
const WHOLE_PACK = /^1 ?(?:[袋缶瓶箱]|びん|パック|カップ|包装|製品)$/;

/** A portion's label and weight, without the prose that some makers put around them. */
export function basisOf(wording: string, contents = '') {
  const text = wording.replace(/\s+/g, ' ');
  if (/^[ -~⁄]+$/.test(text)) return labelAndWeight(text.replace(/^(?=[a-z])/, '1 '));

  const [count = ''] = new RegExp(COUNTED).exec(text) ?? [];
  const isWhole = WHOLE_PACK.test(count) || (count === '1本' && contents.endsWith('l'));
  const measure = measureIn(text) ?? (isWhole ? measureIn(contents) : null);
  if (!measure) return count ? { label: count, grams: null } : null;

  const size = `${measure.size} ${measure.unit}`;
  return labelAndWeight(count ? `${count}（${size}）` : size);
}
