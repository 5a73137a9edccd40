import type { Product } from '@pit/core/schemas/account';
import type { Settings } from '@pit/core/schemas/settings';
import { DataTypes, type Sequelize } from 'sequelize';
import { key, type Row } from './columns';

const { DATE, DATEONLY, INTEGER, JSONB, TEXT } = DataTypes;

export interface User {
  id: string;
  email: string;
  createdAt: Date;
  settings: Settings;
  proSource: Product | null;
  proExpiresAt: Date | null;
  /** Counts the user's changes; each changed record is stamped with it. */
  seq: number;
  /** The `seq` of the last change to the settings or the tier. */
  profileSeq: number;
  /** The user's day through which Payments are booked; null when outdated. */
  settledOn: string | null;
  /** The `seq` that the last snapshot and milestone check saw. */
  settledSeq: number;
  /** The highest coverage milestone reached so far, as a percentage. */
  milestone: number;
}

interface Session {
  userId: string;
  id: string;
  createdAt: Date;
}

export const defineAccountModels = (sequelize: Sequelize) => ({
  User: sequelize.define<Row<User, 'id' | 'email' | 'createdAt' | 'settings'>>(
    'user',
    {
      id: key(),
      email: TEXT,
      createdAt: DATE,
      settings: JSONB,
      proSource: TEXT,
      proExpiresAt: DATE,
      seq: INTEGER,
      profileSeq: INTEGER,
      settledOn: DATEONLY,
      settledSeq: INTEGER,
      milestone: INTEGER,
    },
  ),
  Session: sequelize.define<Row<Session>>('session', {
    userId: key(),
    id: key(),
    createdAt: DATE,
  }),
});
