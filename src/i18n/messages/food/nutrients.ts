import type { NutrientKey } from '../../../core/nutrients/nutrients';
import { defineMessages } from '../../define-messages';

/** `short` is for screens. `full` heads a column of an export, so it is among the row's `headings`. */
const named = (full: string, short = full) => ({ full, short });

export const nutrients = defineMessages<Record<NutrientKey, ReturnType<typeof named>>>({
  en: {
    proteinG: named('Protein'),
    fatG: named('Fat'),
    carbG: named('Carbohydrate', 'Carbs'),
    saltG: named('Salt'),
  },
  ja: {
    proteinG: named('たんぱく質'),
    fatG: named('脂質'),
    carbG: named('炭水化物'),
    saltG: named('食塩相当量', '塩分'),
  },
});
