import type { Figures } from '../../../src/core/nutrients/nutrients';

// A food code starts with its group and subgroup.
const PLAIN_VEGETABLE = /^(72[12]|73[123]|74[123]|75[123])/;
const MIXED_DISH = /^(2[78]|32|33|41[236]|58|718|723|735|74[4-7]|75[4-7]|76|77|78)/;

/** Filed with the vegetables, but counted apart in Japan. */
const NO_VEGETABLE = /^(mushroom|seaweed|hominy|yeast|breadfruit)/i;
const MIXED_IN =
  /salad|slaw|sauce|creamed|scalloped|casserole|souffle|fried|stuffed|dressing|palak|saag/i;

/** Per 100 g. The workbook does not say how much of a mixed dish is vegetables. */
export function vegetablesIn(code: string, description: string): Figures {
  if (NO_VEGETABLE.test(description)) return { vegetablesG: 0 };
  if (PLAIN_VEGETABLE.test(code)) return MIXED_IN.test(description) ? {} : { vegetablesG: 100 };

  return MIXED_DISH.test(code) ? {} : { vegetablesG: 0 };
}
