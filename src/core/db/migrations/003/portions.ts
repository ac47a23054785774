import sql from 'sql-template-tag';

// A portion's id is its label, except that the one portion of a custom food or a dish is 'own'.
export const addPortionIds = [
  sql`ALTER TABLE customFoods ADD COLUMN portionId TEXT NOT NULL DEFAULT 'own'`,

  sql`ALTER TABLE foodEntries ADD COLUMN portionId TEXT NOT NULL DEFAULT ''`,
  sql`UPDATE foodEntries
    SET portionId = iif(foodId GLOB 'custom:*' OR foodId GLOB 'set:*', 'own', portionLabel)`,

  sql`ALTER TABLE foodSetHelpings ADD COLUMN portionId TEXT NOT NULL DEFAULT ''`,
  sql`UPDATE foodSetHelpings
    SET portionId = iif(foodId GLOB 'custom:*' OR foodId GLOB 'set:*', 'own', portionLabel)`,
];
