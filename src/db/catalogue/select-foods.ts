import sql, { raw, type Sql } from 'sql-template-tag';
import type { Food } from '../../domain/food';
import type { Language } from '../../domain/language';
import type { Statements } from '../database';

interface FoodRow {
  id: string;
  name: string;
  isEstimate: 0 | 1;
  portionsJson: string;
}

/** The text in the asked language, or else in the one that the source has. */
const localized = (column: 'name' | 'label', language: Language) =>
  raw(`coalesce(${column}_${language}, ${column}_ja, ${column}_en)`);

/** The foods that meet a condition, likeliest first. */
export async function selectFoods(
  catalogue: Statements,
  condition: Sql,
  language: Language,
): Promise<Food[]> {
  const rows = await catalogue.all<FoodRow>(sql`
    SELECT id, ${localized('name', language)} AS name, is_estimate AS isEstimate, (
      SELECT json_group_array(json_object(
        'label', ${localized('label', language)}, 'grams', grams, 'kcal', kcal,
        'proteinG', protein_g, 'fatG', fat_g, 'carbG', carb_g, 'saltG', salt_g
      ) ORDER BY position)
      FROM portions WHERE portions.food = foods.standing
    ) AS portionsJson
    FROM foods WHERE ${condition} ORDER BY standing`);

  return rows.map(({ id, name, isEstimate, portionsJson }) => ({
    id,
    name,
    brand: null,
    source: 'bundled',
    isEstimate: isEstimate === 1,
    portions: JSON.parse(portionsJson) as Food['portions'],
  }));
}
