import { groupBy } from 'es-toolkit';
import { saltOfSodium, type Nutrients } from '../../../src/core/nutrients/nutrients';
import { figureIn, figuresUnder } from '../../tables/figure';
import { mapRows } from '../../tables/table';
import { firstSheetTable } from '../../tables/workbook';
import { FOOD_CODE } from './food-code';
import type { SurveyPortion } from './portions';
import { vegetablesIn } from './vegetables';

export interface FnddsWorkbooks {
  nutrients: string;
  portions: string;
}

export interface SurveyFood {
  code: string;
  description: string;
  per100g: Nutrients;
  portions: SurveyPortion[];
}

/** A workbook that has been cut down may lack these. */
const FURTHER_HEADINGS = {
  alcoholG: 'Alcohol (g)',
  fibreG: 'Fiber, total dietary (g)',
  calciumMg: 'Calcium (mg)',
  ironMg: 'Iron (mg)',
  potassiumMg: 'Potassium (mg)',
  magnesiumMg: 'Magnesium (mg)',
  zincMg: 'Zinc (mg)',
  folateUg: 'Folate, total (mcg)',
  vitaminAUg: 'Vitamin A, RAE (mcg_RAE)',
  vitaminDUg: 'Vitamin D (D2 + D3) (mcg)',
  vitaminEMg: 'Vitamin E (alpha-tocopherol) (mg)',
  vitaminB1Mg: 'Thiamin (mg)',
  vitaminB2Mg: 'Riboflavin (mg)',
  vitaminB6Mg: 'Vitamin B-6 (mg)',
  vitaminB12Ug: 'Vitamin B-12 (mcg)',
  vitaminCMg: 'Vitamin C (mg)',
};

const NUTRIENT_HEADINGS = {
  code: 'Food code',
  description: 'Main food description',
  kcal: 'Energy (kcal)',
  proteinG: 'Protein (g)',
  fatG: 'Total Fat (g)',
  carbG: 'Carbohydrate (g)',
  saltG: 'Sodium (mg)',
  ...FURTHER_HEADINGS,
};

const NUTRIENT_LAYOUT = {
  headings: NUTRIENT_HEADINGS,
  optional: Object.keys(FURTHER_HEADINGS) as (keyof typeof FURTHER_HEADINGS)[],
};

const PORTION_HEADINGS = {
  code: 'Food code',
  description: 'Portion description',
  grams: 'Portion weight (g)',
};

const readPortions = (file: string) =>
  mapRows(firstSheetTable(file), { headings: PORTION_HEADINGS }, (row) => ({
    code: row.text('code'),
    description: row.text('description'),
    grams: figureIn(row, 'grams') ?? 0,
  }));

export async function readSurvey(workbooks: FnddsWorkbooks): Promise<SurveyFood[]> {
  const portionsByCode = groupBy(await readPortions(workbooks.portions), ({ code }) => code);

  return mapRows(firstSheetTable(workbooks.nutrients), NUTRIENT_LAYOUT, (row) => {
    const code = row.text('code');
    if (!FOOD_CODE.test(code)) throw row.fault('code', 'eight digits');
    if (row.text('description') === '') throw row.fault('description', 'a name');

    const kcal = figureIn(row, 'kcal');
    if (kcal === null) throw row.fault('kcal', 'a number');

    const nutrients = figuresUnder(NUTRIENT_HEADINGS, (key) =>
      key === 'saltG' ? saltOfSodium(figureIn(row, key)) : figureIn(row, key),
    );
    return {
      code,
      description: row.text('description'),
      per100g: { kcal, ...nutrients, ...vegetablesIn(code, row.text('description')) },
      portions: portionsByCode[code] ?? [],
    };
  });
}
