import {
  HOLDING_TYPES,
  isTradable,
  type HoldingFields,
} from '@pit/core/schemas/holding';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountField } from '../../components/AmountField';
import { ChoiceField } from '../../components/ChoiceField';
import { CurrencyField } from '../../components/CurrencyField';
import { DateField } from '../../components/DateField';
import { TextField } from '../../components/TextField';
import { fieldError } from '../../i18n/fieldError';
import { marketsFor, retyped, type HoldingValues } from '../HoldingForm/values';
import { styles } from './styles';
import type { ReviewItem } from './useReview';

export function RowEditor({ values, problems, edit }: ReviewItem) {
  const { t } = useTranslation(['holdings', 'common']);
  const { type } = values;
  const currency = values.currency ?? undefined;
  const markets = marketsFor(type);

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
          {markets.length > 1 && (
            <ChoiceField
              {...field('market')}
              label={t('form.market')}
              options={markets.map(value => ({
                value,
                label: t(`markets.${value}`),
              }))}
            />
          )}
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
      <ChoiceField
        {...field('type')}
        label={t('form.type')}
        onChange={next => edit(retyped(values, next))}
        options={HOLDING_TYPES.map(value => ({
          value,
          label: t(`common:holdingType.${value}`),
        }))}
      />
    </View>
  );
}
