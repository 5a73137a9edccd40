import { Dec } from '@pit/core/money/decimal';

/** The plan's rates are stored as fractions, and shown and typed in percent. */
export const percentOf = (fraction: string): string =>
  new Dec(fraction).times(100).toFixed();

export const fractionOf = (percent: string | number): string =>
  new Dec(percent).div(100).toDecimalPlaces(10).toFixed();
