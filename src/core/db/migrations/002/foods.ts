import sql from 'sql-template-tag';

// A `foodId` may name a food of the catalogue, which is another file, so it has no foreign key.
export const addOwnFoods = [
  sql`CREATE TABLE favouriteFoods (foodId TEXT PRIMARY KEY) STRICT`,

  sql`CREATE TABLE foodBarcodes (
    barcode TEXT PRIMARY KEY CHECK (length(barcode) = 13),
    foodId TEXT NOT NULL
  ) STRICT`,

  sql`CREATE TABLE onlineFoods (
    id TEXT PRIMARY KEY,
    record TEXT NOT NULL CHECK (json_valid(record)),
    foundBy TEXT NOT NULL
  ) STRICT`,

  sql`CREATE TABLE foodSets (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL CHECK (name <> ''),
    servings REAL CHECK (servings >= 1),
    cookedGrams REAL CHECK (cookedGrams > 0)
  ) STRICT`,

  sql`CREATE TABLE foodSetHelpings (
    id INTEGER PRIMARY KEY,
    setId INTEGER NOT NULL REFERENCES foodSets ON DELETE CASCADE,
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
    unit TEXT NOT NULL CHECK (unit = 'portion' OR unit = 'gram' AND portionGrams IS NOT NULL),
    quantity REAL NOT NULL CHECK (quantity > 0)
  ) STRICT`,
];
