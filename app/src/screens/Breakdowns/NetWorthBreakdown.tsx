import type { Moves } from '@pit/core/history/moves';
import type { Currency } from '@pit/core/money/currencies';
import { netWorthBreakdown } from '@pit/core/numbers/breakdowns';
import type { GapKind } from '@pit/core/numbers/gaps';
import type { Numbers } from '@pit/core/numbers/numbers';
import type { Slice } from '@pit/core/numbers/slices';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useOpen } from '../../hooks/useOpen';
import { formatDate, formatMoney, formatPercent } from '../../i18n/format';
import { useAppSelector } from '../../store/hooks';
import { selectSnapshots } from '../../store/selectors/portfolio';
import { holdingLooks } from '../../styles/kinds';
import { BreakdownPage, type Section } from './BreakdownPage';
import { roundingRows } from './roundingRows';
import { TotalCard } from './TotalCard';

const UNPRICED: GapKind[] = ['no_price', 'unknown_symbol', 'no_price_source'];

const MOVES = [
  ['prices', { icon: 'chart-line', tint: 'green' }],
  ['rates', { icon: 'swap-horizontal', tint: 'cyan' }],
  ['edits', { icon: 'pencil-outline', tint: 'grey' }],
] as const;

const movesSection = (
  moves: Moves,
  currency: Currency,
  t: TFunction<['breakdowns', 'common']>,
): Section => {
  const signed = (amount: string) =>
    formatMoney(amount, currency, { signed: true });
  return {
    title: t('netWorth.moved'),
    detail: t('netWorth.since', { date: formatDate(moves.from, 'short') }),
    rows: [
      ...MOVES.map(([part, look]) => () => {
        const sign = part === 'edits' ? 0 : Number(moves[part]);
        return {
          ...look,
          title: t(`netWorth.${part}`),
          detail: t(`netWorth.${part}Detail`),
          value: signed(moves[part]),
          valueTone: sign > 0 ? 'gain' : sign < 0 ? 'danger' : 'ink',
        } as const;
      }),
      () => ({ title: t('netWorth.change'), value: signed(moves.change) }),
    ],
  };
};

export function NetWorthBreakdown({ numbers }: { numbers: Numbers }) {
  const { t } = useTranslation(['breakdowns', 'common']);
  const open = useOpen();
  const snapshots = useAppSelector(selectSnapshots);
  const breakdown = useMemo(
    () => netWorthBreakdown(numbers, snapshots),
    [numbers, snapshots],
  );
  const { currency, total, byType, byCurrency, byHolding, moves, gaps } =
    breakdown;
  const rounding = roundingRows(breakdown, 'holdings');
  const gapByHolding = new Map(gaps.map(gap => [gap.holdingId, gap]));
  const figures = ({ amount, percent }: Slice<string>) => ({
    value: formatMoney(amount, currency),
    valueDetail: formatPercent(percent),
  });
  const priceNote = (id: string) => {
    const gap = gapByHolding.get(id);
    return gap?.date
      ? t(
          gap.kind === 'manual_price'
            ? 'netWorth.manualPrice'
            : 'netWorth.stalePrice',
          { date: formatDate(gap.date) },
        )
      : undefined;
  };

  const sections: Section[] = [
    {
      title: t('netWorth.notCounted'),
      rows: gaps
        .filter(({ kind }) => UNPRICED.includes(kind))
        .map(({ holdingId, name }) => () => ({
          icon: 'alert-outline',
          tint: 'amber',
          title: name ?? '',
          detail: t('netWorth.noPrice'),
          chevron: true,
          onPress: () =>
            open({
              screen: 'HoldingForm',
              params: { id: holdingId ?? undefined, focus: 'price' },
            }),
        })),
    },
    {
      title: t('netWorth.byType'),
      rows: [
        ...byType.map(slice => () => ({
          ...holdingLooks[slice.key],
          ...figures(slice),
          title: t(`common:holdingTypes.${slice.key}`),
        })),
        ...rounding,
      ],
    },
    ...(moves ? [movesSection(moves, currency, t)] : []),
    {
      title: t('netWorth.byCurrency'),
      rows: [
        ...byCurrency.map(slice => () => ({
          ...figures(slice),
          title: slice.key,
          detail:
            slice.key === currency
              ? undefined
              : formatMoney(slice.local, slice.key),
        })),
        ...rounding,
      ],
    },
    {
      title: t('netWorth.byHolding'),
      rows: [
        ...byHolding.map(slice => () => ({
          ...holdingLooks[slice.type],
          ...figures(slice),
          title: slice.name,
          detail: priceNote(slice.key) ?? t(`common:holdingType.${slice.type}`),
          onPress: () =>
            open({ screen: 'HoldingDetail', params: { id: slice.key } }),
        })),
        ...rounding,
      ],
    },
  ];

  return (
    <BreakdownPage
      title={t('netWorth.title')}
      gaps={gaps}
      sections={sections}
      summary={
        <TotalCard
          label={t('netWorth.total', { currency })}
          total={formatMoney(total, currency)}
          parts={byType.map(({ key, percent }) => ({
            size: percent,
            tint: holdingLooks[key].tint,
          }))}
        />
      }
      empty={
        <EmptyState
          icon="chart-pie-outline"
          title={t('netWorth.emptyTitle')}
          body={t('netWorth.emptyBody')}
          action={{
            label: t('netWorth.add'),
            onPress: () => open({ screen: 'AddMenu' }),
          }}
        />
      }
    />
  );
}
