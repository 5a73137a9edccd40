import type { Series } from '@pit/core/schemas/payment';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { formatDate, formatMoney } from '../../i18n/format';
import { paymentLooks } from '../../styles/kinds';

interface Props {
  series: Series;
  name: string | null;
  divider: boolean;
}

export function RecurringRow({ series, name, divider }: Props) {
  const { t } = useTranslation(['income', 'common']);
  const navigation = useNavigation();
  const { id, kind, amount, currency, payDate, endDate } = series;
  return (
    <ListRow
      {...paymentLooks[kind]}
      title={name ?? t(`common:paymentKind.${kind}`)}
      detail={t(endDate ? 'row.between' : 'row.from', {
        start: formatDate(payDate),
        end: formatDate(endDate ?? payDate),
      })}
      value={formatMoney(amount, currency)}
      valueDetail={t('row.aMonth')}
      divider={divider}
      onPress={() => navigation.navigate('PaymentForm', { id })}
      testID="recurring-row"
    />
  );
}
