import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import sql from 'sql-template-tag';
import {
  CANDIDATE_JSON,
  candidateOfRow,
  type CandidateRow,
} from '../../src/core/catalogue/store/candidates';
import {
  foodOfRow,
  foodRowJson,
  FOODS_WITH_BRANDS,
  type FoodRow,
} from '../../src/core/catalogue/store/food-row';
import type { Food, Shop } from '../../src/core/foods/food';
import { createIndexer } from '../../src/core/search/full-text';
import type { Candidate } from '../../src/core/search/ranking/rank';
import type { Language } from '../../src/core/text/language';
import { openDatabase } from './open-database';

/** A food with all that another store needs to search for it as the app does. */
export interface IndexedFood {
  /** Its place in the catalogue's order. */
  standing: number;
  tokens: string[];
  /** What a lookup returns for the food. Its item is the food's id. */
  candidate: Candidate<string>;
  food: Record<Language, Food>;
  /** For each of its codes, the index of the portion that suits that pack. */
  barcodes: Record<string, number>;
  shop: Shop | null;
}

type Row = [
  standing: number,
  candidate: CandidateRow,
  ja: FoodRow,
  en: FoodRow,
  barcodes: IndexedFood['barcodes'] | null,
  shop: Shop | null,
];

const EVERY_FOOD = sql`
  SELECT json_array(
    standing, ${CANDIDATE_JSON}, json(${foodRowJson('ja')}), json(${foodRowJson('en')}), json(codes),
    json(iif(brand IS NULL, NULL, json_object('id', brands.id, 'kind', brands.kind, 'market', brands.market)))
  )
  FROM ${FOODS_WITH_BRANDS}
  LEFT JOIN (
    SELECT food, json_group_object(format('%013d', code), portion) AS codes FROM barcodes GROUP BY food
  ) ON food = standing
  ORDER BY standing`;

/** Reads a built catalogue back, one food at a time. */
export function* indexedFoods(sqlite3: Sqlite3Static, bytes: Uint8Array): Generator<IndexedFood> {
  const tokensOf = createIndexer();
  const db = openDatabase(sqlite3, bytes);
  try {
    const rows = db.prepare(EVERY_FOOD.sql);
    while (rows.step()) {
      const [standing, candidateRow, ja, en, barcodes, shop] = rows.getJSON(0) as Row;
      const candidate = candidateOfRow(candidateRow);
      yield {
        standing,
        tokens: tokensOf(candidate),
        candidate,
        food: { ja: foodOfRow(ja, 'ja'), en: foodOfRow(en, 'en') },
        barcodes: barcodes ?? {},
        shop,
      };
    }
  } finally {
    db.close();
  }
}
