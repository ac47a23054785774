import { CM_PER_INCH, KG_PER_POUND, POUNDS_PER_STONE } from '../../units/units';
import { byWord } from './words';

const SPELLINGS = {
  kg: 'kg kgs kilo kilos kilogram kilograms キロ キログラム',
  lb: 'lb lbs pound pounds ポンド',
  st: 'st stone stones',
  g: 'g gram grams グラム',
  mg: 'mg',
  μg: 'µg μg ug mcg',
  iu: 'iu',
  kcal: 'kcal kcals cal cals calories キロカロリー カロリー',
  kj: 'kj kilojoules',
  percent: '% pct percent percentage',
  s: 's sec seconds 秒',
  min: 'min mins minute minutes 分 分間',
  h: 'h hr hrs hour hours 時間',
  cm: 'cm センチ',
  in: 'in inch inches',
  ml: 'ml cc',
  l: 'l litres liters',
  mmhg: 'mmhg',
  steps: 'steps 歩',
};

export type Unit = keyof typeof SPELLINGS;

const UNITS = byWord(SPELLINGS);

export const unitNamed = (word: string) => UNITS.get(word);

/** The units that a figure may come in, each as a multiple of the one that the diary uses. */
export type Scale = Partial<Record<Unit, number>>;

export const KILOGRAMS: Scale = { kg: 1, lb: KG_PER_POUND, st: POUNDS_PER_STONE * KG_PER_POUND };
export const GRAMS: Scale = { g: 1, mg: 0.001 };
export const MILLIGRAMS: Scale = { mg: 1, g: 1000, μg: 0.001 };
export const NUTRIENT_SCALES = { g: GRAMS, mg: MILLIGRAMS, μg: { μg: 1, mg: 1000 } };
export const KILOCALORIES: Scale = { kcal: 1, kj: 1 / 4.184 };
export const MINUTES: Scale = { min: 1, h: 60, s: 1 / 60 };
export const PERCENT: Scale = { percent: 1 };
export const CENTIMETRES: Scale = { cm: 1, in: CM_PER_INCH };
