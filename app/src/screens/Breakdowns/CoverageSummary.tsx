import type { CoverageBreakdown } from '@pit/core/numbers/breakdowns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Donut } from '../../components/Donut';
import { Icon } from '../../components/Icon';
import { Label } from '../../components/Label';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { formatMoney, formatPercent } from '../../i18n/format';
import { paymentLooks } from '../../styles/kinds';
import { colors } from '../../styles/theme';
import { styles } from './styles';

const whole = (percent: number) =>
  formatPercent(String(percent), { exact: true });

export function CoverageSummary({
  percent,
  byKind,
  milestones,
  next,
  currency,
}: CoverageBreakdown) {
  const { t } = useTranslation('breakdowns', { keyPrefix: 'coverage' });
  const figure = formatPercent(percent);
  return (
    <Card style={styles.coverage}>
      <Donut
        parts={byKind.map(({ key, covers }) => ({
          size: covers,
          tint: paymentLooks[key].tint,
        }))}>
        <Label
          testID="breakdown-total"
          variant="amount"
          allowFontScaling={false}
          style={{ fontSize: Math.min(36, 220 / figure.length) }}>
          {figure}
        </Label>
        <Label
          variant="caption"
          tone="secondary"
          align="center"
          maxFontSizeMultiplier={1.3}>
          {t('ofSpending')}
        </Label>
      </Donut>
      <View style={styles.milestones}>
        <View style={styles.track}>
          <ProgressBar percent={percent} label={t('title')} />
        </View>
        <View style={styles.marks}>
          {milestones.map(({ percent: goal, reached }) => (
            <View key={goal} style={styles.quarter}>
              <View
                accessible
                role="img"
                aria-label={t(reached ? 'reached' : 'notReached', {
                  percent: whole(goal),
                })}
                style={styles.milestone}>
                <View style={[styles.mark, reached && styles.reached]}>
                  {reached && (
                    <Icon name="check" size={12} color={colors.accentOnInk} />
                  )}
                </View>
                <Label
                  variant="caption"
                  weight={reached ? 'bold' : 'regular'}
                  tone={reached ? 'ink' : 'secondary'}
                  maxFontSizeMultiplier={1.3}>
                  {whole(goal)}
                </Label>
              </View>
            </View>
          ))}
        </View>
      </View>
      {percent === null ? (
        <Notice text={t('noSpending')} />
      ) : (
        <Notice
          tone="success"
          icon="flag-variant-outline"
          text={
            next
              ? t('toNext', {
                  amount: formatMoney(next.amount, currency),
                  percent: whole(next.percent),
                })
              : t('independent')
          }
        />
      )}
    </Card>
  );
}
