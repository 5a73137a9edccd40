import type { Holding, HoldingInput } from '../schemas/holding';

/** The whole record, as the body of a PUT that changes nothing. */
export const inputOf = (holding: Holding): HoldingInput => ({
  type: holding.type,
  market: holding.market,
  symbol: holding.symbol,
  name: holding.name,
  quantity: holding.quantity,
  currency: holding.currency,
  manualValue: holding.manualValue,
  manualValueOn: holding.manualValueOn,
  rate: holding.rate,
  maturity: holding.maturity,
  cost: holding.cost,
  heldSince: holding.heldSince,
  withholdingPercent: holding.withholdingPercent,
  source: holding.source,
});
