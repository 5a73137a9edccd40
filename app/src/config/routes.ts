import type { ReviewRow } from '@pit/core/schemas/review';
import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParams = {
  Home: undefined;
  Holdings: undefined;
  Income: undefined;
  Plan: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NetWorthBreakdown: undefined;
  IncomeBreakdown: undefined;
  CoverageBreakdown: undefined;
  AddMenu: undefined;
  /** With `id` it edits; `focus` shows just that part. */
  HoldingForm: { id?: string; focus?: 'price' | 'size' } | undefined;
  HoldingDetail: { id: string };
  PaymentForm: { id?: string; holdingId?: string } | undefined;
  /** Refused and conflicting writes. */
  UnsavedChanges: undefined;
  ScreenshotImport: undefined;
  VoiceEntry: undefined;
  Review: { rows: ReviewRow[] };
  Settings: undefined;
  Spending: undefined;
  Restore: undefined;
  Paywall: { reason?: 'limit' | 'screenshot' | 'csv' | 'quota' } | undefined;
  Assistant: undefined;
  Family: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
