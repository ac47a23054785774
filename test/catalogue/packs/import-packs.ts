import { foodsOfListings } from '../../../catalogue/packs/foods-of-listings';
import { importLabels } from '../../../catalogue/sources/labels/import';
import { importOpenFoodFacts } from '../../../catalogue/sources/open-food-facts/import';
import { imported } from '../fixtures';
import { dumpFile, labelTable } from '../source-files';

async function importFiles({ tables = [], dumps = [] }, leaveOut) {
  const { listings } = await importLabels(tables, leaveOut);
  return foodsOfListings([...listings, ...(await importOpenFoodFacts(dumps, leaveOut))], leaveOut);
}

export const importPackFiles = (files) => imported(importFiles, files);

/** The foods of makers' rows and the public's. */
export const importPacks = (labels, products = []) =>
  importPackFiles({ tables: [labelTable(...labels)], dumps: [dumpFile(...products)] });

/** One of the public's rows, with only its energy for figures. */
export const publicRow = (code, brands, product_name, kcal = 400, others = {}) => ({
  code,
  brands,
  product_name,
  'energy-kcal_100g': kcal,
  fat_100g: '',
  carbohydrates_100g: '',
  proteins_100g: '',
  ...others,
});

/** As `1袋 50g: 200`. */
export const portionTexts = ({ portions }) =>
  portions.map(
    ({ label, grams, kcal }) =>
      `${label.ja}${grams && label.ja !== '100 g' ? ` ${grams}g` : ''}: ${Math.round(kcal)}`,
  );
