import { isTradable } from '@pit/core/schemas/holding';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField';
import { ChoiceField } from '../../components/ChoiceField';
import { DateField } from '../../components/DateField';
import { formatQuantity } from '../../i18n/format';
import type { HoldingEditor } from './useHoldingForm';
import { isResized } from './values';

/** How much is held. `alone` is the size edit, with no other field. */
export function SizeFields({
  form,
  stored,
  currency,
  today,
  alone,
}: HoldingEditor & { alone?: boolean }) {
  const { t } = useTranslation('holdings');
  const { type, reason } = form.values;
  const deposit = type === 'deposit';
  const asksWhy =
    isResized(form.values, stored) || (alone && (deposit || isTradable(type)));
  const wording = deposit ? 'deposit' : 'position';
  return (
    <>
      {isTradable(type) ? (
        <AmountField
          {...form.field('quantity')}
          label={
            alone && stored
              ? t('form.newQuantity', { was: formatQuantity(stored.quantity) })
              : t('form.quantity')
          }
          selectTextOnFocus={alone}
          testID="quantity"
        />
      ) : (
        <AmountField
          {...form.field('manualValue')}
          label={t(`form.amount.${type}`)}
          currency={currency}
          selectTextOnFocus={alone}
          testID="amount"
        />
      )}
      {deposit && (
        <AmountField
          {...form.field('rate')}
          label={t('form.rate')}
          unit="%"
          testID="rate"
        />
      )}
      {asksWhy && (
        <ChoiceField
          {...form.field('reason')}
          label={t('form.why')}
          hint={t(`form.${wording}.${reason}Hint`)}
          testID="reason"
          options={[
            { value: 'trade', label: t(`form.${wording}.trade`) },
            { value: 'mistake', label: t('form.mistake') },
          ]}
        />
      )}
      {asksWhy && reason === 'trade' && (
        <DateField
          {...form.field('effectiveDate')}
          label={t(`form.${wording}.date`)}
          latest={today}
          testID="effective-date"
        />
      )}
      {deposit && !alone && (
        <DateField
          {...form.field('maturity')}
          label={t('form.maturity')}
          optional
          testID="maturity"
        />
      )}
    </>
  );
}
