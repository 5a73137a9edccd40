import { Refusal } from '@pit/core/refusal';
import type { CsvLayout, CsvOptions } from '@pit/core/schemas/csvImport';
import { useState } from 'react';
import { Failure } from './controls/Failure';
import { Mapping } from './Mapping';
import { Review } from './Review';
import type { EditGuard } from './useEditGuard';
import { useAccount, usePreview } from './usePreview';

const FORMAT_NAMES: Record<CsvLayout['format'], string> = {
  ibkr: 'Interactive Brokers Activity Statement',
  export: 'A holdings export of this app',
  generic: 'A list of positions',
};

interface Props {
  file: File;
  token: string;
  guard: EditGuard;
  onCancel(): void;
  onSaved(summary: string): void;
}

export function FilePreview({ file, token, guard, onCancel, onSaved }: Props) {
  const [options, setOptions] = useState<CsvOptions>({});
  const { preview, layout } = usePreview(file, token, options);
  const account = useAccount(token);

  const failed = [preview, account].find(query => query.error && !query.data);
  const error = failed?.error ?? null;
  const unreadable =
    error instanceof Refusal && [413, 422].includes(error.status);
  return (
    <div className="stack">
      <section className="card stack">
        <div className="spread">
          <div>
            <h2>{file.name}</h2>
            <p className="detail">{layout && FORMAT_NAMES[layout.format]}</p>
          </div>
          <button onClick={() => guard.discarding(onCancel)}>
            {preview.isPending ? 'Cancel' : 'Choose another file'}
          </button>
        </div>
        <Failure error={error} />
        {failed && !unreadable && (
          <button className="primary" onClick={() => failed.refetch()}>
            Try again
          </button>
        )}
        {(layout || unreadable) && (
          <Mapping
            layout={layout}
            options={options}
            encoding={preview.data?.encoding}
            stuck={unreadable}
            onChange={changed => guard.discarding(() => setOptions(changed))}
          />
        )}
      </section>
      {preview.data && account.data ? (
        <Review
          key={preview.dataUpdatedAt}
          preview={preview.data}
          account={account.data}
          token={token}
          onEdit={() => guard.setEdited(true)}
          onOutdated={account.refetch}
          onSaved={onSaved}
        />
      ) : (
        !error && (
          <div className="card stack" role="status">
            <p className="detail">Reading the file…</p>
            <div className="shimmer" />
            <div className="shimmer" />
          </div>
        )
      )}
    </div>
  );
}
