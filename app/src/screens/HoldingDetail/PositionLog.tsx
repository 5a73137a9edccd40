import { isTradable, type Holding } from '@pit/core/schemas/holding';
import { compareDates } from '@pit/core/time/calendar';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import {
  formatDate,
  formatMoney,
  formatPercent,
  formatQuantity,
} from '../../i18n/format';
import { wordUnits } from '../../i18n/wordHolding';

function entriesOf(holding: Holding, t: TFunction<'holdings'>) {
  if (!isTradable(holding.type)) {
    return holding.terms
      .filter(({ principal }) => Number(principal) > 0)
      .map(({ from, principal, rate, currency }) => ({
        date: from,
        title: t('perYear', { figure: formatPercent(rate, { exact: true }) }),
        value: formatMoney(principal, currency),
      }));
  }
  return [
    ...holding.splits.map(({ date, newShares, oldShares }) => ({
      date,
      title: t('detail.log.split'),
      value: t('detail.log.ratio', {
        newShares: formatQuantity(newShares),
        oldShares: formatQuantity(oldShares),
      }),
    })),
    ...holding.positions.map(({ date, change }, index) => ({
      date,
      title: t(
        `detail.log.${index === 0 ? 'opened' : change.startsWith('-') ? 'sold' : 'bought'}`,
      ),
      value: wordUnits(holding, change.replace('-', '')),
    })),
  ];
}

/** Trades and splits, or a deposit's terms over time; newest first. */
export function PositionLog({ holding }: { holding: Holding }) {
  const { t } = useTranslation('holdings');
  const entries = entriesOf(holding, t)
    .sort((left, right) => compareDates(left.date, right.date))
    .reverse();
  return entries.length === 0 ? null : (
    <>
      <SectionTitle
        title={t(
          isTradable(holding.type) ? 'detail.log.title' : 'detail.log.terms',
        )}
      />
      <Card flush>
        {entries.map(({ date, ...entry }, index) => (
          <ListRow
            key={index}
            {...entry}
            detail={formatDate(date)}
            divider={index > 0}
            testID="log-row"
          />
        ))}
      </Card>
    </>
  );
}
