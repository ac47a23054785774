import sql from 'sql-template-tag';
import type { Statements } from '../../db/database';

/** For each of the ids whose food was merged into another, the id of that other food. */
export async function currentIds(
  catalogue: Statements,
  ids: readonly string[],
): Promise<Map<string, string>> {
  const moved = await catalogue.all<{ former: string; id: string }>(sql`
    SELECT former_ids.id AS former, foods.id FROM former_ids JOIN foods ON standing = food
    WHERE former_ids.id IN (SELECT value FROM json_each(${JSON.stringify(ids)}))`);

  return new Map(moved.map(({ former, id }) => [former, id]));
}
