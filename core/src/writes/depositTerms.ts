import { openedOn } from '../holdings/positions';
import { sameFigure } from '../money/decimal';
import type { DepositTerms, Holding, HoldingInput } from '../schemas/holding';
import { earlierOf } from '../time/calendar';

function withTerms(terms: DepositTerms[], next: DepositTerms): DepositTerms[] {
  const kept = terms.filter(({ from }) => from < next.from);
  const last = kept.at(-1);
  return last?.currency === next.currency &&
    sameFigure(last.principal, next.principal) &&
    sameFigure(last.rate, next.rate)
    ? kept
    : [...kept, next];
}

/**
 * A holding's terms after a PUT. A time without interest, as cash or between
 * maturity and renewal, is kept as a rate of 0, so that nothing is booked for
 * it later.
 */
export function termsAfter(
  previous: Holding | undefined,
  input: HoldingInput,
  opensOn: string,
  changedOn: string,
): DepositTerms[] {
  const { currency } = input;
  const idle = (from: string) => ({
    from,
    principal: '0',
    rate: '0',
    currency,
  });
  const terms = previous?.terms ?? [];
  const maturity = previous?.maturity ?? changedOn;
  if (input.type !== 'deposit') {
    return previous?.type === 'deposit'
      ? withTerms(terms, idle(earlierOf(maturity, changedOn)))
      : terms;
  }
  const typed = (from: string) => ({
    from,
    principal: input.manualValue ?? '0',
    rate: input.rate ?? '0',
    currency,
  });
  if (!previous) {
    return [typed(opensOn)];
  }
  const last = terms.at(-1);
  if (input.correction) {
    return [...terms.slice(0, -1), typed(last?.from ?? opensOn)];
  }
  if (!last) {
    return withTerms([idle(openedOn(previous))], typed(changedOn));
  }
  // A maturity before the deposit opened was mistyped, and is being mended.
  const renewed =
    openedOn(previous) <= maturity &&
    maturity < changedOn &&
    (input.maturity ?? changedOn) >= changedOn;
  return withTerms(
    renewed ? withTerms(terms, idle(maturity)) : terms,
    typed(changedOn),
  );
}
