CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  google_sub text NOT NULL UNIQUE,
  display_name text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- The number that the user's latest stored change took.
  last_seq bigint NOT NULL DEFAULT 0,
  record_count integer NOT NULL DEFAULT 0
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_on date NOT NULL DEFAULT current_date
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE installations (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  platform text NOT NULL,
  token text,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE entitlements (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  store text NOT NULL,
  subscription_id text NOT NULL,
  -- Status, plan and dates, as the store last gave them.
  terms jsonb NOT NULL,
  checked_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT one_account_per_subscription UNIQUE (store, subscription_id)
);
