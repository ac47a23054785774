CREATE TABLE orders (
  id uuid PRIMARY KEY,
  key_hash bytea NOT NULL,
  product_id text NOT NULL,
  status text NOT NULL DEFAULT 'PENDING' CHECK (status IN ('PENDING', 'COMPLETED', 'REFUNDED')),
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX orders_by_key ON orders (key_hash);

-- An unlock cannot be owned twice, whichever instance is asked and however often.
CREATE UNIQUE INDEX one_live_order ON orders (key_hash, product_id) WHERE status <> 'REFUNDED';

CREATE TABLE order_requests (
  key_hash bytea,
  idempotency_key text,
  order_id uuid NOT NULL REFERENCES orders,
  PRIMARY KEY (key_hash, idempotency_key)
);
