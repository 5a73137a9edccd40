import { groupBy } from '@pit/core/collections';
import type { PaymentMonth, PaymentRow } from '@pit/core/income/months';
import type { UpcomingPayment } from '@pit/core/income/upcoming';
import type { Currency } from '@pit/core/money/currencies';
import type { Series } from '@pit/core/schemas/payment';
import { monthOf } from '@pit/core/time/calendar';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Section } from '../../components/CardList';
import { useWhileFocused } from '../../hooks/useWhileFocused';
import { formatDate, formatMoney } from '../../i18n/format';
import { useAppSelector } from '../../store/hooks';
import {
  selectRecurring,
  selectUpcoming,
} from '../../store/selectors/ledgerLists';
import { selectToday } from '../../store/selectors/session';

export type IncomeView = 'received' | 'upcoming';

type Row =
  PaymentRow | UpcomingPayment | { series: Series; name: string | null };

export const keyOf = (row: Row): string =>
  'payment' in row ? row.payment.id : 'series' in row ? row.series.id : row.key;

export function useSections(
  view: IncomeView,
  months: readonly PaymentMonth[] | undefined,
  base: Currency | null,
): Section<Row>[] {
  const { t } = useTranslation('income');
  const year = useAppSelector(selectToday).slice(0, 4);
  const recurring = useWhileFocused(selectRecurring);
  const upcoming = useWhileFocused(state =>
    view === 'upcoming' ? selectUpcoming(state) : null,
  );

  return useMemo(() => {
    const titled = (month: string) => ({
      key: month,
      title: formatDate(month, month.startsWith(year) ? 'month' : 'monthYear'),
    });
    if (upcoming) {
      const byMonth = groupBy(upcoming, ({ payDate }) => monthOf(payDate));
      return [
        { key: 'recurring', title: t('recurring'), rows: recurring },
        ...[...byMonth].map(([month, rows]) => ({ ...titled(month), rows })),
      ].filter(({ rows }) => rows.length > 0);
    }
    return base && months
      ? months.map(paid => ({
          ...titled(paid.month),
          rows: paid.rows,
          // Only the months that scroll into view are added up.
          get detail() {
            const amount = formatMoney(paid.total, base);
            return paid.complete ? amount : t('incomplete', { amount });
          },
        }))
      : [];
  }, [upcoming, recurring, months, base, year, t]);
}
