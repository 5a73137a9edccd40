import {
  incomeBreakdown,
  type IncomeSource,
} from '@pit/core/numbers/breakdowns';
import type { Numbers } from '@pit/core/numbers/numbers';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import type { Destination } from '../../config/destination';
import { useOpen } from '../../hooks/useOpen';
import { formatMoney } from '../../i18n/format';
import { paymentLooks } from '../../styles/kinds';
import { BreakdownPage, type Section } from './BreakdownPage';
import { roundingRows } from './roundingRows';
import { TotalCard } from './TotalCard';

const destinationOf = ({ seriesId, holdingId }: IncomeSource): Destination =>
  seriesId
    ? { screen: 'PaymentForm', params: { id: seriesId } }
    : holdingId
      ? { screen: 'HoldingDetail', params: { id: holdingId } }
      : { tab: 'Income' };

export function IncomeBreakdown({ numbers }: { numbers: Numbers }) {
  const { t } = useTranslation(['breakdowns', 'common']);
  const open = useOpen();
  const breakdown = useMemo(() => incomeBreakdown(numbers), [numbers]);
  const { byKind, gaps } = breakdown;
  const money = (amount: string) => formatMoney(amount, breakdown.currency);
  const hasEstimate = gaps.some(({ kind }) => kind === 'estimated');

  const sections: Section[] = [
    {
      title: t('income.certainty'),
      rows: (hasEstimate ? (['recorded', 'estimated'] as const) : []).map(
        part => () => ({
          title: t(`income.${part}`),
          detail: t(`income.${part}Detail`),
          value: money(breakdown[part]),
        }),
      ),
    },
    ...byKind.map(({ key, amount, sources }) => ({
      title: t(`common:paymentKinds.${key}`),
      detail: t('income.aMonth', { amount: money(amount) }),
      rows: sources.map(source => () => ({
        ...paymentLooks[key],
        title: source.name ?? t(`common:paymentKind.${key}`),
        detail: source.estimated
          ? t('income.estimated')
          : t(`income.basis.${key}`),
        detailTone: source.estimated ? ('warning' as const) : undefined,
        value: money(source.amount),
        onPress: () => open(destinationOf(source)),
      })),
    })),
    { rows: roundingRows(breakdown, 'sources') },
  ];

  return (
    <BreakdownPage
      title={t('income.title')}
      gaps={gaps}
      sections={sections}
      footnote={t('income.footnote')}
      summary={
        <TotalCard
          label={t('income.total')}
          total={money(breakdown.total)}
          detail={t('income.aYear', { amount: money(breakdown.yearly) })}
          parts={byKind.map(({ key, percent }) => ({
            size: percent,
            tint: paymentLooks[key].tint,
          }))}
        />
      }
      empty={
        <EmptyState
          icon="sprout-outline"
          title={t('income.emptyTitle')}
          body={t('income.emptyBody')}
          action={{
            label: t('income.add'),
            onPress: () => open({ screen: 'PaymentForm' }),
          }}
        />
      }
    />
  );
}
