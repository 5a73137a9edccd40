export const purchases = `
CREATE TABLE purchases (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  store text NOT NULL,
  reference text NOT NULL,
  product text NOT NULL,
  expires_at timestamptz,
  renews boolean NOT NULL DEFAULT false,
  refunded boolean NOT NULL,
  test boolean NOT NULL DEFAULT false,
  checked_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, store, reference),
  UNIQUE (store, reference)
);

CREATE TABLE apple_grants (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  subject text NOT NULL UNIQUE,
  refresh_token text
);

CREATE TABLE apple_nonces (
  hash text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
`;
