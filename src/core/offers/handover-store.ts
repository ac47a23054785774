// A diary of format 2 has only the ids of its favourites and its barcodes' foods. Their figures are in
// the catalogue that came with it, so they are copied out of that before an update replaces it.
import sql, { raw } from 'sql-template-tag';
import type { CatalogueFile } from '../../platform/sqlite/sqlite';
import { createDatabase, type Database, type Statements } from '../db/database';
import { withDistinctIds, type Food, type Origin, type Portion } from '../foods/food';
import { knownFigures, type NutrientKey } from '../nutrients/nutrients';
import { keepFood, readUncopiedIds } from '../own-foods/store/kept-foods';
import type { Language } from '../text/language';

type Figure = number | null;
type PackedPortion = [
  ja: string | null,
  en: string | null,
  grams: Figure,
  kcal: number,
  ...Figure[],
];
type Row = Pick<Food, 'id' | 'name' | 'brand'> & Origin & { portions: string };

const PACKED_FIGURES: readonly NutrientKey[] = ['proteinG', 'fatG', 'carbG', 'saltG'];

/** That catalogue's layout is spelt out here, since today's is free to change. It has no `former_ids`. */
async function selectFoods(catalogue: Statements, ids: readonly string[], language: Language) {
  const nameIn = (table: string) =>
    raw(`coalesce(${table}.name_${language}, ${table}.name_ja, ${table}.name_en)`);

  const rows = await catalogue.all<Row>(sql`
    SELECT foods.id, ${nameIn('foods')} AS name, ${nameIn('brands')} AS brand,
      publisher, as_of AS asOf, portions
    FROM foods LEFT JOIN brands ON brands.number = foods.brand
    WHERE foods.id IN (SELECT value FROM json_each(${JSON.stringify(ids)}))
      AND NOT EXISTS (SELECT 1 FROM sqlite_schema WHERE name = 'former_ids')`);

  function unpack([ja, en, grams, kcal, ...figures]: PackedPortion): Portion {
    const id = ja ?? en ?? '';
    const known = knownFigures((key) => figures[PACKED_FIGURES.indexOf(key)]);
    return { id, label: { ja, en }[language] ?? id, grams, kcal, ...known };
  }

  return rows.map(({ id, name, brand, portions: json, ...origin }): Food => {
    const [usual, ...others] = JSON.parse(json) as [PackedPortion, ...PackedPortion[]];
    const portions = withDistinctIds(unpack(usual), others.map(unpack));
    return { id, name, brand, source: 'bundled', origin, portions };
  });
}

async function readOutgoingFoods(file: CatalogueFile, ids: readonly string[], language: Language) {
  const outgoing = createDatabase(await file.open());
  return selectFoods(outgoing, ids, language).finally(() => outgoing.close());
}

export async function keepOutgoingFoods(diary: Database, file: CatalogueFile, language: Language) {
  const ids = await readUncopiedIds(diary);
  if (ids.length === 0) return;

  // A copy that is missing or was cut off has nothing to hand over.
  const foods = await readOutgoingFoods(file, ids, language).catch(() => []);
  await diary.transaction(async (tx) => {
    for (const food of foods) await keepFood(tx, food);
  });
}
