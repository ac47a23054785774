import { useState } from 'react';
import type { GraphRow } from '../../../core/graphs/graph';

const keyOf = (row?: GraphRow) => JSON.stringify(row?.label);

/** The index of the row last touched. It is kept by label, so it outlasts a change of graph. */
export function useChosenRow(rows: readonly GraphRow[], usualIndex: number) {
  const [key, setKey] = useState<string>();
  const index = key === undefined ? -1 : rows.findIndex((row) => keyOf(row) === key);

  return [index < 0 ? usualIndex : index, (next: number) => setKey(keyOf(rows[next]))] as const;
}
