import type { NutrientUnit } from '../../nutrients/nutrients';
import { byWord } from './words';

const SPELLINGS = {
  kg: 'kg kgs kilo kilos kilogram kilograms キロ キログラム',
  lb: 'lb lbs pound pounds ポンド',
  st: 'st stone stones',
  g: 'g gram grams グラム',
  mg: 'mg',
  μg: 'µg μg ug mcg',
  kcal: 'kcal kcals cal cals calories キロカロリー カロリー',
  kj: 'kj kilojoules',
  percent: '% pct percent percentage',
  s: 's sec seconds 秒',
  min: 'min mins minute minutes 分 分間',
  h: 'h hr hrs hour hours 時間',
};

export type Unit = keyof typeof SPELLINGS;

const UNITS = byWord(SPELLINGS);

export const unitNamed = (word: string) => UNITS.get(word);

/** The units that a figure may come in, each as a multiple of the one that the diary uses. */
export type Scale = Partial<Record<Unit, number>>;

export const POUNDS_PER_STONE = 14;
const KG_PER_POUND = 0.45359237;

export const KILOGRAMS: Scale = { kg: 1, lb: KG_PER_POUND, st: POUNDS_PER_STONE * KG_PER_POUND };
export const GRAMS: Scale = { g: 1, mg: 0.001 };
export const MILLIGRAMS: Scale = { mg: 1, g: 1000, μg: 0.001 };
export const NUTRIENT_SCALES: Record<NutrientUnit, Scale> = {
  g: GRAMS,
  mg: MILLIGRAMS,
  μg: { μg: 1, mg: 1000 },
};
export const KILOCALORIES: Scale = { kcal: 1, kj: 1 / 4.184 };
export const MINUTES: Scale = { min: 1, h: 60, s: 1 / 60 };
export const PERCENT: Scale = { percent: 1 };
