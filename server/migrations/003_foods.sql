-- The JSON is only ever passed on whole, so it is kept as text.
CREATE TABLE foods (
  standing integer PRIMARY KEY,
  id text COLLATE "C" NOT NULL UNIQUE,
  candidate text NOT NULL,
  record_ja text NOT NULL,
  record_en text NOT NULL
);

-- An inverted index: the foods that have each term, in the catalogue's order. GIN gives its matches
-- in no order, so it would read every food with "chicken" in it to find the first few.
CREATE TABLE food_terms (
  term text COLLATE "C" PRIMARY KEY,
  standings integer[] NOT NULL
);

ALTER TABLE food_terms ALTER standings SET STORAGE EXTERNAL;

CREATE EXTENSION IF NOT EXISTS intarray;
CREATE AGGREGATE intersection_of (integer[]) (SFUNC = _int_inter, STYPE = integer[]);
CREATE AGGREGATE union_of (integer[]) (SFUNC = _int_union, STYPE = integer[]);
