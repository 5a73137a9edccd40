import { useTranslation } from 'react-i18next';
import { Checkbox } from '../../components/Checkbox';
import { DateField } from '../../components/DateField';
import { Notice } from '../../components/Notice';
import type { PaymentEditor } from './usePaymentForm';
import { canRepeat } from './values';

export function ScheduleFields({ form, payment, entry }: PaymentEditor) {
  const { t } = useTranslation('income');
  const { scope, kind, recurring, payDate } = form.values;
  const repeats = recurring && canRepeat(kind);
  const mayStart = !entry && (!payment || payment.origin === 'manual');
  const assumed = payment?.payDateAssumed && payDate === payment.payDate;
  return (
    <>
      {mayStart && canRepeat(kind) && (
        <Checkbox
          {...form.field('recurring')}
          label={t('form.repeats')}
          detail={t('form.repeatsHint')}
          testID="recurring"
        />
      )}
      <DateField
        {...form.field('payDate')}
        label={t(repeats ? 'form.firstPayment' : 'form.paidOn')}
        hint={assumed ? t('form.assumedHint') : undefined}
        testID="pay-date"
      />
      {repeats && (
        <DateField
          {...form.field('endDate')}
          label={t('form.endDate')}
          optional
          testID="end-date"
        />
      )}
      {scope === 'series' && <Notice text={t('form.seriesHint')} />}
    </>
  );
}
