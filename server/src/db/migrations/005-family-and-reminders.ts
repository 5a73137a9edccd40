export const familyAndReminders = `
CREATE TABLE family_invites (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);

CREATE TABLE family_links (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  partner_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  linked_at timestamptz NOT NULL
);

CREATE TABLE member_totals (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  currency text NOT NULL,
  net_worth_base numeric NOT NULL,
  monthly_income_base numeric NOT NULL,
  spending numeric,
  complete boolean NOT NULL,
  updated_at timestamptz NOT NULL
);

CREATE TABLE notifications (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  kind text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE push_tokens (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token text NOT NULL,
  PRIMARY KEY (user_id, token)
);
`;
