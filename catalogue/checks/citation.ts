import { BASIC_NUTRIENTS, NUTRIENT_KEYS, type Nutrients } from '../../src/core/nutrients/nutrients';

/** The first figure that the list has otherwise than its source. Either may omit a further nutrient. */
export function miscitedFigure(listed: Nutrients, published: Nutrients) {
  const keys = NUTRIENT_KEYS.filter(
    (key) => BASIC_NUTRIENTS.includes(key) || (key in listed && key in published),
  );
  return (['kcal', ...keys] as const).find((key) => listed[key] !== published[key]);
}
