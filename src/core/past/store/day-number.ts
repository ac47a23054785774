import sql, { type Sql } from 'sql-template-tag';
import type { DateKey } from '../../time/dates';

/** A memo's row in the index. */
export const dayNumber = (date: DateKey | Sql) => sql`unixepoch(${date}) / 86400`;
