import { raw } from 'sql-template-tag';
import type { Food, Portion, Publisher } from '../../foods/food';
import type { Language } from '../../text/language';

/** Without keys, which would take up a third of the file. */
export type PackedPortion = [
  labelJa: string | null,
  labelEn: string | null,
  grams: number | null,
  kcal: number,
  proteinG: number | null,
  fatG: number | null,
  carbG: number | null,
  saltG: number | null,
];

export type FoodRow = [
  food: [id: string, name: string, brand: string | null, publisher: Publisher, asOf: string | null],
  portions: [PackedPortion, ...PackedPortion[]],
];

export const FOODS_WITH_BRANDS = raw('foods LEFT JOIN brands ON brands.number = foods.brand');

/** The name in the asked language, or else in the one that the source has. */
export const nameIn = (table: 'foods' | 'brands', language: Language) =>
  `coalesce(${table}.name_${language}, ${table}.name_ja, ${table}.name_en)`;

/** Makes a `FoodRow` from `FOODS_WITH_BRANDS`. The portions are JSON already. */
export const foodRowJson = (language: Language) =>
  raw(`'[' || json_array(
    foods.id, ${nameIn('foods', language)}, ${nameIn('brands', language)},
    publisher, as_of
  ) || ',' || portions || ']'`);

function unpackPortion(portion: PackedPortion, language: Language): Portion {
  const [ja, en, grams, kcal, proteinG, fatG, carbG, saltG] = portion;
  return {
    label: { ja, en }[language] ?? ja ?? en ?? '',
    grams,
    kcal,
    proteinG,
    fatG,
    carbG,
    saltG,
  };
}

export function foodOfRow(row: FoodRow, language: Language): Food {
  const [[id, name, brand, publisher, asOf], [usual, ...others]] = row;

  return {
    id,
    name,
    brand,
    source: 'bundled',
    origin: { publisher, asOf },
    portions: [
      unpackPortion(usual, language),
      ...others.map((portion) => unpackPortion(portion, language)),
    ],
  };
}
