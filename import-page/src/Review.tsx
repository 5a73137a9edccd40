import { planDividends } from '@pit/core/imports/dividends';
import { planReview, writesOf, type Choice } from '@pit/core/imports/review';
import { Refusal } from '@pit/core/refusal';
import type { CsvPreview } from '@pit/core/schemas/csvImport';
import type { ReviewRow } from '@pit/core/schemas/review';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { call } from './api';
import { ConfirmBar, summaryOf } from './ConfirmBar';
import { Dividends } from './Dividends';
import { RowList } from './RowList';
import { SkippedRows } from './SkippedRows';

interface Props {
  preview: CsvPreview;
  account: Parameters<typeof planReview>[2];
  token: string;
  onEdit(): void;
  /** The holdings changed since they were loaded. */
  onOutdated(): unknown;
  onSaved(summary: string): void;
}

export function Review({
  preview,
  account,
  token,
  onEdit,
  onOutdated,
  onSaved,
}: Props) {
  const [rows, setRows] = useState(preview.rows);
  const [choices, setChoices] = useState<Record<string, Choice>>({});
  const [wanted, setWanted] = useState({
    held: true,
    others: false,
    afterTax: false,
  });
  const plan = useMemo(
    () => planReview(rows, choices, account),
    [rows, choices, account],
  );
  const dividends = useMemo(
    () => planDividends(preview.payments, plan, wanted),
    [preview.payments, plan, wanted],
  );

  const save = useMutation({
    mutationFn: async () => {
      const writes = [...writesOf(plan), ...dividends.writes];
      await call('/writes/batch', { token, body: { writes } });
      return summaryOf(plan, dividends.writes.length);
    },
    onSuccess: onSaved,
    onError: error =>
      error instanceof Refusal &&
      [402, 409].includes(error.status) &&
      onOutdated(),
  });

  const edit = (row: ReviewRow) => {
    setRows(rows.map(other => (other.id === row.id ? row : other)));
    onEdit();
  };
  const choose = (ids: string[], choice: Choice) => {
    setChoices({
      ...choices,
      ...Object.fromEntries(ids.map(id => [id, choice])),
    });
    onEdit();
  };

  return (
    <fieldset className="stack" aria-label="Preview" disabled={save.isPending}>
      <RowList plan={plan} onEdit={edit} onChoose={choose} />
      {preview.payments.length > 0 && (
        <Dividends
          {...dividends}
          total={preview.payments.length}
          choices={wanted}
          onChange={setWanted}
        />
      )}
      {preview.skipped.length > 0 && <SkippedRows skipped={preview.skipped} />}
      <ConfirmBar
        plan={plan}
        dividends={dividends.writes.length}
        saving={save.isPending}
        error={save.error}
        onSkip={ids => choose(ids, 'skip')}
        onConfirm={() => save.mutate()}
      />
    </fieldset>
  );
}
