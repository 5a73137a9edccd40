import type { Currency } from '@pit/core/money/currencies';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField';
import { Card } from '../../components/Card';
import { CurrencyField } from '../../components/CurrencyField';
import { FieldGroup } from '../../components/FieldGroup';
import { FormPage } from '../../components/FormPage';
import { ListRow } from '../../components/ListRow';
import { LoadingPage } from '../../components/LoadingPage';
import { TextField } from '../../components/TextField';
import type { StackParams } from '../../config/routes';
import { useDialog } from '../../hooks/useDialog';
import { useAppSelector } from '../../store/hooks';
import { selectBaseCurrency } from '../../store/selectors/ledgerLists';
import { HoldingField } from './HoldingField';
import { KindFields } from './KindFields';
import { ScheduleFields } from './ScheduleFields';
import { usePaymentForm, type PaymentFormParams } from './usePaymentForm';

export function PaymentForm() {
  const { params = {} } = useRoute<RouteProp<StackParams, 'PaymentForm'>>();
  const base = useAppSelector(selectBaseCurrency);
  return base ? <OpenForm params={params} base={base} /> : <LoadingPage />;
}

function OpenForm(props: { params: PaymentFormParams; base: Currency }) {
  const { t } = useTranslation('income');
  const dialog = useDialog();
  const editor = usePaymentForm(props.params, props.base);
  const { form, payment, entry } = editor;
  const { scope, kind, currency, holdingId } = form.values;
  const automatic = scope === 'one' && payment && payment.origin !== 'manual';

  async function remove() {
    const confirmed = await dialog.confirm({
      title: t(`form.remove.${scope}.title`),
      message: t(`form.remove.${scope}.message`),
      confirmLabel: t('form.remove.confirm'),
      danger: true,
    });
    if (confirmed) {
      await editor.remove();
    }
  }

  return (
    <FormPage
      form={form}
      testID="payment-form"
      title={t(props.params.id ? 'form.edit' : 'add')}>
      <KindFields {...editor} />
      <FieldGroup>
        <AmountField
          {...form.field('amount')}
          label={t('form.amount')}
          hint={kind === 'dividend' ? t('form.dividendHint') : undefined}
          currency={currency}
          testID="amount"
        />
        <CurrencyField {...form.field('currency')} />
        <ScheduleFields {...editor} />
      </FieldGroup>
      {!(automatic && holdingId) && (
        <FieldGroup>
          {!automatic && (
            <HoldingField {...form.field('holdingId')} kind={kind} />
          )}
          <TextField
            {...form.field('name')}
            label={t('form.name')}
            optional
            testID="name"
          />
        </FieldGroup>
      )}
      {(payment || entry) && (
        <Card flush>
          <ListRow
            icon="trash-can-outline"
            title={t(`form.remove.${scope}.label`)}
            titleTone="danger"
            onPress={remove}
            testID="remove-payment"
          />
        </Card>
      )}
    </FormPage>
  );
}
