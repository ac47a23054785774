import sql from 'sql-template-tag';

export const addAdjustment = [
  sql`ALTER TABLE profile ADD COLUMN adjustmentKcal REAL NOT NULL DEFAULT 0`,
];
