export type SqlValue = string | number | null;

/** One open SQLite file. Each call runs a single statement, in the order of the calls. */
export interface SqlConnection {
  execute(sql: string, values: SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

/** The folder that holds the diary and its copies. Every name begins with `diary`. */
export interface DiaryFiles {
  list(): Promise<string[]>;
  /** Makes an empty file if there is none. */
  open(name: string): Promise<SqlConnection>;
  /** The path by which SQL statements refer to the file. */
  pathOf(name: string): string;
  /** Atomic. The file must be closed, and the new name unused. */
  rename(from: string, to: string): Promise<void>;
  /** A missing file is not a failure. */
  remove(name: string): Promise<void>;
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
