import sql from 'sql-template-tag';

export const addPurchases = [
  sql`CREATE TABLE purchases (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    productId TEXT NOT NULL,
    orderId TEXT UNIQUE,
    status TEXT NOT NULL CHECK (status IN ('pending', 'completed', 'refunded')),
    at TEXT NOT NULL
  ) STRICT`,
];
