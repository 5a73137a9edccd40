export const assistant = `
CREATE TABLE quota_uses (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  request_id uuid NOT NULL,
  month text NOT NULL,
  reserved_until timestamptz,
  PRIMARY KEY (user_id, kind, request_id)
);

CREATE TABLE notes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  month text NOT NULL,
  text text NOT NULL,
  worded_by text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE questions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  text text NOT NULL,
  answer text NOT NULL,
  worded_by text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
`;
