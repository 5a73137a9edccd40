import { between } from '@pit/core/schemas/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountField } from '../../components/AmountField';
import { Card } from '../../components/Card';
import { Label } from '../../components/Label';
import { Slider } from '../../components/Slider';
import { fieldError } from '../../i18n/fieldError';
import { formatPercent } from '../../i18n/format';
import { fractionOf, percentOf } from '../../i18n/percents';
import { amountText, typedAmount } from '../../i18n/typedAmount';
import { styles } from './styles';
import type { Rates } from './useRates';

/** The slider counts in tenths of a percent. */
const STEPS = { min: 20, max: 60, perPercent: 10 };

const typedReturnSchema = between('-100', '100').transform(fractionOf);

const rateAt = (step: number) => fractionOf(step / STEPS.perPercent);
const wordRate = (fraction: string) =>
  formatPercent(percentOf(fraction), { exact: true });

interface Props {
  rates: Rates;
  onChange(patch: Partial<Rates>): void;
}

export function Assumptions({ rates, onChange }: Props) {
  const { t } = useTranslation('plan');
  const [typed, setTyped] = useState<string | null>(null);
  const read = (text: string) => typedReturnSchema.safeParse(typedAmount(text));
  const problem = typed === null ? undefined : read(typed).error?.issues[0];

  function type(text: string) {
    setTyped(text);
    const expectedReturn = read(text).data;
    if (expectedReturn) {
      onChange({ expectedReturn });
    }
  }

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.line}>
          <Label variant="small" weight="semiBold">
            {t('withdrawalRate')}
          </Label>
          <Label variant="heading" testID="withdrawal-rate-value">
            {wordRate(rates.withdrawalRate)}
          </Label>
        </View>
        <Slider
          min={STEPS.min}
          max={STEPS.max}
          value={Math.round(
            Number(percentOf(rates.withdrawalRate)) * STEPS.perPercent,
          )}
          onChange={step => onChange({ withdrawalRate: rateAt(step) })}
          label={t('withdrawalRate')}
          valueText={wordRate(rates.withdrawalRate)}
          testID="withdrawal-rate"
        />
        <View aria-hidden style={[styles.line, styles.ends]}>
          {[STEPS.min, STEPS.max].map(step => (
            <Label key={step} variant="caption" tone="secondary">
              {wordRate(rateAt(step))}
            </Label>
          ))}
        </View>
        <Label variant="caption" tone="secondary">
          {t('withdrawalHint')}
        </Label>
      </View>
      <AmountField
        signed
        unit="%"
        label={t('expectedReturn')}
        value={typed ?? amountText(percentOf(rates.expectedReturn))}
        error={problem && fieldError(problem.message)}
        onChange={type}
        onBlur={() => !problem && setTyped(null)}
        testID="expected-return"
      />
    </Card>
  );
}
