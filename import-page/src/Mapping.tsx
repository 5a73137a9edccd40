import {
  COLUMN_ROLES,
  type ColumnRole,
  type CsvLayout,
  type CsvOptions,
} from '@pit/core/schemas/csvImport';
import { useState } from 'react';
import { SelectField } from './controls/SelectField';
import { CURRENCY_OPTIONS } from './words';

const ROLE_NAMES: Record<ColumnRole, string> = {
  symbol: 'Symbol',
  isin: 'ISIN',
  name: 'Name',
  quantity: 'Quantity',
  currency: 'Currency',
  price: 'Price',
  value: 'Value or amount',
  cost: 'Cost per unit',
  totalCost: 'Total cost',
  type: 'Type',
  market: 'Market or exchange',
  priceDate: 'Price date',
  heldSince: 'Held since',
  rate: 'Interest rate %',
  maturity: 'Maturity',
  withholding: 'Withholding %',
};
const MAIN_ROLES = COLUMN_ROLES.slice(0, 8);

const ENCODINGS = {
  'UTF-8': 'UTF-8',
  'UTF-16': 'UTF-16',
  'windows-1252': 'Western European',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  macintosh: 'Mac Roman',
  GB18030: 'Simplified Chinese',
  Big5: 'Traditional Chinese',
};

interface Props {
  layout?: CsvLayout;
  options: CsvOptions;
  encoding?: string;
  /** The file was refused, so every way to correct that is shown. */
  stuck: boolean;
  onChange(options: CsvOptions): void;
}

export function Mapping({ layout, options, encoding, stuck, onChange }: Props) {
  const [expanded, setExpanded] = useState(false);
  if (stuck && !expanded) {
    setExpanded(true);
  }
  const columns = layout?.columns ?? [];
  const mapping = options.mapping ?? layout?.mapping ?? {};
  const headings = Object.fromEntries(
    columns.map(({ heading }, index) => [
      index,
      heading || `Column ${index + 1}`,
    ]),
  );
  const change = (changed: CsvOptions) => onChange({ ...options, ...changed });

  const roleFields = (roles: readonly ColumnRole[]) =>
    columns.length > 0 &&
    roles.map(role => (
      <SelectField
        key={role}
        label={ROLE_NAMES[role]}
        none="Not in the file"
        options={headings}
        value={mapping[role]?.toString()}
        hint={columns[mapping[role] ?? -1]?.sample}
        onChange={column =>
          change({
            mapping: {
              ...mapping,
              [role]: column ? Number(column) : undefined,
            },
          })
        }
      />
    ));

  return (
    <>
      {columns.length > 0 && (
        <fieldset className="fields" aria-label="Columns">
          {roleFields(MAIN_ROLES)}
        </fieldset>
      )}
      <details
        open={expanded}
        onToggle={event => setExpanded(event.currentTarget.open)}>
        <summary>
          {columns.length > 0 ? 'Formats and more columns' : 'Formats'}
        </summary>
        <div className="fields">
          <SelectField
            label="Decimal mark"
            none="Automatic"
            options={{ '.': 'Point: 1,234.56', ',': 'Comma: 1.234,56' }}
            value={options.decimalMark}
            onChange={decimalMark => change({ decimalMark })}
          />
          <SelectField
            label="Date order"
            none="Automatic"
            options={{ dmy: 'Day first', mdy: 'Month first' }}
            value={options.dateOrder}
            onChange={dateOrder => change({ dateOrder })}
          />
          <SelectField
            label="Separator"
            none="Automatic"
            options={{
              ',': 'Comma',
              ';': 'Semicolon',
              '\t': 'Tab',
              '|': 'Vertical bar',
            }}
            value={options.delimiter}
            onChange={delimiter => change({ delimiter, mapping: undefined })}
          />
          <SelectField<string>
            label="Encoding"
            none="Automatic"
            options={ENCODINGS}
            hint={encoding && `Read as ${encoding}`}
            value={options.encoding}
            onChange={chosen => change({ encoding: chosen })}
          />
          {layout?.format === 'generic' && (
            <SelectField
              label="Currency if none is stated"
              none="Guess from the symbol"
              options={CURRENCY_OPTIONS}
              value={options.currency}
              onChange={currency => change({ currency })}
            />
          )}
          {roleFields(COLUMN_ROLES.slice(MAIN_ROLES.length))}
        </div>
      </details>
    </>
  );
}
