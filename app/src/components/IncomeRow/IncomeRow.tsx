import type { Currency } from '@pit/core/money/currencies';
import type { Payment } from '@pit/core/schemas/payment';
import { useTranslation } from 'react-i18next';
import { formatDate, formatMoney } from '../../i18n/format';
import { paymentLooks } from '../../styles/kinds';
import { ListRow } from '../ListRow';

interface Props {
  paid: Pick<Payment, 'kind' | 'amount' | 'currency'>;
  name: string | null;
  /** In `base`. Without a rate it is null, and the amount shows as paid. */
  value: string | null;
  base: Currency;
  date?: string;
  notes: (string | false | null)[];
  received?: boolean;
  divider: boolean;
  onPress?(): void;
  testID: string;
}

export function IncomeRow({
  paid: { kind, amount, currency },
  name,
  value,
  base,
  date,
  notes,
  received,
  ...row
}: Props) {
  const { t } = useTranslation(['income', 'common']);
  const kindName = t(`common:paymentKind.${kind}`);
  const signed = { signed: received };
  const foreign =
    value === null
      ? t('row.noRate', { base })
      : currency !== base && formatMoney(amount, currency);
  return (
    <ListRow
      {...row}
      {...paymentLooks[kind]}
      title={name ?? kindName}
      detail={[name && kindName, foreign, ...notes].filter(Boolean).join(' · ')}
      detailTone={value === null ? 'warning' : 'secondary'}
      value={
        value === null
          ? formatMoney(amount, currency, signed)
          : formatMoney(value, base, signed)
      }
      valueTone={received ? 'gain' : 'ink'}
      valueDetail={date && formatDate(date, 'short')}
    />
  );
}
