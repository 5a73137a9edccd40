import { isTradable, type HoldingFields } from '@pit/core/schemas/holding';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountField } from '../../components/AmountField';
import { CurrencyField } from '../../components/CurrencyField';
import { DateField } from '../../components/DateField';
import { TextField } from '../../components/TextField';
import { fieldError } from '../../i18n/fieldError';
import { MarketField, TypeField } from '../HoldingForm/ChoiceFields';
import { retyped, type HoldingValues } from '../HoldingForm/values';
import { styles } from './styles';
import type { ReviewItem } from './useReview';

export function RowEditor({ values, problems, edit }: ReviewItem) {
  const { t } = useTranslation('holdings');
  const { type } = values;
  const currency = values.currency ?? undefined;

  function field<Name extends keyof HoldingValues & keyof HoldingFields>(
    name: Name,
  ) {
    const problem = problems[name];
    return {
      value: values[name],
      onChange: (value: HoldingValues[Name]) => edit({ [name]: value }),
      error: problem && fieldError(problem),
      testID: `row-${name}`,
    };
  }

  return (
    <View style={styles.editor}>
      {isTradable(type) ? (
        <>
          <TextField
            {...field('symbol')}
            label={t('form.symbol')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
          <AmountField {...field('quantity')} label={t('form.quantity')} />
          <MarketField {...field('market')} type={type} />
          <AmountField
            {...field('manualValue')}
            label={t('form.price')}
            currency={currency}
            optional
          />
          <AmountField
            {...field('cost')}
            label={t('form.cost.tradable')}
            currency={currency}
            optional
          />
        </>
      ) : (
        <AmountField
          {...field('manualValue')}
          label={t(`form.amount.${type}`)}
          currency={currency}
        />
      )}
      <CurrencyField {...field('currency')} />
      {type === 'deposit' && (
        <>
          <AmountField {...field('rate')} label={t('form.rate')} unit="%" />
          <DateField
            {...field('maturity')}
            label={t('form.maturity')}
            optional
          />
        </>
      )}
      <TextField {...field('name')} label={t('form.name')} />
      <TypeField
        {...field('type')}
        onChange={next => edit(retyped(values, next))}
      />
    </View>
  );
}
