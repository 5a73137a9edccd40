import type { Holding } from '@pit/core/schemas/holding';
import { formatQuantity } from './format';
import { i18n } from './i18n';

/** `90 shares`, `820 units` or `0.18 BTC`. `amount` is by default all of it. */
export function wordUnits(holding: Holding, amount = holding.quantity): string {
  const quantity = formatQuantity(amount);
  return holding.type === 'crypto'
    ? `${quantity} ${holding.symbol}`
    : i18n.t(holding.type === 'stock' ? 'holdings:shares' : 'holdings:units', {
        count: Math.abs(Number(amount)),
        quantity,
      });
}
