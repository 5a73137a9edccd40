import type { MarketData } from '../portfolio';
import type { Holding } from '../schemas/holding';
import type { Instrument } from '../schemas/market';
import { instrumentKeyOf } from './symbols';

export function instrumentOf(
  holding: Pick<Holding, 'market' | 'symbol'>,
  market: MarketData,
): Instrument | undefined {
  const key = instrumentKeyOf(holding);
  return key ? market.instruments[key] : undefined;
}
