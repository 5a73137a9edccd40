import type { Market } from '@pit/core/schemas/market';
import { DateTime } from 'luxon';

export const MARKET_ZONES: Record<Market, string> = {
  US: 'America/New_York',
  HK: 'Asia/Hong_Kong',
  CN: 'Asia/Shanghai',
  CNFUND: 'Asia/Shanghai',
  EU: 'Europe/Berlin',
  CRYPTO: 'UTC',
};

const DATE_ONLY = /^\d{4}-?\d\d-?\d\d$/;

/** Reads Unix seconds or milliseconds, or a time written from the year down. */
export function timeOf(written: string, zone: string): DateTime {
  if (/^(\d{9,10}|\d{12,13})$/.test(written)) {
    const unit = written.length > 10 ? 1 : 1000;
    return DateTime.fromMillis(Number(written) * unit, { zone });
  }
  const iso = written
    .replaceAll('/', '-')
    .replace(' ', 'T')
    .replace(/^(\d{8})(\d{6})$/, '$1T$2');
  if (DATE_ONLY.test(iso)) {
    // Noon UTC falls on that date in every market.
    return DateTime.fromISO(`${iso}T12`, { zone: 'UTC' });
  }
  return iso.includes('T')
    ? DateTime.fromISO(iso, { zone, setZone: true })
    : DateTime.invalid('not a date');
}

const DAY_MS = 86_400_000;

/** A time far in the future would make every later one look older. */
export const isBelievable = (time: string, now: Date): boolean =>
  Date.parse(time) <= now.getTime() + DAY_MS;

export const believableTime = (asOf: string | null, now: Date): string =>
  asOf && isBelievable(asOf, now) ? asOf : now.toISOString();
