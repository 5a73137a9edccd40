import { settingsPatchSchema } from '@pit/core/schemas/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { CurrencyList } from '../../components/CurrencyList';
import { Notice } from '../../components/Notice';
import { WelcomePage } from '../../components/WelcomePage';
import { useForm } from '../../hooks/useForm';
import { useWrite } from '../../hooks/useWrite';
import { currencyOfLocale } from '../../i18n/localCurrency';
import { deviceLocale, deviceTimeZone } from '../../i18n/locale';
import { typedAmount } from '../../i18n/typedAmount';

export function Onboarding() {
  const { t } = useTranslation(['welcome', 'common']);
  const { save } = useWrite();
  const [step, setStep] = useState(1);
  const form = useForm({
    initialValues: {
      baseCurrency: currencyOfLocale(deviceLocale()),
      monthlySpending: '',
    },
    schema: settingsPatchSchema,
    toInput: ({ baseCurrency, monthlySpending }) => ({
      baseCurrency,
      monthlySpending: typedAmount(monthlySpending),
      timeZone: deviceTimeZone(),
    }),
    onSave: input => save({ op: 'patchSettings', input }),
  });
  const { baseCurrency, monthlySpending } = form.values;
  const lead = <Chip variant="onGradient" label={t('step', { step })} />;

  if (step === 1) {
    return (
      <WelcomePage
        scroll={false}
        lead={lead}
        title={t('currency.title')}
        body={t('currency.body')}
        footer={
          <Button
            testID="continue"
            label={t('currency.continue', { currency: baseCurrency })}
            onPress={() => setStep(2)}
          />
        }>
        <CurrencyList
          value={baseCurrency}
          onChange={form.field('baseCurrency').onChange}
        />
      </WelcomePage>
    );
  }
  return (
    <WelcomePage
      lead={lead}
      title={t('spending.title')}
      body={t('spending.body')}
      footer={
        <>
          <Button
            testID="finish"
            label={t(
              monthlySpending.trim() ? 'spending.finish' : 'spending.skip',
            )}
            variant={monthlySpending.trim() ? 'primary' : 'secondary'}
            busy={form.saving}
            onPress={form.submit}
          />
          <Button
            variant="text"
            label={t('common:back')}
            onPress={() => setStep(1)}
          />
        </>
      }>
      <AmountField
        {...form.field('monthlySpending')}
        optional
        autoFocus
        testID="spending"
        label={t('spending.label')}
        currency={baseCurrency}
        onSubmitEditing={form.submit}
      />
      {form.failure ? <Notice tone="danger" text={form.failure} /> : null}
    </WelcomePage>
  );
}
