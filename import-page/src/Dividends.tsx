import type { DividendChoices } from '@pit/core/imports/dividends';
import type { ImportedPayment } from '@pit/core/schemas/csvImport';
import { Check } from './controls/Check';
import { PagedList } from './controls/PagedList';
import { counted, formatAmount } from './words';

const dates = new Intl.DateTimeFormat(undefined, {
  dateStyle: 'medium',
  timeZone: 'UTC',
});

interface Props {
  held: ImportedPayment[];
  others: ImportedPayment[];
  total: number;
  choices: DividendChoices;
  onChange(choices: DividendChoices): void;
}

export function Dividends({ held, others, total, choices, onChange }: Props) {
  const fresh = [...held, ...others];
  const bind = (name: keyof DividendChoices) => ({
    checked: choices[name],
    onChange: (checked: boolean) => onChange({ ...choices, [name]: checked }),
  });
  const isTaxed = ({ withheld }: ImportedPayment) => withheld !== '0';
  return (
    <section className="card stack tight">
      <h2>{counted(total, 'dividend')}</h2>
      {fresh.length < total && (
        <p className="detail">{total - fresh.length} already imported.</p>
      )}
      {held.length > 0 && (
        <Check {...bind('held')}>
          Import {counted(held.length, 'dividend')} of these holdings
        </Check>
      )}
      {others.length > 0 && (
        <Check {...bind('others')}>
          Import {counted(others.length, 'dividend')} of shares that were sold
          or left out.{' '}
          <span className="detail">
            Anything imported counts towards your monthly income.
          </span>
        </Check>
      )}
      {fresh.some(isTaxed) && (
        <Check {...bind('afterTax')}>Record them after withholding tax</Check>
      )}
      <PagedList items={fresh}>
        {({ id, name, payDate, amount, withheld, currency, holdingId }) => (
          <li key={id} className="payment">
            <div>
              <b>{name}</b>
              <p className="detail">
                {dates.format(new Date(payDate))}
                {withheld !== '0' &&
                  ` · ${formatAmount(withheld, currency)} withheld`}
                {!holdingId && ' · sold or left out'}
              </p>
            </div>
            <b>{formatAmount(amount, currency)}</b>
          </li>
        )}
      </PagedList>
    </section>
  );
}
