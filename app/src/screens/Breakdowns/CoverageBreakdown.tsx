import { coverageBreakdown } from '@pit/core/numbers/breakdowns';
import type { Numbers } from '@pit/core/numbers/numbers';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useOpen } from '../../hooks/useOpen';
import { formatMoney, formatPercent } from '../../i18n/format';
import { paymentLooks } from '../../styles/kinds';
import { BreakdownPage, type Section } from './BreakdownPage';
import { CoverageSummary } from './CoverageSummary';
import { roundingRows } from './roundingRows';

export function CoverageBreakdown({ numbers }: { numbers: Numbers }) {
  const { t } = useTranslation(['breakdowns', 'common']);
  const open = useOpen();
  const breakdown = useMemo(() => coverageBreakdown(numbers), [numbers]);
  const { spending, monthlyIncome, byKind } = breakdown;
  const money = (amount: string) => formatMoney(amount, breakdown.currency);
  const editSpending = (
    <Button
      small
      variant="quiet"
      testID="edit-spending"
      label={t('common:edit')}
      accessibilityLabel={t('coverage.editSpending')}
      onPress={() => open({ screen: 'Spending' })}
    />
  );

  const sections: Section[] = [
    {
      title: t('income.title'),
      detail: t('income.aMonth', { amount: money(monthlyIncome) }),
      rows: [
        ...byKind.map(({ key, amount, yearly, covers }) => () => ({
          ...paymentLooks[key],
          title: t(`common:paymentKinds.${key}`),
          detail: t('income.aYear', { amount: money(yearly) }),
          value: money(amount),
          valueDetail: covers
            ? t('coverage.covers', { percent: formatPercent(covers) })
            : undefined,
          onPress: () => open({ screen: 'IncomeBreakdown' }),
        })),
        ...roundingRows(breakdown, 'sources'),
      ],
    },
    {
      rows: [
        () => ({
          icon: 'cart-outline',
          tint: 'grey',
          title: t('coverage.spending'),
          detail: spending ? money(spending) : t('coverage.notSet'),
          trailing: editSpending,
        }),
      ],
    },
  ];

  return (
    <BreakdownPage
      title={t('coverage.title')}
      summary={<CoverageSummary {...breakdown} />}
      gaps={breakdown.gaps}
      sections={sections}
      footnote={t('coverage.footnote')}
    />
  );
}
