import { PUBLISHERS } from '../../src/core/foods/food';
import { INDEXED_PREFIX_LENGTHS, TOKEN_MARKS } from '../../src/core/search/full-text';
import { TIER } from '../../src/core/search/ranking/rank';

const PUBLISHER_CASES = PUBLISHERS.map((name, at) => `WHEN ${at} THEN '${name}'`).join(' ');

/** An update replaces the catalogue whole, so the schema can change freely and has no migrations. */
export const SCHEMA = `
  CREATE TABLE brands (
    number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    market TEXT NOT NULL,
    name_ja TEXT,
    name_en TEXT,
    fame INTEGER, -- 0 for the best known, and NULL for a brand that is not among the known ones
    food_count INTEGER NOT NULL,
    has_menu INTEGER NOT NULL, -- whether its foods can be browsed
    names TEXT NOT NULL, -- folded, with nicknames
    CHECK (coalesce(name_ja, name_en) IS NOT NULL)
  ) STRICT;

  CREATE TABLE foods (
    standing INTEGER PRIMARY KEY, -- likeliest first, so that a search can stop early
    id TEXT NOT NULL UNIQUE,
    tier INTEGER NOT NULL,
    doubt INTEGER NOT NULL,
    market TEXT,
    brand INTEGER REFERENCES brands,
    menu_position INTEGER, -- only if its brand has a menu
    category INTEGER, -- likewise: an index of MENU_CATEGORIES
    name_ja TEXT,
    name_en TEXT,
    gloss TEXT,
    publisher_number INTEGER NOT NULL, -- an index of PUBLISHERS, whose names would take a megabyte
    publisher TEXT AS (CASE publisher_number ${PUBLISHER_CASES} END),
    as_of TEXT,
    is_delisted INTEGER NOT NULL,
    uses_odbl INTEGER NOT NULL, -- whether anything in it comes from Open Food Facts
    portions TEXT NOT NULL, -- a JSON array of PackedPortion, the usual one first
    traits TEXT, -- PackedTraits, as JSON
    -- Folded, for ranking
    names TEXT NOT NULL,
    spellings TEXT NOT NULL,
    keywords TEXT NOT NULL,
    products TEXT NOT NULL,
    lines TEXT NOT NULL,
    CHECK (coalesce(name_ja, name_en) IS NOT NULL)
  ) STRICT;

  CREATE INDEX staples ON foods (tier) WHERE tier = ${TIER.staple};
  CREATE INDEX menus ON foods (brand) WHERE menu_position IS NOT NULL;

  CREATE TABLE barcodes (
    code INTEGER NOT NULL,
    food INTEGER NOT NULL REFERENCES foods,
    portion INTEGER NOT NULL, -- the index of the one that suits this pack
    PRIMARY KEY (code, food)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE former_ids (
    id TEXT PRIMARY KEY,
    food INTEGER NOT NULL REFERENCES foods
  ) STRICT, WITHOUT ROWID;

  -- Tokens arrive folded and the app does the ranking, so the index keeps nothing but rowids.
  CREATE VIRTUAL TABLE food_index USING fts5(
    tokens, content = '', detail = none, columnsize = 0, prefix = '${INDEXED_PREFIX_LENGTHS.join(' ')}',
    tokenize = "ascii tokenchars '${Object.values(TOKEN_MARKS).join('')}'"
  );
`;
