import sql from 'sql-template-tag';

// The table is rebuilt because a gain has a negative deficit, which its check refused.
export const widenGoals = [
  sql`ALTER TABLE goals RENAME TO formerGoals`,

  sql`CREATE TABLE goals (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    appliesFrom TEXT NOT NULL CHECK (appliesFrom IS date(appliesFrom)),
    startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
    startWeightKg REAL NOT NULL CHECK (startWeightKg BETWEEN 20 AND 300),
    targetWeightKg REAL NOT NULL CHECK (targetWeightKg BETWEEN 20 AND 300),
    targetDate TEXT CHECK (targetDate IS date(targetDate)),
    basisDate TEXT NOT NULL CHECK (basisDate IS date(basisDate)),
    basisWeightKg REAL NOT NULL CHECK (basisWeightKg > 0),
    dailyDeficitKcal REAL NOT NULL,
    dailyTargetKcal INTEGER NOT NULL CHECK (dailyTargetKcal > 0),
    targetSource TEXT NOT NULL CHECK (targetSource IN ('formula', 'user')),
    warning TEXT
  ) STRICT`,

  // Until now, each save worked the expenditure out from that day's weight.
  sql`INSERT INTO goals
    SELECT id, appliesFrom, startDate, startWeightKg, targetWeightKg, targetDate, appliesFrom,
      coalesce(
        (SELECT weightKg FROM bodyEntries
          WHERE appliesFrom > startDate AND date BETWEEN startDate AND appliesFrom
          ORDER BY date DESC LIMIT 1),
        startWeightKg
      ),
      dailyDeficitKcal, dailyTargetKcal, 'formula', warning
    FROM formerGoals`,
  sql`DROP TABLE formerGoals`,

  sql`ALTER TABLE exerciseEntries
    ADD COLUMN keepsKcal INTEGER NOT NULL DEFAULT 0 CHECK (keepsKcal IN (0, 1))`,
  // An activity's MET has one decimal. Any other was worked back from an imported file's kcal.
  sql`UPDATE exerciseEntries SET keepsKcal = 1 WHERE met <> round(met, 1)`,
];
