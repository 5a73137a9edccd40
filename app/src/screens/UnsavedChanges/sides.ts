import {
  isTradable,
  type Holding,
  type HoldingFields,
} from '@pit/core/schemas/holding';
import type { PaymentInput } from '@pit/core/schemas/payment';
import type { Settings } from '@pit/core/schemas/settings';
import type { WriteTarget } from '@pit/core/schemas/write';
import { refusedValue } from '../../i18n/fieldError';
import {
  formatDate,
  formatMoney,
  formatPercent,
  formatPrice,
  formatQuantity,
  NO_VALUE,
} from '../../i18n/format';
import type { unsaved } from '../../i18n/en/unsaved';
import { i18n } from '../../i18n/i18n';
import { percentOf } from '../../i18n/percents';
import type { NotSaved } from '../../store/selectors/unsaved';

export interface Fact {
  label: string;
  text: string;
}

type FieldName = keyof typeof unsaved.fields;
type Words = Partial<Record<FieldName, string | false | null>>;

const date = (value?: string | null) => value && formatDate(value);
const percent = (value?: string | null) =>
  value && Number(value) !== 0 ? formatPercent(value, { exact: true }) : null;
const fraction = (value: string) => percent(percentOf(value));
const onOff = (on: boolean) => i18n.t(on ? 'unsaved:on' : 'unsaved:off');

function holdingWords(holding: HoldingFields): Words {
  const { type, symbol, market, quantity, manualValue, cost, currency } =
    holding;
  const tradable = isTradable(type);
  return {
    name: holding.name,
    type: i18n.t(`holdingType.${type}`),
    symbol: market && `${symbol} · ${i18n.t(`holdings:markets.${market}`)}`,
    quantity: tradable && formatQuantity(quantity ?? null),
    [tradable ? 'price' : 'amount']:
      manualValue && formatPrice(manualValue, currency),
    rate: percent(holding.rate),
    maturity: date(holding.maturity),
    cost: cost && formatPrice(cost, currency),
    heldSince: date(holding.heldSince),
    withholding: percent(holding.withholdingPercent),
  };
}

const paymentWords = (
  paid: PaymentInput,
  holdings: readonly Holding[],
): Words => ({
  name: paid.name,
  kind: i18n.t(`paymentKind.${paid.kind}`),
  holding: holdings.find(({ id }) => id === paid.holdingId)?.name,
  amount: formatMoney(paid.amount, paid.currency),
  payDate: date(paid.payDate),
  recurring: paid.recurring && onOff(true),
  endDate: date(paid.endDate),
});

const settingsWords = (settings: Settings): Words => ({
  baseCurrency: settings.baseCurrency,
  spending:
    settings.spendingCurrency &&
    formatMoney(settings.monthlySpending, settings.spendingCurrency),
  withdrawalRate: fraction(settings.withdrawalRate),
  expectedReturn: fraction(settings.expectedReturn),
  timeZone: settings.timeZone,
  remindDividends: onOff(settings.remindDividends),
  remindMilestones: onOff(settings.remindMilestones),
  remindSunday: onOff(settings.remindSunday),
});

/** Null for a record that is deleted or absent. */
function wordsOf(target: WriteTarget | null, holdings: readonly Holding[]) {
  const { holding, series, payment, settings } = target ?? {};
  const paid = series ?? payment;
  if (holding && !holding.deletedAt) {
    return holdingWords(holding);
  }
  if (paid && !paid.deletedAt) {
    return paymentWords(paid, holdings);
  }
  return settings ? settingsWords(settings) : null;
}

/** Both versions in words: what differs, or everything if one is missing. */
export function sidesOf(change: NotSaved, holdings: readonly Holding[]) {
  const { write } = change;
  const mine =
    wordsOf(change.mine, holdings) ??
    (write.op === 'putHolding'
      ? holdingWords(write.input)
      : write.op === 'putPayment'
        ? paymentWords(write.input, holdings)
        : null);
  const theirs = wordsOf(change.theirs, holdings);
  const filled = (Object.keys({ ...mine, ...theirs }) as FieldName[]).filter(
    name => mine?.[name] || theirs?.[name],
  );
  const differing = filled.filter(name => mine?.[name] !== theirs?.[name]);
  const shown = differing.length > 0 ? differing : filled;
  const factsOf = (words: Words | null): Fact[] =>
    words
      ? shown.map(name => ({
          label: i18n.t(`unsaved:fields.${name}`),
          text: words[name] || NO_VALUE,
        }))
      : [{ label: i18n.t('unsaved:state'), text: i18n.t('unsaved:deleted') }];
  return { mine: factsOf(mine), theirs: factsOf(theirs) };
}

/** A refusal, with the API's name for a field replaced by the form's. */
export function wordRefusal(message: string): string {
  const refused = refusedValue(message);
  if (!refused) {
    return message;
  }
  const field = refused.name.replace(/Id$/, '');
  const label = i18n.t(`unsaved:fields.${field}`, '');
  return label ? `${label}: ${refused.text}` : refused.text;
}
