import sql from 'sql-template-tag';

// Each size of a dish has figures of its own, and so a correction of its own.
export const correctEachSize = [
  sql`ALTER TABLE foodCorrections RENAME TO formerCorrections`,
  sql`CREATE TABLE foodCorrections (
    foodId TEXT NOT NULL,
    portion TEXT NOT NULL CHECK (json_valid(portion)),
    correctedOn TEXT NOT NULL
  ) STRICT`,
  sql`CREATE UNIQUE INDEX foodCorrectionsBySize ON foodCorrections (foodId, portion ->> 'id')`,
  sql`INSERT INTO foodCorrections SELECT * FROM formerCorrections ORDER BY rowid`,
  sql`DROP TABLE formerCorrections`,
];
