import { readIngredients, readMeal } from '../../core/meals/store/read-meal';
import { useMessages } from '../../i18n/language-context';
import { useRead } from '../live/diary';
import { PANTRY_TABLES, usePantry } from './pantry';

/** The meal that a text describes. One food's name and amount have no items. */
export function useMealReading(text: string, periodId?: number | null) {
  const pantry = usePantry();
  const { oneServing: servingLabel, bareKcal: kcalName } = useMessages().food;
  const request = { text, periodId, servingLabel, kcalName, skipsOneFood: true };

  return useRead({
    key: ['meal', pantry.key, text, periodId],
    tables: PANTRY_TABLES,
    read: async () => (text === '' ? null : readMeal(await pantry.open(), request)),
  });
}

/** The foods of a recipe's list of ingredients. */
export function useIngredients(text: string) {
  const pantry = usePantry();
  const servingLabel = useMessages().food.oneServing;

  return useRead({
    key: ['ingredients', pantry.key, text],
    tables: PANTRY_TABLES,
    read: async () => readIngredients(await pantry.open(), { text, servingLabel }),
  }).data;
}
