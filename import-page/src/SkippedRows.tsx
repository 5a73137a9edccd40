import type { SkippedRow } from '@pit/core/schemas/csvImport';
import { PagedList } from './controls/PagedList';
import { counted } from './words';

export const SkippedRows = ({ skipped }: { skipped: SkippedRow[] }) => (
  <section className="card stack tight">
    <h2>{counted(skipped.length, 'row')} skipped</h2>
    <PagedList items={skipped}>
      {({ line, what, reason }) => (
        <li key={line} data-testid="skipped-row">
          <b>{what}</b>
          <p className="detail">
            Row {line} · {reason}
          </p>
        </li>
      )}
    </PagedList>
  </section>
);
