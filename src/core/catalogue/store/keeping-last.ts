import type { Statements } from '../../db/database';

type ReadById<Value> = (
  catalogue: Statements,
  ids: readonly string[],
) => Promise<Map<string, Value | undefined>>;

/**
 * Reads only the ids that the last call did not ask for. A catalogue never changes, and a keystroke
 * mostly needs the foods that the one before it did.
 */
export function keepingLast<Value>(read: ReadById<Value>): ReadById<Value> {
  const lastRead = new WeakMap<Statements, Map<string, Value | undefined>>();

  return async (catalogue, ids) => {
    const last = lastRead.get(catalogue);
    const newIds = ids.filter((id) => !last?.has(id));
    const fresh = newIds.length > 0 ? await read(catalogue, newIds) : null;

    const values = new Map<string, Value | undefined>();
    for (const id of ids) values.set(id, last?.get(id) ?? fresh?.get(id));
    lastRead.set(catalogue, values);
    return values;
  };
}
