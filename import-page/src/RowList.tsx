import type { Choice, PlannedRow, ReviewPlan } from '@pit/core/imports/review';
import type { ReviewRow } from '@pit/core/schemas/review';
import { useState } from 'react';
import { Check } from './controls/Check';
import { PagedList } from './controls/PagedList';
import { RowEditor } from './RowEditor';
import { RowSummary } from './RowSummary';
import { counted } from './words';

const needsLook = ({ row, outcome }: PlannedRow) =>
  outcome === 'incomplete' || (outcome !== 'skip' && row.doubts.length > 0);

interface Props {
  plan: ReviewPlan;
  onEdit(row: ReviewRow): void;
  onChoose(ids: string[], choice: Choice): void;
}

export function RowList({ plan: { rows, counts }, onEdit, onChoose }: Props) {
  const [editing, setEditing] = useState<string | null>(null);
  const [filtered, setFiltered] = useState(false);
  if (rows.length === 0) {
    return (
      <section className="card stack tight">
        <h2>No holdings found</h2>
        <p className="detail">
          Every row was skipped. Check the columns above and the reasons below.
        </p>
      </section>
    );
  }
  const toCheck = rows.filter(needsLook).length;
  const shown = filtered
    ? rows.filter(planned => needsLook(planned) || planned.row.id === editing)
    : rows;
  const tickAll = (ticked: boolean) =>
    onChoose(
      rows
        .filter(({ choice }) => !ticked || choice === 'skip')
        .map(({ row }) => row.id),
      ticked ? 'update' : 'skip',
    );

  return (
    <section className="card stack tight">
      <div className="spread">
        <h2>{counted(rows.length, 'holding')}</h2>
        {(toCheck > 0 || filtered) && (
          <button
            aria-pressed={filtered}
            onClick={() => setFiltered(!filtered)}>
            Only the {toCheck} to check
          </button>
        )}
      </div>
      <Check checked={counts.skip === 0} onChange={tickAll}>
        All rows
      </Check>
      <PagedList items={shown}>
        {planned => {
          const { id } = planned.row;
          return (
            <li key={id} data-testid="import-row">
              <RowSummary
                planned={planned}
                editing={editing === id}
                onToggle={() => setEditing(editing === id ? null : id)}
                onChoose={choice => onChoose([id], choice)}
              />
              {editing === id && (
                <RowEditor planned={planned} onChange={onEdit} />
              )}
            </li>
          );
        }}
      </PagedList>
    </section>
  );
}
