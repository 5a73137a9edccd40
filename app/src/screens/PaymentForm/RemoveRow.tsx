import { paymentInputSchema } from '@pit/core/schemas/payment';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useDialog } from '../../hooks/useDialog';
import { useUndo } from '../../hooks/useUndo';
import { useWrite } from '../../hooks/useWrite';
import { newId } from '../../services/ids';
import type { PaymentEditor } from './usePaymentForm';
import { inputFrom, valuesOf } from './values';

/**
 * A removed Payment is never revived, so undo adds it anew. Only one that was
 * entered by hand comes back the same that way.
 */
export function RemoveRow({ form, payment, target }: PaymentEditor) {
  const { t } = useTranslation('income', { keyPrefix: 'form.remove' });
  const dialog = useDialog();
  const offerUndo = useUndo();
  const { save } = useWrite();
  const { scope } = form.values;
  const byHand = payment?.origin === 'manual';
  const effect = scope === 'series' ? scope : byHand ? 'manual' : 'automatic';

  async function remove() {
    await save({ op: 'deletePayment', ...target });
    if (byHand) {
      const input = paymentInputSchema.parse(inputFrom(valuesOf(payment)));
      offerUndo(t('done'), { op: 'putPayment', id: newId(), input });
    }
  }

  async function ask() {
    const confirmed = await dialog.confirm({
      title: t(`${scope}.title`),
      message: t(`effect.${effect}`),
      confirmLabel: t('confirm'),
      danger: true,
    });
    if (confirmed) {
      await form.finishWith(remove);
    }
  }

  return (
    <Card flush>
      <ListRow
        icon="trash-can-outline"
        title={t(`${scope}.label`)}
        titleTone="danger"
        onPress={ask}
        testID="remove-payment"
      />
    </Card>
  );
}
