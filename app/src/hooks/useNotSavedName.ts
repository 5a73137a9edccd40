import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../store/hooks';
import { selectHolding } from '../store/selectors/portfolio';
import type { NotSaved } from '../store/selectors/unsaved';

/** What to call the record of a change that was not saved. */
export function useNotSavedName({ write, theirs }: NotSaved): string {
  const { t } = useTranslation(['unsaved', 'common']);
  const paid =
    write.op === 'putPayment' ? write.input : (theirs.series ?? theirs.payment);
  const payer = useAppSelector(state =>
    selectHolding(state, paid?.holdingId ?? ''),
  );
  if (paid) {
    return paid.name ?? payer?.name ?? t(`common:paymentKind.${paid.kind}`);
  }
  if (write.op === 'putHolding') {
    return write.input.name;
  }
  return (
    theirs.holding?.name ??
    t(write.op === 'patchSettings' ? 'settings' : 'record')
  );
}
