import sql from 'sql-template-tag';

// AUTOINCREMENT never hands out an id twice, so Undo can put a row back under its own.
export const createDiary = [
  sql`CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL CHECK (json_valid(value))
  ) STRICT`,

  sql`CREATE TABLE profile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    sex TEXT NOT NULL CHECK (sex IN ('female', 'male')),
    birthDate TEXT NOT NULL CHECK (birthDate IS date(birthDate)),
    heightCm REAL NOT NULL CHECK (heightCm > 0),
    activity TEXT NOT NULL CHECK (activity IN ('low', 'light', 'moderate', 'high')),
    onboardingWeightKg REAL NOT NULL CHECK (onboardingWeightKg BETWEEN 20 AND 300)
  ) STRICT`,

  sql`CREATE TABLE goals (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    appliesFrom TEXT NOT NULL CHECK (appliesFrom IS date(appliesFrom)),
    startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
    startWeightKg REAL NOT NULL CHECK (startWeightKg BETWEEN 20 AND 300),
    targetWeightKg REAL NOT NULL CHECK (targetWeightKg BETWEEN 20 AND 300),
    targetDate TEXT CHECK (targetDate IS date(targetDate)),
    dailyDeficitKcal REAL NOT NULL CHECK (dailyDeficitKcal >= 0),
    dailyTargetKcal INTEGER NOT NULL CHECK (dailyTargetKcal > 0),
    warning TEXT
  ) STRICT`,

  sql`CREATE TABLE periods (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    meal TEXT UNIQUE CHECK (meal IN ('breakfast', 'lunch', 'snack', 'dinner')),
    name TEXT CHECK (name <> ''),
    color TEXT NOT NULL,
    startMin INTEGER NOT NULL CHECK (startMin BETWEEN 0 AND 1439),
    endMin INTEGER NOT NULL CHECK (endMin BETWEEN 0 AND 1439),
    CHECK (meal IS NOT NULL OR name IS NOT NULL)
  ) STRICT`,

  sql`CREATE TABLE colorGroups (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL CHECK (name <> ''),
    color TEXT NOT NULL
  ) STRICT`,

  sql`CREATE TABLE customFoods (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL CHECK (name <> ''),
    reading TEXT NOT NULL,
    portionLabel TEXT NOT NULL,
    portionGrams REAL CHECK (portionGrams > 0),
    kcal REAL NOT NULL CHECK (kcal >= 0),
    proteinG REAL CHECK (proteinG >= 0),
    fatG REAL CHECK (fatG >= 0),
    carbG REAL CHECK (carbG >= 0),
    saltG REAL CHECK (saltG >= 0)
  ) STRICT`,

  sql`CREATE TABLE foodEntries (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    date TEXT NOT NULL CHECK (date IS date(date)),
    timeMin INTEGER NOT NULL CHECK (timeMin BETWEEN 0 AND 1439),
    periodId INTEGER REFERENCES periods ON DELETE SET NULL,
    groupId INTEGER REFERENCES colorGroups ON DELETE SET NULL,
    foodId TEXT,
    name TEXT NOT NULL CHECK (name <> ''),
    brand TEXT,
    portionLabel TEXT NOT NULL,
    portionGrams REAL CHECK (portionGrams > 0),
    kcal REAL NOT NULL CHECK (kcal >= 0),
    proteinG REAL CHECK (proteinG >= 0),
    fatG REAL CHECK (fatG >= 0),
    carbG REAL CHECK (carbG >= 0),
    saltG REAL CHECK (saltG >= 0),
    unit TEXT NOT NULL,
    quantity REAL NOT NULL,
    createdAt TEXT NOT NULL DEFAULT CURRENT_TIMESTAMP,
    CHECK (
      unit = 'portion' AND quantity BETWEEN 0.1 AND 20
      OR unit = 'gram' AND quantity BETWEEN 1 AND 5000 AND portionGrams IS NOT NULL
    )
  ) STRICT`,
  sql`CREATE INDEX foodEntriesByDate ON foodEntries (date, timeMin)`,

  sql`CREATE TABLE incompleteDays (
    date TEXT PRIMARY KEY CHECK (date IS date(date))
  ) STRICT`,

  sql`CREATE TABLE customActivities (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL CHECK (name <> ''),
    met REAL NOT NULL CHECK (met > 0)
  ) STRICT`,

  sql`CREATE TABLE hiddenActivities (activityId TEXT PRIMARY KEY) STRICT`,

  sql`CREATE TABLE exerciseEntries (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    date TEXT NOT NULL CHECK (date IS date(date)),
    activityId TEXT,
    name TEXT NOT NULL CHECK (name <> ''),
    met REAL NOT NULL CHECK (met > 0),
    minutes INTEGER NOT NULL CHECK (minutes BETWEEN 1 AND 600),
    weightUsedKg REAL NOT NULL CHECK (weightUsedKg BETWEEN 20 AND 300)
  ) STRICT`,
  sql`CREATE INDEX exerciseEntriesByDate ON exerciseEntries (date)`,

  sql`CREATE TABLE bodyEntries (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    date TEXT NOT NULL UNIQUE CHECK (date IS date(date)),
    weightKg REAL NOT NULL CHECK (weightKg BETWEEN 20 AND 300),
    bodyFatPct REAL CHECK (bodyFatPct BETWEEN 3 AND 70)
  ) STRICT`,
];
