import type { Sql } from 'sql-template-tag';

export const addMemos: Sql[] = [];
