export type SqlValue = string | number | null;

/** One open SQLite file. Each call runs a single statement, in the order of the calls. */
export interface SqlConnection {
  execute(sql: string, values: SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

/** The catalogue that ships with the app, and the working copy that SQLite can open. */
export interface CatalogueFile {
  /** Identifies the shipped file; a copy with another edition is out of date. */
  edition: string;
  /** Opens the working copy, read-only. */
  open(): Promise<SqlConnection>;
  /** Replaces the working copy with the shipped file. */
  copy(): Promise<void>;
}
