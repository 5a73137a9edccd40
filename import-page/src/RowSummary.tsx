import { entriesOf } from '@pit/core/collections';
import type { Choice, PlannedRow } from '@pit/core/imports/review';
import { isTradable, type HoldingFields } from '@pit/core/schemas/holding';
import { Check } from './controls/Check';
import {
  fieldName,
  formatAmount,
  formatNumber,
  MARKET_NAMES,
  TYPE_NAMES,
} from './words';

const sizeOf = (item: Partial<HoldingFields> & Pick<HoldingFields, 'type'>) =>
  isTradable(item.type)
    ? formatNumber(item.quantity)
    : formatAmount(item.manualValue, item.currency);

interface Props {
  planned: PlannedRow;
  editing: boolean;
  onToggle(): void;
  onChoose(choice: Choice): void;
}

export function RowSummary({ planned, editing, onToggle, onChoose }: Props) {
  const { row, choice, match, outcome, problems } = planned;
  const tradable = isTradable(row.type);
  const listed = (names: (keyof HoldingFields)[]) =>
    names.map(name => fieldName(name, tradable).toLowerCase()).join(', ');
  const facts = tradable
    ? [row.symbol, row.market && MARKET_NAMES[row.market]]
    : [];
  const ticked = choice !== 'skip';

  return (
    <div className="row">
      <Check
        checked={ticked}
        onChange={checked => onChoose(checked ? 'update' : 'skip')}>
        <b>{row.name || 'No name'}</b>{' '}
        <span className="detail">
          {[...facts, TYPE_NAMES[row.type]].filter(Boolean).join(' · ')}
        </span>
      </Check>
      <div className="size">
        <b>{sizeOf(row)}</b>{' '}
        {tradable && (
          <span className="detail">
            {row.manualValue
              ? `at ${formatAmount(row.manualValue, row.currency)}`
              : `in ${row.currency ?? '—'}`}
          </span>
        )}
      </div>
      <div className="status cluster">
        {match && ticked && (
          <select
            aria-label={`You already hold ${row.name}`}
            value={choice}
            onChange={event => onChoose(event.target.value as Choice)}>
            <option value="update">
              {outcome === 'unchanged'
                ? 'Already up to date'
                : `Update (was ${sizeOf(match)})`}
            </option>
            <option value="add">Add separately</option>
            <option value="skip">Skip</option>
          </select>
        )}
        {outcome === 'add' && !match && <span className="chip add">New</span>}
        {!ticked && <span className="chip">Left out</span>}
        {outcome === 'incomplete' && (
          <span className="chip incomplete">
            Needs {listed(entriesOf(problems).map(([name]) => name))}
          </span>
        )}
        {ticked && row.doubts.length > 0 && (
          <span className="chip doubt">Check {listed(row.doubts)}</span>
        )}
      </div>
      <button aria-expanded={editing} onClick={onToggle}>
        {editing ? 'Done' : 'Edit'}
        <span className="unseen"> {row.name}</span>
      </button>
    </div>
  );
}
