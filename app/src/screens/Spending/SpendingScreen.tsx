import { settingsPatchSchema } from '@pit/core/schemas/settings';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField';
import { CurrencyField } from '../../components/CurrencyField';
import { FieldGroup } from '../../components/FieldGroup';
import { FormPage } from '../../components/FormPage';
import { Label } from '../../components/Label';
import { LoadingPage } from '../../components/LoadingPage';
import { useAtOpening, useOpenedRevision } from '../../hooks/useAtOpening';
import { usePageForm } from '../../hooks/usePageForm';
import { useWrite } from '../../hooks/useWrite';
import { amountText, typedAmount } from '../../i18n/typedAmount';
import { useAppSelector } from '../../store/hooks';
import { selectLoaded, selectSettings } from '../../store/selectors/portfolio';

function SpendingForm() {
  const { t } = useTranslation('settings');
  const settings = useAtOpening(selectSettings);
  const baseRevision = useOpenedRevision('settings');
  const { save } = useWrite();
  const form = usePageForm({
    initialValues: {
      monthlySpending: amountText(settings.monthlySpending),
      spendingCurrency: settings.spendingCurrency ?? settings.baseCurrency,
    },
    schema: settingsPatchSchema,
    toInput: values => ({
      ...values,
      monthlySpending: typedAmount(values.monthlySpending) ?? null,
    }),
    onSave: input => save({ op: 'patchSettings', input, baseRevision }),
  });
  return (
    <FormPage title={t('general.spending')} form={form}>
      <FieldGroup>
        <AmountField
          {...form.field('monthlySpending')}
          autoFocus
          label={t('spending.amount')}
          hint={t('spending.hint')}
          currency={form.values.spendingCurrency ?? undefined}
          testID="monthly-spending"
        />
        <CurrencyField
          {...form.field('spendingCurrency')}
          label={t('spending.currency')}
        />
      </FieldGroup>
      <Label variant="small" tone="secondary">
        {t('spending.about')}
      </Label>
    </FormPage>
  );
}

export function SpendingScreen() {
  const { t } = useTranslation('settings');
  // Home shows its stored numbers, and can lead here, before the rest is read.
  return useAppSelector(selectLoaded) ? (
    <SpendingForm />
  ) : (
    <LoadingPage title={t('general.spending')} />
  );
}
