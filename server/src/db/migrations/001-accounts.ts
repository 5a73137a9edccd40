export const accounts = `
CREATE TABLE server_identity (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  epoch text NOT NULL,
  secret text NOT NULL
);

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  settings jsonb NOT NULL,
  pro_source text,
  pro_expires_at timestamptz,
  seq integer NOT NULL DEFAULT 0,
  profile_seq integer NOT NULL DEFAULT 0,
  settled_on date,
  settled_seq integer NOT NULL DEFAULT 0,
  milestone integer NOT NULL DEFAULT 0
);

CREATE TABLE sessions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE sign_in_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  tries integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE job_leases (
  name text PRIMARY KEY,
  holder uuid,
  held_until timestamptz,
  finished_period text,
  finished_at timestamptz
);
`;
