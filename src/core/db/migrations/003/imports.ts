import sql from 'sql-template-tag';

export const addImports = [
  sql`CREATE TABLE imports (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    fileName TEXT NOT NULL,
    importedAt TEXT NOT NULL CHECK (date(importedAt) NOT NULL),
    entryCount INTEGER NOT NULL
  ) STRICT`,

  // A row of another table as an import left it, and the one that it took the place of, as JSON.
  sql`CREATE TABLE importedRows (
    importId INTEGER NOT NULL REFERENCES imports ON DELETE CASCADE,
    tableName TEXT NOT NULL,
    rowKey TEXT NOT NULL CHECK (json_valid(rowKey)),
    saved TEXT CHECK (saved IS NULL OR json_valid(saved)),
    replaced TEXT CHECK (replaced IS NULL OR json_valid(replaced)),
    UNIQUE (importId, tableName, rowKey)
  ) STRICT`,

  sql`CREATE TABLE importReadings (
    headings TEXT PRIMARY KEY,
    reading TEXT NOT NULL CHECK (json_valid(reading))
  ) STRICT`,
];
