import sql from 'sql-template-tag';

export const addPurchases = [
  // A pending purchase is given its orderId only when the user confirms the order.
  sql`CREATE TABLE purchases (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    productId TEXT NOT NULL,
    orderId TEXT UNIQUE,
    idempotencyKey TEXT,
    status TEXT NOT NULL CHECK (status IN ('pending', 'completed', 'refunded')),
    at TEXT NOT NULL
  ) STRICT`,
];
