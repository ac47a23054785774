import sql from 'sql-template-tag';
import type { Statements } from '../../db/database';

/** Those of the ids under which the catalogue has no food. */
export const missingIds = (catalogue: Statements, ids: readonly string[]) =>
  catalogue.column<string>(sql`
    SELECT value FROM json_each(${JSON.stringify(ids)})
    WHERE NOT EXISTS (SELECT 1 FROM foods WHERE foods.id = value)`);
