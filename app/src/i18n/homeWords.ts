import type { HoldingType } from '@pit/core/schemas/holding';
import type { PaymentKind } from '@pit/core/schemas/payment';
import type { Destination } from '../config/destination';
import type { common } from './en/common';
import type { home } from './en/home';

export interface Trend {
  text: string;
  falling: boolean;
}

/** Why a number may not be right, and what to tap. */
export interface Caveat {
  key: string;
  text: string;
  tone: 'info' | 'warning' | 'danger';
  fix?: { label: string; to: Destination | 'refresh' };
}

export interface ChartWords {
  range: string;
  label: string;
  change: Trend | null;
  /** What a screen reader says in place of the drawing. */
  summary: string;
  /** Days since the first point, and the net worth then. */
  points: [day: number, value: number][];
  axis: string[];
}

/** The three numbers, which a save draws before anything else. */
export interface FigureWords {
  netWorth: string;
  /** Set when something is left out of the totals. */
  incomplete: string | null;
  income: string;
  coverage: string;
  coverageSize: number;
}

/**
 * All that Home draws, already translated and formatted. It is stored for the
 * next launch, whose first frame then needs neither i18next nor Intl.
 */
export interface HomeWords extends FigureWords {
  labels: Record<keyof typeof home.labels, string>;
  tabs: Record<keyof typeof common.tabs, string>;
  /** The midnight after which `date` and `prices.today` are out of date. */
  validUntil: number;
  date: string;
  sample: string | null;
  change: Trend | null;
  prices: { today: string; later: string };
  incomeNote: string;
  incomeParts: { kind: PaymentKind; size: number }[];
  /** Null until the user has entered their spending. */
  spending: string | null;
  caveats: Caveat[];
  empty: boolean;
  charts: ChartWords[];
  allocation: {
    type: HoldingType;
    label: string;
    share: string;
    size: number;
  }[];
  payments: {
    kind: PaymentKind;
    title: string;
    detail: string;
    amount: string;
    date: string;
  }[];
}
