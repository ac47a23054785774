import sql from 'sql-template-tag';

export const addBodyRecords = [
  // A UNIQUE cannot be altered, so the table is built again.
  sql`ALTER TABLE bodyEntries RENAME TO dailyBodyEntries`,
  sql`CREATE TABLE bodyEntries (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    date TEXT NOT NULL CHECK (date IS date(date)),
    weightKg REAL NOT NULL CHECK (weightKg BETWEEN 20 AND 300),
    bodyFatPct REAL CHECK (bodyFatPct BETWEEN 3 AND 70),
    slot TEXT NOT NULL DEFAULT 'morning' CHECK (slot IN ('morning', 'evening')),
    UNIQUE (date, slot)
  ) STRICT`,
  sql`INSERT INTO bodyEntries (id, date, weightKg, bodyFatPct)
    SELECT id, date, weightKg, bodyFatPct FROM dailyBodyEntries`,
  sql`DROP TABLE dailyBodyEntries`,

  // A built-in measure has a row only once it has been chosen, and no name or unit in it.
  sql`CREATE TABLE measures (
    id TEXT PRIMARY KEY,
    name TEXT CHECK (name <> ''),
    unit TEXT,
    isOn INTEGER NOT NULL DEFAULT 1 CHECK (isOn IN (0, 1)),
    goal REAL,
    secondGoal REAL
  ) STRICT`,

  sql`CREATE TABLE measureEntries (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    date TEXT NOT NULL CHECK (date IS date(date)),
    measureId TEXT NOT NULL,
    slot TEXT NOT NULL CHECK (slot IN ('allDay', 'morning', 'evening')),
    value REAL NOT NULL CHECK (value >= 0),
    secondValue REAL CHECK (secondValue >= 0),
    UNIQUE (date, measureId, slot)
  ) STRICT`,

  sql`CREATE TABLE cycleMarks (
    date TEXT PRIMARY KEY CHECK (date IS date(date)),
    mark TEXT NOT NULL CHECK (mark IN ('first', 'during', 'last'))
  ) STRICT`,
];
