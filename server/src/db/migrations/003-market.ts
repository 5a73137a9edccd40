export const market = `
CREATE TABLE market_state (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  version integer NOT NULL,
  rates_version integer NOT NULL DEFAULT 0,
  rates_asked jsonb,
  setup text
);
INSERT INTO market_state (version) VALUES (0);

CREATE TABLE instruments (
  market text NOT NULL,
  symbol text NOT NULL,
  version integer NOT NULL,
  record json NOT NULL,
  schedule jsonb NOT NULL,
  PRIMARY KEY (market, symbol)
);

CREATE TABLE rates (
  day date PRIMARY KEY,
  record json NOT NULL
);

CREATE TABLE market_claims (
  key text PRIMARY KEY,
  holder uuid NOT NULL,
  held_until timestamptz NOT NULL
);
`;
