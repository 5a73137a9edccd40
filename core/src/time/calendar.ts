/**
 * Calendar dates as `YYYY-MM-DD` and months as `YYYY-MM`. They are compared as
 * strings, which keeps date objects out of the loops over Payments.
 */

const DAY_MS = 86_400_000;

const dayFormats = new Map<string, Intl.DateTimeFormat>();

/** The date at an instant in a time zone. Throws on an unknown zone. */
export function dayIn(instant: Date, timeZone: string): string {
  // Every spelling of a zone is accepted, and must not take memory of its own.
  const zone = timeZone.toLowerCase();
  let format = dayFormats.get(zone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    dayFormats.set(zone, format);
  }
  const [month, day, year] = format.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export const addDays = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

/** Positive when `to` is later. */
export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const monthOf = (date: string): string => date.slice(0, 7);

/** Keeps the day of the month, or takes the last day of a shorter month. */
export function addMonths(date: string, months: number): string {
  const count = monthsBetween('0000-01', date) + months;
  const year = Math.floor(count / 12);
  const month = (count % 12) + 1;
  const day = date.slice(8);
  const lastDay =
    day > '28' ? String(new Date(Date.UTC(year, month, 0)).getUTCDate()) : day;
  return `${year}-${String(month).padStart(2, '0')}-${earlierOf(day, lastDay)}`;
}

export const earlierOf = (left: string, right: string): string =>
  left < right ? left : right;

export const laterOf = (left: string, right: string): string =>
  left > right ? left : right;

export const firstOfMonth = (date: string): string => `${monthOf(date)}-01`;

/** Positive when `to` is in a later month. Takes dates or months. */
export const monthsBetween = (from: string, to: string): number =>
  (Number(to.slice(0, 4)) - Number(from.slice(0, 4))) * 12 +
  Number(to.slice(5, 7)) -
  Number(from.slice(5, 7));

/** Orders dates or instants for `sort`, oldest first. */
export const compareDates = (left: string, right: string): number =>
  left < right ? -1 : Number(left > right);
