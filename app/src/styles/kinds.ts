import type { HoldingType } from '@pit/core/schemas/holding';
import type { PaymentKind } from '@pit/core/schemas/payment';
import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import type { Tint } from './theme';

export type IconName = MaterialDesignIconsIconName;

export interface KindLook {
  icon: IconName;
  tint: Tint;
}

export const holdingLooks: Record<HoldingType, KindLook> = {
  stock: { icon: 'chart-line', tint: 'green' },
  fund: { icon: 'chart-pie-outline', tint: 'cyan' },
  crypto: { icon: 'bitcoin', tint: 'coral' },
  cash: { icon: 'wallet-outline', tint: 'lime' },
  deposit: { icon: 'bank-outline', tint: 'amber' },
  property: { icon: 'home-city-outline', tint: 'violet' },
};

export const paymentLooks: Record<PaymentKind, KindLook> = {
  dividend: { icon: 'sprout-outline', tint: 'green' },
  interest: { icon: 'percent-outline', tint: 'amber' },
  rent: { icon: 'key-outline', tint: 'violet' },
  pension: { icon: 'umbrella-outline', tint: 'cyan' },
  other: { icon: 'cash-multiple', tint: 'coral' },
};
