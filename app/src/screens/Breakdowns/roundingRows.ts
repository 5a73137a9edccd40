import type { Currency } from '@pit/core/money/currencies';
import { formatMoney } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import type { Section } from './BreakdownPage';

/** The line that makes a list add up to its total, when one is needed. */
export const roundingRows = (
  { rounding, currency }: { rounding: string | null; currency: Currency },
  of: 'holdings' | 'sources',
): Section['rows'] =>
  rounding
    ? [
        () => ({
          title: i18n.t('breakdowns:rounding'),
          detail: i18n.t(`breakdowns:roundingDetail.${of}`),
          value: formatMoney(rounding, currency, { signed: true }),
        }),
      ]
    : [];
