import sql from 'sql-template-tag';

export const addAlerts = [
  sql`ALTER TABLE periods ADD COLUMN alertMin INTEGER CHECK (alertMin BETWEEN 0 AND 1439)`,
];
