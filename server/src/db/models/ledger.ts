import type { Holding } from '@pit/core/schemas/holding';
import type { Payment, Series } from '@pit/core/schemas/payment';
import type { Snapshot } from '@pit/core/schemas/snapshot';
import { DataTypes, type Sequelize } from 'sequelize';
import { key, type Row } from './columns';

const { BOOLEAN, DATE, DATEONLY, DECIMAL, INTEGER, JSONB, TEXT, UUID } =
  DataTypes;

/** A record with its owner and its place in the owner's changes. */
type Owned<Item> = Item & { userId: string; seq: number };

const stamp = () => ({
  userId: key(),
  id: key(),
  seq: INTEGER,
  revision: INTEGER,
  updatedAt: DATE,
  deletedAt: DATE,
});

const income = () => ({
  ...stamp(),
  holdingId: UUID,
  kind: TEXT,
  name: TEXT,
  amount: DECIMAL,
  currency: TEXT,
  payDate: DATEONLY,
  endDate: DATEONLY,
  recurring: BOOLEAN,
});

export const defineLedgerModels = (sequelize: Sequelize) => ({
  Holding: sequelize.define<Row<Owned<Holding>>>('holding', {
    ...stamp(),
    type: TEXT,
    market: TEXT,
    symbol: TEXT,
    name: TEXT,
    quantity: DECIMAL,
    currency: TEXT,
    manualValue: DECIMAL,
    manualValueOn: DATEONLY,
    rate: DECIMAL,
    maturity: DATEONLY,
    cost: DECIMAL,
    heldSince: DATEONLY,
    withholdingPercent: DECIMAL,
    source: TEXT,
    addedOn: DATEONLY,
    deletedOn: DATEONLY,
    mistake: BOOLEAN,
    positions: JSONB,
    splits: JSONB,
    terms: JSONB,
  }),
  Payment: sequelize.define<Row<Owned<Payment>>>('payment', {
    ...income(),
    seriesId: UUID,
    exDate: DATEONLY,
    payDateAssumed: BOOLEAN,
    origin: TEXT,
    edited: BOOLEAN,
  }),
  Series: sequelize.define<Row<Owned<Series>>>(
    'series',
    { ...income(), earlier: JSONB },
    { tableName: 'series' },
  ),
  Snapshot: sequelize.define<Row<Owned<Snapshot>>>('snapshot', {
    userId: key(),
    date: key(DATEONLY),
    seq: INTEGER,
    complete: BOOLEAN,
    rates: JSONB,
    values: JSONB,
    monthlyIncome: JSONB,
    priceMoves: JSONB,
    marks: JSONB,
  }),
});
