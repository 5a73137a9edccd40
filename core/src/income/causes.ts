import { v5 as uuidV5 } from 'uuid';
import type { Payment } from '../schemas/payment';
import { monthOf } from '../time/calendar';

const NAMESPACE = '6f1c0f0e-52a4-4c0b-9d3e-8b7a1e5d2c94';

/** A Payment that the ledger should hold, before it has an id. */
export type Booking = Omit<
  Payment,
  'id' | 'revision' | 'updatedAt' | 'deletedAt' | 'edited'
>;

type Caused = Pick<
  Booking,
  'seriesId' | 'holdingId' | 'exDate' | 'currency' | 'payDate'
>;

/** Why a Payment exists. No user id is in it, so it survives a restore. */
export function causeOf(booking: Caused): string {
  if (booking.seriesId) {
    return `series:${booking.seriesId}:${monthOf(booking.payDate)}`;
  }
  return booking.exDate
    ? `dividend:${booking.holdingId}:${booking.exDate}:${booking.currency}`
    : `interest:${booking.holdingId}:${booking.payDate}`;
}

/** Slow, so it is called only to book a Payment or to find an edited one. */
export const idOfCause = (cause: string): string => uuidV5(cause, NAMESPACE);
