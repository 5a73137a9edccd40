import { Dec } from '../money/decimal';
import type { ImportedPayment } from '../schemas/csvImport';
import type { Write } from '../schemas/write';
import { mutationIdOf, type ReviewPlan } from './review';

export interface DividendChoices {
  /** Those of the statement's holdings. */
  held: boolean;
  /** Those of shares that were sold, or that are left out of the import. */
  others: boolean;
  afterTax: boolean;
}

/** A statement's dividends that are not stored yet, and the writes for them. */
export function planDividends(
  payments: readonly ImportedPayment[],
  plan: ReviewPlan,
  choices: DividendChoices,
) {
  const holdingIds = new Map(
    plan.rows.map(({ row, holdingId }) => [row.id, holdingId]),
  );
  const fresh = payments
    .filter(payment => !payment.saved)
    .map(payment => ({
      ...payment,
      holdingId: holdingIds.get(payment.holdingId ?? '') ?? null,
    }));
  const held = fresh.filter(payment => payment.holdingId);
  const others = fresh.filter(payment => !payment.holdingId);
  const chosen = [
    ...(choices.held ? held : []),
    ...(choices.others ? others : []),
  ];
  const writes = chosen.flatMap((payment): Write | [] => {
    const { id, holdingId, kind, currency, payDate } = payment;
    const amount = new Dec(payment.amount).minus(
      choices.afterTax ? payment.withheld : 0,
    );
    const name = holdingId ? null : payment.name;
    const input = {
      holdingId,
      kind,
      name,
      amount: amount.toFixed(),
      currency,
      payDate,
    };
    return amount.gt(0)
      ? {
          op: 'putPayment',
          id,
          mutationId: mutationIdOf(id, input),
          baseRevision: 0,
          input,
        }
      : [];
  });
  return { held, others, writes };
}
