import type { Currency } from '@pit/core/money/currencies';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField';
import { CurrencyField } from '../../components/CurrencyField';
import { FieldGroup } from '../../components/FieldGroup';
import { FormPage } from '../../components/FormPage';
import { LoadingPage } from '../../components/LoadingPage';
import { TextField } from '../../components/TextField';
import type { StackParams } from '../../config/routes';
import { useAppSelector } from '../../store/hooks';
import { selectBaseCurrency } from '../../store/selectors/ledgerLists';
import { HoldingField } from './HoldingField';
import { KindFields } from './KindFields';
import { RemoveRow } from './RemoveRow';
import { ScheduleFields } from './ScheduleFields';
import { usePaymentForm, type PaymentFormParams } from './usePaymentForm';

export function PaymentForm() {
  const { params = {} } = useRoute<RouteProp<StackParams, 'PaymentForm'>>();
  const base = useAppSelector(selectBaseCurrency);
  return base ? <OpenForm params={params} base={base} /> : <LoadingPage />;
}

function OpenForm(props: { params: PaymentFormParams; base: Currency }) {
  const { t } = useTranslation('income');

  const editor = usePaymentForm(props.params, props.base);
  const { form, payment, entry } = editor;
  const { scope, kind, currency, holdingId } = form.values;
  const automatic = scope === 'one' && payment && payment.origin !== 'manual';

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
      {(payment || entry) && <RemoveRow {...editor} />}
    </FormPage>
  );
}
