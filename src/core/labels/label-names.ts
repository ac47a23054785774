import { NUTRIENT_KEYS, NUTRIENTS, type NutrientKey } from '../nutrients/nutrients';

/** `other` is a line that the diary has no use for. It still has to take its own figure. */
export type Subject = NutrientKey | 'kcal' | 'sodiumMg' | 'other';

const NAMES: readonly (readonly [Subject, string])[] = [
  ['kcal', 'エネルギー 熱量 カロリー energy calories'],
  ['sodiumMg', 'ナトリウム sodium na'],
  ['proteinG', 'たんぱく タンパク 蛋白'],
  ['carbG', 'totalcarbohydrate totalcarbohydrates totalcarbs totalcarb'],
  ['fatG', 'totalfat'],
  [
    'other',
    `飽和脂肪酸 トランス脂肪酸 n-3系脂肪酸 n-6系脂肪酸 脂肪酸 乳脂肪分 コレステロール 糖類 ショ糖 乳糖
    オリゴ糖 糖アルコール エリスリトール 水溶性食物繊維 不溶性食物繊維 めん・かやく スープ リン 銅 マンガン
    ヨウ素 セレン クロム ナイアシン パントテン酸 ビオチン ビタミンk カフェイン ポリフェノール カテキン
    イソフラボン リコピン コラーゲン dha epa gaba
    caloriesfromfat fatcal saturatedfat satfat saturates saturated transfat polyunsaturatedfat
    monounsaturatedfat cholesterol cholest sugars sugar sugaralcohol sugaralcohols solublefiber
    insolublefiber othercarbohydrate niacin phosphorus biotin pantothenicacid vitamink copper
    manganese selenium iodine caffeine`,
  ],
  ...NUTRIENT_KEYS.map((key) => [key, NUTRIENTS[key].headings] as const),
];

/** Letters that a camera takes for one another. */
const LOOKALIKES = [
  'ー一-',
  'エ工',
  'カ力',
  'ロ口',
  'タ夕',
  'ト卜',
  'ぱばは',
  'パバハ',
  'ギキ',
  'ビピ',
];

const alikeTo = (letter: string) => LOOKALIKES.find((letters) => letters.includes(letter));

/** A label spaces 熱 量 out to the width of its column, and breaks a line anywhere. */
const GAP = '[\\s.]*';

function patternOf(name: string): string {
  const letters = (name.match(/\d+|./g) ?? []).map((letter) => {
    const alike = alikeTo(letter);
    return alike ? `[${alike}]` : letter;
  });
  const pattern = letters.join(GAP);

  return /^[a-z]/.test(name) ? `(?<![a-z])${pattern}(?![a-z])` : pattern;
}

const plainForm = (name: string) =>
  Array.from(name.replace(/[\s.]/g, ''), (letter) => alikeTo(letter)?.[0] ?? letter).join('');

const SUBJECTS = new Map(
  NAMES.flatMap(([subject, names]) => names.split(/\s+/).map((name) => [plainForm(name), subject])),
);

/** Matches the name of any line of a label. */
export const NAME = [...SUBJECTS.keys()]
  .sort((a, b) => b.length - a.length)
  .map(patternOf)
  .join('|');

export const subjectOf = (name: string) => SUBJECTS.get(plainForm(name)) ?? 'other';
