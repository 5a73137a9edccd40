import { HOLDING_TYPES, type HoldingType } from '@pit/core/schemas/holding';
import type { Market } from '@pit/core/schemas/market';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/ChoiceField';
import type { FieldProps } from '../../hooks/useForm';
import { holdingLooks } from '../../styles/kinds';
import { marketsFor } from './values';

type Props<Value> = FieldProps<Value> & { testID: string };

export function TypeField(field: Props<HoldingType>) {
  const { t } = useTranslation(['holdings', 'common']);
  return (
    <ChoiceField
      {...field}
      label={t('form.type')}
      options={HOLDING_TYPES.map(value => ({
        value,
        label: t(`common:holdingType.${value}`),
        icon: holdingLooks[value].icon,
      }))}
    />
  );
}

/** Draws nothing for a type that has only one market. */
export function MarketField({
  type,
  ...field
}: Props<Market> & { type: HoldingType }) {
  const { t } = useTranslation('holdings');
  const options = marketsFor(type).map(value => ({
    value,
    label: t(`markets.${value}`),
  }));
  return (
    options.length > 1 && (
      <ChoiceField {...field} label={t('form.market')} options={options} />
    )
  );
}
