import { roundTo, type NumberRange } from '../numbers/numbers';

/** The μ is the Greek letter: Shift_JIS, in which Japanese Excel saves, has no micro sign. */
export type NutrientUnit = 'g' | 'mg' | 'μg';

interface Nutrient {
  unit: NutrientUnit;
  /** How many decimals an amount that was eaten is given with. */
  decimals: number;
  /** What spreadsheets call it, without its unit, spaces or capitals. The best name comes first. */
  headings: string;
}

// The catalogue stores figures in this order and leaves off the unknown ones at the end, so append
// new rows, those that more foods have first.
const TABLE = {
  proteinG: {
    unit: 'g',
    decimals: 1,
    headings: 'protein proteins prot p たんぱく質 タンパク質 蛋白質 たん白質',
  },
  fatG: { unit: 'g', decimals: 1, headings: 'fat fats f 脂質 脂質量 脂肪' },
  carbG: { unit: 'g', decimals: 1, headings: 'carbohydrate carbohydrates carbs carb c 炭水化物' },
  saltG: { unit: 'g', decimals: 1, headings: 'salt 食塩相当量 塩分 食塩' },
  alcoholG: {
    unit: 'g',
    decimals: 1,
    headings: 'alcohol ethanol purealcohol アルコール 純アルコール 純アルコール量 アルコール量',
  },
  fibreG: {
    unit: 'g',
    decimals: 1,
    headings: 'fibre fiber dietaryfibre dietaryfiber 食物繊維 食物繊維総量',
  },
  netCarbG: { unit: 'g', decimals: 1, headings: 'netcarbs netcarb netcarbohydrate 糖質 糖質量' },
  vegetablesG: { unit: 'g', decimals: 0, headings: 'vegetables vegetable 野菜 野菜量' },
  calciumMg: { unit: 'mg', decimals: 0, headings: 'calcium カルシウム' },
  ironMg: { unit: 'mg', decimals: 1, headings: 'iron 鉄 鉄分' },
  potassiumMg: { unit: 'mg', decimals: 0, headings: 'potassium カリウム' },
  magnesiumMg: { unit: 'mg', decimals: 0, headings: 'magnesium マグネシウム' },
  zincMg: { unit: 'mg', decimals: 1, headings: 'zinc 亜鉛' },
  folateUg: { unit: 'μg', decimals: 0, headings: 'folate 葉酸' },
  vitaminAUg: { unit: 'μg', decimals: 0, headings: 'vitamina ビタミンa' },
  vitaminDUg: { unit: 'μg', decimals: 1, headings: 'vitamind ビタミンd' },
  vitaminEMg: { unit: 'mg', decimals: 1, headings: 'vitamine ビタミンe' },
  vitaminB1Mg: { unit: 'mg', decimals: 2, headings: 'vitaminb1 b1 thiamin thiamine ビタミンb1' },
  vitaminB2Mg: { unit: 'mg', decimals: 2, headings: 'vitaminb2 b2 riboflavin ビタミンb2' },
  vitaminB6Mg: { unit: 'mg', decimals: 2, headings: 'vitaminb6 b6 ビタミンb6' },
  vitaminB12Ug: { unit: 'μg', decimals: 1, headings: 'vitaminb12 b12 ビタミンb12' },
  vitaminCMg: { unit: 'mg', decimals: 0, headings: 'vitaminc ビタミンc' },
} satisfies Record<string, Nutrient>;

/** Also the name of the nutrient's column in the diary and of its field in the API. */
export type NutrientKey = keyof typeof TABLE;

export const NUTRIENTS: Record<NutrientKey, Nutrient> = TABLE;
export const NUTRIENT_KEYS = Object.keys(TABLE) as readonly NutrientKey[];

/** The four that every Japanese label gives. */
export const BASIC_NUTRIENTS: readonly NutrientKey[] = ['proteinG', 'fatG', 'carbG', 'saltG'];

/** A nutrient that is missing is unknown, which is never the same as zero. */
export type Figures = Partial<Record<NutrientKey, number>>;

export interface Nutrients extends Figures {
  kcal: number;
}

/** Something for every nutrient, such as a form's field. */
export const mapNutrients = <Value>(of: (key: NutrientKey) => Value) =>
  Object.fromEntries(NUTRIENT_KEYS.map((key) => [key, of(key)])) as Record<NutrientKey, Value>;

/** Asks for each nutrient's figure, and keeps those that are known. */
export function knownFigures(of: (key: NutrientKey) => number | null | undefined): Figures {
  const figures: Figures = {};
  for (const key of NUTRIENT_KEYS) {
    const figure = of(key);
    if (typeof figure === 'number') figures[key] = figure;
  }
  return figures;
}

const RANGES: Record<NutrientUnit, NumberRange> = {
  g: { min: 0, max: 999, decimals: 3 },
  mg: { min: 0, max: 99_999, decimals: 3 },
  μg: { min: 0, max: 99_999, decimals: 3 },
};

/** What one portion may hold, when it is typed or imported. */
export const nutrientRange = (key: NutrientKey) => RANGES[NUTRIENTS[key].unit];

/** The factor behind 食塩相当量 on a Japanese label. */
const SALT_G_PER_SODIUM_MG = 2.54 / 1000;

export const saltOfSodium = (sodiumMg: number | null) =>
  sodiumMg === null ? null : sodiumMg * SALT_G_PER_SODIUM_MG;

/** 糖質. The two are measured by different methods, so a seaweed's fibre can exceed its carbohydrate. */
export const netCarbOf = (carbG: number, fibreG: number) =>
  Math.max(0, roundTo(carbG - fibreG, RANGES.g.decimals));

/**
 * The tables leave a nutrient unmeasured where they expect next to none, as with the fibre of stock or
 * mirin. So a dish keeps a further nutrient's figure when nearly all of its energy has one.
 */
export const isKnownForDish = (key: NutrientKey, knownPercent: number) =>
  !BASIC_NUTRIENTS.includes(key) && knownPercent > 85;
