import sql, { raw, type Sql } from 'sql-template-tag';
import type { Food } from '../../domain/food';
import type { Language } from '../../domain/language';
import type { Statements } from '../database';
import { selectJson } from './select-json';

/** The text in the asked language, or else in the one that the source has. */
const localized = (column: 'name' | 'label', language: Language) =>
  raw(`coalesce(${column}_${language}, ${column}_ja, ${column}_en)`);

/** The foods that meet a condition, likeliest first. */
export function selectFoods(
  catalogue: Statements,
  condition: Sql,
  language: Language,
): Promise<Food[]> {
  const portions = sql`
    SELECT json_group_array(json_object(
      'label', ${localized('label', language)}, 'grams', grams, 'kcal', kcal,
      'proteinG', protein_g, 'fatG', fat_g, 'carbG', carb_g, 'saltG', salt_g
    ) ORDER BY position)
    FROM portions WHERE portions.food = foods.standing`;

  const foods = sql`
    SELECT json_group_array(json_object(
      'id', id, 'name', ${localized('name', language)}, 'brand', NULL, 'source', 'bundled',
      'origin', json_object('publisher', publisher, 'asOf', as_of), 'portions', json((${portions}))
    ) ORDER BY standing)
    FROM foods WHERE ${condition}`;

  return selectJson(catalogue, foods);
}
