import sql from 'sql-template-tag';

export const addMemos = [
  sql`CREATE TABLE memos (
    date TEXT PRIMARY KEY CHECK (date IS date(date)),
    text TEXT NOT NULL,
    icons TEXT NOT NULL CHECK (json_type(icons) = 'array' AND json_array_length(icons) <= 5)
  ) STRICT`,

  // A path is a plain file name, so that no row can point outside the photo folder.
  sql`CREATE TABLE memoPhotos (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    date TEXT NOT NULL CHECK (date IS date(date)),
    path TEXT NOT NULL UNIQUE CHECK (path GLOB '?*.jpg' AND path NOT GLOB '*[^0-9a-z.-]*'),
    width INTEGER NOT NULL CHECK (width > 0),
    height INTEGER NOT NULL CHECK (height > 0)
  ) STRICT`,
  sql`CREATE INDEX memoPhotosByDate ON memoPhotos (date)`,

  // Files on their way into or out of a memo, so that a crash in between leaves none behind.
  sql`CREATE TABLE loosePhotos (
    path TEXT NOT NULL UNIQUE CHECK (path GLOB '?*.jpg' AND path NOT GLOB '*[^0-9a-z.-]*')) STRICT`,

  // Has all that a search of the past needs to count and sort entries.
  sql`CREATE INDEX foodEntriesByName ON foodEntries (name, brand, foodId, date, timeMin)`,
];
