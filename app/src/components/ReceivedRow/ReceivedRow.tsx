import type { PaymentRow } from '@pit/core/income/months';
import type { Currency } from '@pit/core/money/currencies';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../i18n/format';
import { IncomeRow } from '../IncomeRow';

interface Props {
  row: PaymentRow;
  base: Currency;
  divider: boolean;
  /** On its holding's own page, where the date says more than the name. */
  byDate?: boolean;
}

export function ReceivedRow({ row, base, divider, byDate }: Props) {
  const { t } = useTranslation('income');
  const navigation = useNavigation();
  const { payment, name, value, stored } = row;
  const { id, seriesId, payDate, payDateAssumed } = payment;
  // Until the server has booked it, only its series can be edited.
  const editable = stored ? id : seriesId;
  return (
    <IncomeRow
      {...{ base, divider, value }}
      paid={payment}
      name={byDate ? formatDate(payDate) : name}
      date={byDate ? undefined : payDate}
      notes={[seriesId && t('row.repeats'), payDateAssumed && t('row.assumed')]}
      received
      onPress={
        editable
          ? () => navigation.navigate('PaymentForm', { id: editable })
          : undefined
      }
      testID="payment-row"
    />
  );
}
