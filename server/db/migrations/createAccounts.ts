export const createAccounts = `
CREATE TABLE homes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  -- Unlike jsonb, json keeps the key order, so an exported rule set reads as it was published.
  rule_set json NOT NULL
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('owner', 'operator')),
  password_hash text,
  is_disabled boolean NOT NULL DEFAULT false
);

CREATE TABLE memberships (
  user_id uuid NOT NULL REFERENCES users,
  home_id uuid NOT NULL REFERENCES homes,
  PRIMARY KEY (user_id, home_id)
);

CREATE TABLE former_memberships (
  user_id uuid NOT NULL REFERENCES users,
  home_id uuid NOT NULL REFERENCES homes,
  PRIMARY KEY (user_id, home_id)
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  token_hash text NOT NULL UNIQUE,
  previous_token_hash text UNIQUE,
  refreshed_at timestamptz NOT NULL
);

CREATE TABLE login_counters (
  key_hash text PRIMARY KEY,
  attempt_count integer NOT NULL,
  window_started_at timestamptz NOT NULL,
  has_succeeded boolean NOT NULL DEFAULT false
);
`;
