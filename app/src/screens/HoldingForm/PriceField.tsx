import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField';
import type { HoldingEditor } from './useHoldingForm';

export function PriceField({ form, currency, needsPrice }: HoldingEditor) {
  const { t } = useTranslation('holdings');
  return (
    <AmountField
      {...form.field('manualValue')}
      label={t('form.price')}
      optional={!needsPrice}
      hint={t(currency === 'GBP' ? 'form.inPounds' : 'form.priceHint')}
      currency={currency}
      testID="price"
    />
  );
}
