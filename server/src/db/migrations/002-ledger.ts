const RECORD = `
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  seq integer NOT NULL,
  revision integer NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz`;

export const ledger = `
CREATE TABLE holdings (${RECORD},
  type text NOT NULL,
  market text,
  symbol text,
  name text NOT NULL,
  quantity numeric NOT NULL,
  currency text NOT NULL,
  manual_value numeric,
  manual_value_on date,
  rate numeric,
  maturity date,
  cost numeric,
  held_since date,
  withholding_percent numeric NOT NULL,
  source text NOT NULL,
  added_on date NOT NULL,
  deleted_on date,
  mistake boolean NOT NULL,
  positions jsonb NOT NULL,
  splits jsonb NOT NULL,
  terms jsonb NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX holdings_changes ON holdings (user_id, seq);
CREATE INDEX holdings_instrument ON holdings (market, symbol)
  WHERE symbol IS NOT NULL;

CREATE TABLE payments (${RECORD},
  holding_id uuid,
  series_id uuid,
  kind text NOT NULL,
  name text,
  amount numeric NOT NULL,
  currency text NOT NULL,
  pay_date date NOT NULL,
  ex_date date,
  pay_date_assumed boolean NOT NULL,
  recurring boolean NOT NULL,
  end_date date,
  origin text NOT NULL,
  edited boolean NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX payments_changes ON payments (user_id, seq);
CREATE INDEX payments_dates ON payments (user_id, pay_date, id);
CREATE INDEX payments_holding ON payments (user_id, holding_id);
CREATE INDEX payments_series ON payments (user_id, series_id)
  WHERE series_id IS NOT NULL;

CREATE TABLE series (${RECORD},
  holding_id uuid,
  kind text NOT NULL,
  name text,
  amount numeric NOT NULL,
  currency text NOT NULL,
  pay_date date NOT NULL,
  end_date date,
  recurring boolean NOT NULL,
  earlier jsonb NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE snapshots (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  seq integer NOT NULL,
  complete boolean NOT NULL,
  rates jsonb NOT NULL,
  "values" jsonb NOT NULL,
  monthly_income jsonb NOT NULL,
  price_moves jsonb NOT NULL,
  marks jsonb,
  PRIMARY KEY (user_id, date)
);
CREATE INDEX snapshots_changes ON snapshots (user_id, seq);

CREATE TABLE mutations (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  applied_revision integer NOT NULL,
  PRIMARY KEY (user_id, id)
);
`;
