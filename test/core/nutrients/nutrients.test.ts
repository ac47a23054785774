import fc from 'fast-check';
import { foodsById } from '../../../src/core/catalogue/store/foods';
import { bareHelping } from '../../../src/core/entries/food-entry';
import { readFoodEntries, saveFoodEntry } from '../../../src/core/entries/food-entry-store';
import { totalNutrient } from '../../../src/core/entries/nutrient-total';
import {
  foodOfRecord,
  lookupRecordSchema,
  recordOfFood,
} from '../../../src/core/foods/lookup-record';
import { kcalOf, nutrientIn, oneOf } from '../../../src/core/foods/serving';
import { knownFigures, mapNutrients } from '../../../src/core/nutrients/nutrients';
import { readCustomFoods, saveCustomFood } from '../../../src/core/own-foods/store/custom-foods';
import { readFoodSets, saveFoodSet } from '../../../src/core/own-foods/store/food-sets';
import { DIARY_RANGE } from '../../../src/core/time/dates';
import { catalogueFood, catalogueOf } from '../../support/catalogue';
import { foodEntryOf, portionOf, tenths } from '../../support/examples';
import { onboardedDiary } from '../../support/sqlite';

test('portions and grams scale alike, and the unknown stays unknown', () => {
  const portion = portionOf(234, { grams: 150, proteinG: 4, saltG: 0 });
  const eaten = (serving) => ({
    kcal: kcalOf(serving),
    ...knownFigures((key) => nutrientIn(serving, key)),
  });
  const half = { kcal: 117, proteinG: 2, saltG: 0 };

  expect(eaten({ portion, unit: 'portion', quantity: 0.5 })).toEqual(half);
  expect(eaten({ portion, unit: 'gram', quantity: 75 })).toEqual(half);
});

test('a total tells unknown, partly known and zero apart', () => {
  const foods = [portionOf(1, { fatG: 3, saltG: 0 }), portionOf(1, { saltG: 0 })].map(oneOf);

  expect(totalNutrient(foods, 'proteinG')).toMatchObject({ amount: null, isPartial: false });
  expect(totalNutrient(foods, 'fatG')).toMatchObject({ amount: 3, isPartial: true });
  expect(totalNutrient(foods, 'saltG')).toMatchObject({ amount: 0, isPartial: false });
});

const stewOf = (...portions) => ({ id: 'x', name: 'Stew', brand: null, origin: null, portions });

describe('any mix of known, zero and unknown figures comes back from', () => {
  const anyFigure = fc.oneof(fc.constantFrom(null, 0, 1e-7), tenths(0, 999));
  const anyPortion = fc
    .tuple(fc.string(), fc.option(tenths(1, 900)), fc.record(mapNutrients(() => anyFigure)))
    .map(([label, grams, figures]) =>
      portionOf(100, { label, grams, ...knownFigures((key) => figures[key]) }),
    );
  const forAnyPortion = (check) => () =>
    fc.assert(fc.asyncProperty(anyPortion, check), { numRuns: 20 });

  test(
    'the diary',
    forAnyPortion(async (portion) => {
      const diary = await onboardedDiary();
      const entry = foodEntryOf(0, { portion });
      await saveFoodEntry(diary, entry);
      await saveCustomFood(diary, { name: 'Stew', reading: '', portion });
      await saveFoodSet(diary, { name: 'Supper', servings: null, helpings: [bareHelping(entry)] });

      expect((await readFoodEntries(diary, DIARY_RANGE))[0].portion).toEqual(portion);
      expect((await readCustomFoods(diary))[0].portion).toEqual(portion);
      expect((await readFoodSets(diary))[0].helpings[0].portion).toEqual(portion);
    }),
  );

  test(
    'the catalogue',
    forAnyPortion(async (portion) => {
      const portions = [{ ...portion, label: { ja: portion.label } }];
      const catalogue = catalogueOf([catalogueFood('mext:00001', 'Stew', { portions })]);

      expect((await foodsById(catalogue, ['mext:00001'], 'ja'))[0].portions).toEqual([portion]);
    }),
  );

  test(
    'the API',
    forAnyPortion(async (portion) => {
      const portions = [portion, { ...portion, id: '大盛', label: '大盛' }];
      const json = JSON.stringify(recordOfFood(stewOf(...portions)));

      expect(foodOfRecord(lookupRecordSchema.parse(JSON.parse(json))).portions).toEqual(portions);
    }),
  );
});

test('the API gives the fields that released apps require, also where a figure is unknown', () => {
  const food = stewOf(portionOf(200, { grams: 90, fatG: 3 }), portionOf(300, { label: 'Large' }));

  expect(JSON.stringify(recordOfFood(food))).toBe(
    '{"id":"x","name":"Stew","brand":null,"portionText":"1 serving","grams":90,"kcal":200,' +
      '"proteinG":null,"fatG":3,"carbG":null,"saltG":null,"otherPortions":[{"label":"Large",' +
      '"grams":null,"kcal":300,"proteinG":null,"fatG":null,"carbG":null,"saltG":null}],"origin":null}',
  );
});
