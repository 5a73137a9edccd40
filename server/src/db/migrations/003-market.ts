export const market = `
CREATE TABLE market_state (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  version integer NOT NULL
);
INSERT INTO market_state (version) VALUES (0);
`;
