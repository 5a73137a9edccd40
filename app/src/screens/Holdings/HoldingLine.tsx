import type { HoldingRow } from '@pit/core/holdings/list';
import type { Currency } from '@pit/core/money/currencies';
import { isTradable } from '@pit/core/schemas/holding';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteHolding } from '../../components/DeleteHolding';
import { ListRow } from '../../components/ListRow';
import { SwipeRow } from '../../components/SwipeRow';
import { useRefresh } from '../../hooks/useRefresh';
import { useUnsaved } from '../../hooks/useUnsaved';
import { formatDate, formatMoney, formatPercent } from '../../i18n/format';
import { wordUnits } from '../../i18n/wordHolding';
import { useAppSelector } from '../../store/hooks';
import { selectOffline, selectToday } from '../../store/selectors/session';
import { holdingLooks } from '../../styles/kinds';

type Words = TFunction<'holdings'>;

function sizeOf({ holding, currency, local }: HoldingRow, base: Currency) {
  if (holding.type === 'crypto') {
    return [wordUnits(holding)];
  }
  return isTradable(holding.type)
    ? [holding.symbol !== holding.name && holding.symbol, wordUnits(holding)]
    : [currency !== base && formatMoney(local, currency)];
}

const termsOf = ({ holding }: HoldingRow, today: string, t: Words) => [
  holding.rate &&
    t('perYear', { figure: formatPercent(holding.rate, { exact: true }) }),
  holding.maturity &&
    t(holding.maturity < today ? 'row.matured' : 'row.until', {
      date: formatDate(holding.maturity),
    }),
];

function gapOf({ gap, value }: HoldingRow, today: string, t: Words) {
  if (!value) {
    return gap?.kind === 'no_rate' ? t('row.noRate') : t('row.noPrice');
  }
  return (
    gap?.date &&
    t(gap.kind === 'manual_price' ? 'row.manual' : 'row.stale', {
      date: formatDate(
        gap.date,
        gap.date.startsWith(today.slice(0, 4)) ? 'short' : 'medium',
      ),
    })
  );
}

interface Props {
  row: HoldingRow;
  base: Currency;
  divider: boolean;
}

export const HoldingLine = memo(({ row, base, divider }: Props) => {
  const { t } = useTranslation('holdings');
  const navigation = useNavigation();
  const remove = useDeleteHolding();
  const { holding, currency, value, sharePercent } = row;
  const { id } = holding;
  const today = useAppSelector(selectToday);
  const offline = useAppSelector(selectOffline);
  const waiting = useUnsaved(id)?.status === 'waiting';
  const { refresh } = useRefresh();
  const fix = row.local
    ? { label: t('detail.refresh'), onPress: refresh }
    : {
        label: t('row.setPrice'),
        onPress: () =>
          navigation.navigate('HoldingForm', { id, focus: 'price' }),
      };
  const detail = [
    ...sizeOf(row, base),
    ...termsOf(row, today, t),
    gapOf(row, today, t),
    offline && waiting && t('row.waiting'),
  ];
  return (
    <SwipeRow
      id={id}
      testID="holding-row"
      divider={divider}
      action={value ? undefined : fix}
      onPress={() => navigation.navigate('HoldingDetail', { id })}
      onDelete={() => remove(holding)}>
      <ListRow
        {...holdingLooks[holding.type]}
        title={holding.name}
        tag={currency === base ? undefined : currency}
        detail={detail.filter(Boolean).join(' · ')}
        detailTone={value ? 'secondary' : 'warning'}
        value={value ? formatMoney(value, base) : undefined}
        valueDetail={sharePercent ? formatPercent(sharePercent) : undefined}
      />
    </SwipeRow>
  );
});
