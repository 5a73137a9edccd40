import type { PlannedRow } from '@pit/core/imports/review';
import {
  isTradable,
  type HoldingFields,
  type HoldingType,
} from '@pit/core/schemas/holding';
import type { ReviewRow } from '@pit/core/schemas/review';
import { Field } from './controls/Field';
import { NumberField } from './controls/NumberField';
import { SelectField } from './controls/SelectField';
import { CURRENCY_OPTIONS, fieldName, MARKET_NAMES, TYPE_NAMES } from './words';

interface Props {
  planned: PlannedRow;
  onChange(row: ReviewRow): void;
}

/** A price must not turn into an amount, nor an amount into a price. */
function retyped(row: ReviewRow, type: HoldingType): ReviewRow {
  const { id, name, currency, source } = row;
  const doubts = row.doubts.filter(doubt => doubt !== 'type');
  return isTradable(type) === isTradable(row.type)
    ? { ...row, type, doubts }
    : { id, type, name, currency, source, doubts: [] };
}

export function RowEditor({ planned: { row, problems }, onChange }: Props) {
  const tradable = isTradable(row.type);
  function bind<Name extends keyof HoldingFields>(name: Name) {
    const label = fieldName(name, tradable);
    return {
      label,
      value: row[name],
      error: problems[name] && `${label} ${problems[name]}.`,
      doubt: row.doubts.includes(name),
      onChange: (value: ReviewRow[Name] | undefined) =>
        onChange({
          ...row,
          [name]: value,
          doubts: row.doubts.filter(doubt => doubt !== name),
        }),
    };
  }
  const textField = (
    name: 'name' | 'symbol' | 'maturity' | 'heldSince' | 'manualValueOn',
    type = 'text',
  ) => {
    const { value, onChange: change, ...field } = bind(name);
    const empty = name === 'name' ? '' : undefined;
    return (
      <Field
        {...field}
        hint={
          value && value === row.isin
            ? 'This is an ISIN. With the ticker, its price can refresh.'
            : undefined
        }>
        {control => (
          <input
            {...control}
            type={type}
            value={value ?? ''}
            onChange={event => change(event.target.value || empty)}
          />
        )}
      </Field>
    );
  };
  // The rarer fields appear only where the file had something in them.
  const inFile = (name: keyof HoldingFields) =>
    name in row || row.doubts.includes(name);

  return (
    <div className="editor fields">
      {textField('name')}
      <SelectField
        {...bind('type')}
        options={TYPE_NAMES}
        onChange={type => onChange(retyped(row, type ?? row.type))}
      />
      {tradable && (
        <>
          {textField('symbol')}
          <SelectField
            {...bind('market')}
            none="Choose"
            options={MARKET_NAMES}
          />
          <NumberField {...bind('quantity')} />
        </>
      )}
      <SelectField
        {...bind('currency')}
        none="Choose"
        options={CURRENCY_OPTIONS}
      />
      <NumberField key={String(tradable)} {...bind('manualValue')} />
      {(tradable || inFile('cost')) && <NumberField {...bind('cost')} />}
      {(row.type === 'deposit' || inFile('rate')) && (
        <NumberField {...bind('rate')} />
      )}
      {(row.type === 'deposit' || inFile('maturity')) &&
        textField('maturity', 'date')}
      {inFile('manualValueOn') && textField('manualValueOn', 'date')}
      {inFile('heldSince') && textField('heldSince', 'date')}
      {inFile('withholdingPercent') && (
        <NumberField {...bind('withholdingPercent')} />
      )}
    </div>
  );
}
