import type { Sql } from 'sql-template-tag';

export const addOwnFoods: Sql[] = [];
