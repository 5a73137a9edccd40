import { PAYMENT_KINDS, RECURRING_KINDS } from '@pit/core/schemas/payment';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/ChoiceField';
import { FieldGroup } from '../../components/FieldGroup';
import { ListRow } from '../../components/ListRow';
import { useAppSelector } from '../../store/hooks';
import { selectHolding } from '../../store/selectors/portfolio';
import { paymentLooks } from '../../styles/kinds';
import type { PaymentEditor } from './usePaymentForm';

/** What the Payment is. One that was booked automatically stays what it is. */
export function KindFields({ form, payment, entry, rescope }: PaymentEditor) {
  const { t } = useTranslation(['income', 'common']);
  const { scope, kind } = form.values;
  const holding = useAppSelector(state =>
    selectHolding(state, payment?.holdingId ?? ''),
  );
  const kindName = t(`common:paymentKind.${kind}`);

  if (payment && entry) {
    return (
      <FieldGroup>
        <ChoiceField
          label={t('form.scope.label', {
            name: entry.name ?? holding?.name ?? kindName,
          })}
          testID="scope"
          value={scope}
          onChange={rescope}
          options={[
            { value: 'one', label: t('form.scope.one') },
            { value: 'series', label: t('form.scope.series') },
          ]}
        />
      </FieldGroup>
    );
  }
  if (payment && payment.origin !== 'manual') {
    return (
      <Card flush>
        <ListRow
          {...paymentLooks[kind]}
          title={holding?.name ?? kindName}
          detail={t('form.automatic', { kind: kindName })}
        />
      </Card>
    );
  }
  return (
    <FieldGroup>
      <ChoiceField
        label={t('form.kind')}
        testID="kind"
        {...form.field('kind')}
        options={(entry ? RECURRING_KINDS : PAYMENT_KINDS).map(value => ({
          value,
          label: t(`common:paymentKind.${value}`),
          icon: paymentLooks[value].icon,
        }))}
      />
    </FieldGroup>
  );
}
