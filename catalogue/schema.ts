import { WHOLE_NAME_MARK } from '../src/domain/search/full-text';

/** An update replaces the catalogue whole, so the schema can change freely and has no migrations. */
export const SCHEMA = `
  CREATE TABLE foods (
    standing INTEGER PRIMARY KEY, -- likeliest first, so that a search can stop early
    id TEXT NOT NULL UNIQUE,
    tier INTEGER NOT NULL,
    name_ja TEXT,
    name_en TEXT,
    publisher TEXT NOT NULL,
    as_of TEXT,
    -- Folded, for ranking
    names TEXT NOT NULL,
    spellings TEXT NOT NULL,
    keywords TEXT NOT NULL,
    CHECK (coalesce(name_ja, name_en) IS NOT NULL)
  ) STRICT;

  CREATE INDEX foods_by_tier ON foods (tier);

  CREATE TABLE portions (
    food INTEGER NOT NULL REFERENCES foods,
    position INTEGER NOT NULL, -- 0 is the usual portion
    label_ja TEXT,
    label_en TEXT,
    grams REAL CHECK (grams > 0),
    kcal REAL NOT NULL CHECK (kcal >= 0),
    protein_g REAL,
    fat_g REAL,
    carb_g REAL,
    salt_g REAL,
    PRIMARY KEY (food, position),
    CHECK (coalesce(label_ja, label_en) IS NOT NULL)
  ) STRICT, WITHOUT ROWID;

  -- Tokens arrive folded and the app does the ranking, so the index keeps nothing but rowids.
  CREATE VIRTUAL TABLE food_index USING fts5(
    tokens, content = '', detail = none, columnsize = 0, prefix = '1 2',
    tokenize = "ascii tokenchars '${WHOLE_NAME_MARK}'"
  );
`;
