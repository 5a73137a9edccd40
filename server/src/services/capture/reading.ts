import type { HoldingType } from '@pit/core/schemas/holding';
import type { ReviewRow } from '@pit/core/schemas/review';

/** One holding as OCR, a model or the sentence rules read it. Unchecked. */
export interface Reading {
  type?: HoldingType;
  symbol?: string;
  exchange?: string;
  name?: string;
  quantity?: string;
  currency?: string;
  /** The amount, or a tradable's unit price. */
  manualValue?: string;
  cost?: string;
  rate?: string;
  maturity?: string;
  doubts: ReviewRow['doubts'];
}
