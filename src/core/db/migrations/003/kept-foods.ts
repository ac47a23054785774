import sql from 'sql-template-tag';

export const addKeptFoods = [
  sql`CREATE TABLE keptFoods (
    id TEXT PRIMARY KEY,
    record TEXT NOT NULL CHECK (json_valid(record))
  ) STRICT`,

  sql`CREATE TABLE foodCorrections (
    foodId TEXT PRIMARY KEY,
    portion TEXT NOT NULL CHECK (json_valid(portion)),
    correctedOn TEXT NOT NULL
  ) STRICT`,

  // A code may now have several rows, of which the latest counts, so that Undo finds the one before.
  sql`ALTER TABLE foodBarcodes RENAME TO formerBarcodes`,
  sql`CREATE TABLE foodBarcodes (
    id INTEGER PRIMARY KEY,
    barcode TEXT NOT NULL CHECK (length(barcode) = 13),
    foodId TEXT NOT NULL,
    helping TEXT CHECK (helping IS NULL OR json_valid(helping))
  ) STRICT`,
  sql`INSERT INTO foodBarcodes (barcode, foodId) SELECT barcode, foodId FROM formerBarcodes`,
  sql`DROP TABLE formerBarcodes`,

  // The queries that found a food do not describe it: サイゼ パスタ finds other chains' pasta too.
  sql`ALTER TABLE onlineFoods DROP COLUMN foundBy`,
];
