import sql, { raw, type Sql } from 'sql-template-tag';

const [OLD, NEW] = [raw('OLD'), raw('NEW')];

const isFoodOf = (entry: Sql) =>
  sql`name = ${entry}.name AND brand IS ${entry}.brand AND foodId IS ${entry}.foodId`;

const listFood = sql`
  INSERT INTO pastFoods (name, brand, foodId) SELECT NEW.name, NEW.brand, NEW.foodId
  WHERE NOT EXISTS (SELECT 1 FROM pastFoods WHERE ${isFoodOf(NEW)});`;

const unlistFood = sql`
  DELETE FROM pastFoods
  WHERE ${isFoodOf(OLD)} AND NOT EXISTS (SELECT 1 FROM foodEntries WHERE ${isFoodOf(OLD)});`;

const forgetWords = (food: Sql) =>
  sql`UPDATE pastFoods SET words = NULL WHERE foodId = 'custom:' || ${food}.id;`;

const noteMemo = (memo: Sql) =>
  sql`INSERT INTO pastChangedMemos VALUES (${memo}.date) ON CONFLICT DO NOTHING;`;

const TOKENS_ONLY = raw(`content = '', contentless_delete = 1, tokenize = "ascii tokenchars '_#'"`);

// SQL cannot fold a text, so the triggers only note what the app has yet to index.
export const addPastIndex = [
  sql`CREATE TABLE pastRules (subject TEXT PRIMARY KEY, rules TEXT NOT NULL) STRICT`,

  // Each food that an entry names. It has no words until it is indexed under its id, which
  // replaces the tokens of any deleted food that had that id.
  sql`CREATE TABLE pastFoods (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    brand TEXT,
    foodId TEXT,
    words TEXT
  ) STRICT`,
  sql`CREATE INDEX pastFoodsByName ON pastFoods (foodId, name, brand)`,
  sql`CREATE INDEX pastFoodsToIndex ON pastFoods (id) WHERE words IS NULL`,
  sql`CREATE VIRTUAL TABLE pastFoodTokens USING fts5 (words, keywords, spellings, ${TOKENS_ONLY})`,
  sql`INSERT INTO pastFoods (name, brand, foodId)
    SELECT DISTINCT name, brand, foodId FROM foodEntries`,

  sql`CREATE TRIGGER pastEntryAdded AFTER INSERT ON foodEntries BEGIN ${listFood} END`,
  sql`CREATE TRIGGER pastEntryDeleted AFTER DELETE ON foodEntries BEGIN ${unlistFood} END`,
  sql`CREATE TRIGGER pastEntryChanged AFTER UPDATE OF name, brand, foodId ON foodEntries
    BEGIN ${unlistFood} ${listFood} END`,

  sql`CREATE TRIGGER pastReadingAdded AFTER INSERT ON customFoods BEGIN ${forgetWords(NEW)} END`,
  sql`CREATE TRIGGER pastReadingDeleted AFTER DELETE ON customFoods BEGIN ${forgetWords(OLD)} END`,
  sql`CREATE TRIGGER pastReadingChanged AFTER UPDATE OF reading ON customFoods
    BEGIN ${forgetWords(NEW)} END`,

  // A memo is indexed under the number of its day, counted from 1970.
  sql`CREATE TABLE pastChangedMemos (date TEXT PRIMARY KEY) STRICT, WITHOUT ROWID`,
  sql`CREATE VIRTUAL TABLE pastMemoTokens USING fts5 (words, ${TOKENS_ONLY})`,
  sql`INSERT INTO pastChangedMemos SELECT date FROM memos`,

  sql`CREATE TRIGGER pastMemoAdded AFTER INSERT ON memos BEGIN ${noteMemo(NEW)} END`,
  sql`CREATE TRIGGER pastMemoDeleted AFTER DELETE ON memos BEGIN ${noteMemo(OLD)} END`,
  sql`CREATE TRIGGER pastMemoChanged AFTER UPDATE ON memos
    BEGIN ${noteMemo(OLD)} ${noteMemo(NEW)} END`,
];
