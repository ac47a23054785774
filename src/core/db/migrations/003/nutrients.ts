import { raw } from 'sql-template-tag';

const COLUMNS = [
  'alcoholG',
  'fibreG',
  'netCarbG',
  'vegetablesG',
  'calciumMg',
  'ironMg',
  'potassiumMg',
  'magnesiumMg',
  'zincMg',
  'folateUg',
  'vitaminAUg',
  'vitaminDUg',
  'vitaminEMg',
  'vitaminB1Mg',
  'vitaminB2Mg',
  'vitaminB6Mg',
  'vitaminB12Ug',
  'vitaminCMg',
];

export const addNutrients = ['foodEntries', 'customFoods', 'foodSetHelpings'].flatMap((table) =>
  COLUMNS.map((column) => raw(`ALTER TABLE ${table} ADD COLUMN ${column} REAL`)),
);
