import type { HoldingDetail } from '@pit/core/holdings/detail';
import { isTradable } from '@pit/core/schemas/holding';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import type { Tone } from '../../components/Label';
import { ListRow } from '../../components/ListRow';
import {
  formatDate,
  formatMoney,
  formatPercent,
  formatPrice,
  formatTime,
} from '../../i18n/format';
import { wordUnits } from '../../i18n/wordHolding';
import { useAppSelector } from '../../store/hooks';
import { selectNow } from '../../store/selectors/session';

interface Fact {
  title: string;
  value: string;
  valueDetail?: string;
  valueTone?: Tone;
}

export function Facts({ detail }: { detail: HoldingDetail }) {
  const { t } = useTranslation('holdings');
  const now = useAppSelector(selectNow);
  const { holding, price, gain, currency, baseCurrency, yieldPercent } = detail;
  const { type, cost, rate, maturity, withholdingPercent } = holding;
  const tradable = isTradable(type);
  const exact = { exact: true };
  const signed = { signed: true };

  const facts: Record<string, Fact | false | null | ''> = {
    quantity: tradable && {
      title: t('form.quantity'),
      value: wordUnits(holding),
    },
    price: price && {
      title: t('detail.price'),
      value: formatPrice(price.amount, currency),
      valueDetail: price.asOf
        ? t('detail.asOf', { time: formatTime(price.asOf, now) })
        : t('row.manual', {
            date: formatDate(price.manualOn ?? holding.addedOn),
          }),
    },
    cost: cost && {
      title: t(tradable ? 'form.cost.tradable' : 'form.cost.property'),
      value: formatPrice(cost, holding.currency),
    },
    gain: gain && {
      title: t('detail.gain'),
      value: formatMoney(gain.amount, gain.currency, signed),
      valueDetail: gain.percent
        ? formatPercent(gain.percent, signed)
        : undefined,
      valueTone: gain.amount.startsWith('-') ? 'danger' : 'gain',
    },
    rate: rate && { title: t('form.rate'), value: formatPercent(rate, exact) },
    maturity: maturity && {
      title: t('form.maturity'),
      value: formatDate(maturity),
    },
    income: Number(detail.yearlyIncome) > 0 && {
      title: t('detail.monthlyIncome'),
      value: formatMoney(detail.monthlyIncome, baseCurrency),
      valueDetail: t('perYear', {
        figure: formatMoney(detail.yearlyIncome, baseCurrency),
      }),
    },
    yield: !rate &&
      yieldPercent && {
        title: t('detail.yield'),
        value: formatPercent(yieldPercent),
      },
    withholding: Number(withholdingPercent) > 0 && {
      title: t('withholding'),
      value: formatPercent(withholdingPercent, exact),
    },
    since: {
      title: t(holding.heldSince ? 'heldSince' : 'detail.added'),
      value: formatDate(detail.openedOn),
    },
  };

  return (
    <Card flush>
      {Object.entries(facts)
        .flatMap(([key, fact]) => (fact ? { key, fact } : []))
        .map(({ key, fact }, index) => (
          <ListRow
            key={key}
            {...fact}
            titleTone="secondary"
            divider={index > 0}
            testID={`fact-${key}`}
          />
        ))}
    </Card>
  );
}
