import type { UpcomingPayment } from '@pit/core/income/upcoming';
import type { Currency } from '@pit/core/money/currencies';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../i18n/format';
import { IncomeRow } from '../IncomeRow';

interface Props {
  due: UpcomingPayment;
  base: Currency;
  divider: boolean;
  /** On its holding's own page, where the date says more than the name. */
  byDate?: boolean;
}

export function UpcomingRow({ due, base, divider, byDate }: Props) {
  const { t } = useTranslation('income');
  const navigation = useNavigation();
  const { name, value, payDate, holdingId, status } = due;
  const id = due.paymentId ?? due.seriesId;
  const open = id
    ? () => navigation.navigate('PaymentForm', { id })
    : holdingId && !byDate
      ? () => navigation.navigate('HoldingDetail', { id: holdingId })
      : undefined;
  return (
    <IncomeRow
      {...{ base, divider, value }}
      paid={due}
      name={byDate ? formatDate(payDate) : name}
      date={byDate ? undefined : payDate}
      notes={[t(`status.${status}`)]}
      onPress={open}
      testID="upcoming-row"
    />
  );
}
