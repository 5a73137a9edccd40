import type { IncomeChart } from '@pit/core/income/months';
import type { Currency } from '@pit/core/money/currencies';
import type { PaymentKind } from '@pit/core/schemas/payment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { formatDate, formatMoney } from '../../i18n/format';
import { paymentLooks } from '../../styles/kinds';
import { colors, tints } from '../../styles/theme';
import { Card } from '../Card';
import { Label } from '../Label';
import { PLOT_HEIGHT, styles } from './styles';

/** From the ground up: what is steady lies under what varies. */
const STACKED: PaymentKind[] = [
  'rent',
  'pension',
  'other',
  'interest',
  'dividend',
];

const fillOf = (kind: PaymentKind) => ({
  backgroundColor: tints[paymentLooks[kind].tint].fill,
});

const Dashes = ({ width }: { width: number | '100%' }) => (
  <Svg width={width} height={2}>
    <Line
      x1={0}
      x2="100%"
      y1={1}
      y2={1}
      stroke={colors.ink}
      strokeDasharray="3 2.5"
    />
  </Svg>
);

/** Twelve months of Payments by kind, with monthly passive income as a line. */
export function MonthBars({
  chart,
  base,
}: {
  chart: IncomeChart;
  base: Currency;
}) {
  const { t } = useTranslation(['income', 'common']);
  const heightOf = (amount: string) =>
    (Number(amount) / (Number(chart.highest) || 1)) * PLOT_HEIGHT;
  const spoken = chart.bars
    .map(
      ({ month, total }) =>
        `${formatDate(month, 'month')} ${formatMoney(total, base)}`,
    )
    .join(', ');

  return (
    <Card
      accessible
      role="img"
      aria-label={t('chart.label', { months: spoken })}
      testID="income-chart">
      <View style={styles.legend}>
        {STACKED.filter(kind => chart.kinds.includes(kind)).map(kind => (
          <View key={kind} style={styles.entry}>
            <View style={[styles.dot, fillOf(kind)]} />
            <Label variant="caption" tone="secondary">
              {t(`common:paymentKinds.${kind}`)}
            </Label>
          </View>
        ))}
        <View style={[styles.entry, styles.lastEntry]}>
          <Dashes width={14} />
          <Label variant="caption" tone="secondary">
            {t('chart.average')}
          </Label>
        </View>
      </View>
      <View style={styles.plot}>
        {chart.bars.map(({ month, total, parts }) => (
          <View key={month} style={styles.column}>
            <View style={[styles.bar, { height: heightOf(total) }]}>
              {STACKED.flatMap(kind =>
                parts.filter(part => part.kind === kind),
              ).map(({ kind, amount }) => (
                <View
                  key={kind}
                  style={[
                    styles.part,
                    fillOf(kind),
                    { flexGrow: heightOf(amount) },
                  ]}
                />
              ))}
            </View>
          </View>
        ))}
        <View style={[styles.line, { bottom: heightOf(chart.average) }]}>
          <Dashes width="100%" />
        </View>
      </View>
      <View style={styles.months}>
        {chart.bars.map(({ month }, index) => {
          const current = index === chart.bars.length - 1;
          return (
            <Label
              key={month}
              variant="caption"
              align="center"
              weight={current ? 'bold' : 'regular'}
              tone={current ? 'ink' : 'secondary'}
              maxFontSizeMultiplier={1.4}
              style={styles.month}>
              {formatDate(month, 'monthLetter')}
            </Label>
          );
        })}
      </View>
    </Card>
  );
}
