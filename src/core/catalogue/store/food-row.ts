import { raw } from 'sql-template-tag';
import {
  DISH_PARTS,
  withDistinctIds,
  type DishPart,
  type Food,
  type Portion,
  type Publisher,
} from '../../foods/food';
import { NUTRIENT_KEYS } from '../../nutrients/nutrients';
import type { Language } from '../../text/language';

/** Each is stored as its index here, which saves a megabyte. */
const COMMON_LABELS = [
  '100 g',
  '1食分',
  '1食',
  '1品',
  '1個',
  '1袋',
  '1パック',
  '1 serving',
  '1 piece',
  '1 bag',
  '1 pack',
];

type PackedLabel = string | number | null;

export function packLabel(label: string | undefined): PackedLabel {
  if (label === undefined) return null;
  return COMMON_LABELS.includes(label) ? COMMON_LABELS.indexOf(label) : label;
}

const unpackLabel = (label: PackedLabel) =>
  typeof label === 'number' ? COMMON_LABELS[label] : label;

/**
 * A portion as the catalogue stores it: without keys, which would take up a third of the file. The
 * figures are in the order of `NUTRIENT_KEYS`, and end with the last one that is known.
 */
export type PackedPortion = [
  labelJa: PackedLabel,
  labelEn: PackedLabel,
  grams: number | null,
  kcal: number,
  ...figures: (number | null)[],
];

/** What only a few foods have. */
export type PackedTraits = Pick<Food, 'isRaw'> & Partial<Record<DishPart, PackedPortion>>;

export type FoodRow = [
  food: [
    id: string,
    name: string,
    brand: string | null,
    gloss: string | null,
    publisher: Publisher,
    asOf: string | null,
    isDelisted: 0 | 1,
  ],
  portions: [PackedPortion, ...PackedPortion[]],
  traits?: PackedTraits,
];

export const FOODS_WITH_BRANDS = raw('foods LEFT JOIN brands ON brands.number = foods.brand');

/** The name in the asked language, or else in the one that the source has. */
export const nameIn = (table: 'foods' | 'brands', language: Language) =>
  `coalesce(${table}.name_${language}, ${table}.name_ja, ${table}.name_en)`;

/** Makes a `FoodRow` from `FOODS_WITH_BRANDS`. The portions and traits are JSON already. */
export const foodRowJson = (language: Language) =>
  raw(`'[' || json_array(
    foods.id, ${nameIn('foods', language)}, ${nameIn('brands', language)},
    ${language === 'en' ? 'gloss' : 'NULL'}, publisher, as_of, is_delisted
  ) || ',' || portions || coalesce(',' || traits, '') || ']'`);

function unpackPortion(packed: PackedPortion, language: Language): Portion {
  const [labelJa, labelEn, grams, kcal, ...figures] = packed;
  const ja = unpackLabel(labelJa);
  const en = unpackLabel(labelEn);
  const id = ja ?? en ?? '';
  const portion: Portion = { id, label: { ja, en }[language] ?? id, grams, kcal };

  figures.forEach((figure, index) => {
    const key = NUTRIENT_KEYS[index];
    if (key && figure !== null) portion[key] = figure;
  });
  return portion;
}

export function foodOfRow(row: FoodRow, language: Language): Food {
  const [[id, name, brand, gloss, publisher, asOf, isDelisted], [usual, ...others], traits] = row;
  const unpack = (packed: PackedPortion) => unpackPortion(packed, language);

  const food: Food = {
    id,
    name,
    brand,
    source: 'bundled',
    origin: isDelisted ? { publisher, asOf, isDelisted: true } : { publisher, asOf },
    portions: withDistinctIds(unpack(usual), others.map(unpack)),
  };
  if (gloss !== null) food.gloss = gloss;
  if (!traits) return food;

  if (traits.isRaw) food.isRaw = true;
  for (const name of DISH_PARTS) {
    const part = traits[name];
    if (part) food.parts = { ...food.parts, [name]: unpack(part) };
  }
  return food;
}
