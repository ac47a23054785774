import sql from 'sql-template-tag';

// Finds the last amount of each food that has no serving, without a read of the whole diary.
export const indexGivenAmounts = [
  sql`CREATE INDEX foodEntriesWithoutServing ON foodEntries (foodId, date)
    WHERE portionLabel IN ('100 g', '100 ml')`,
];
