import { LIMITS } from '@pit/core/limits';
import { useState, type DragEvent } from 'react';
import { Badge } from './controls/Badge';
import { Failure } from './controls/Failure';

const SIZE_LIMIT = `${LIMITS.uploadBytes / 2 ** 20} MB`;

export function FilePicker({ onPick }: { onPick(file: File): void }) {
  const [over, setOver] = useState(false);
  const [error, setError] = useState<Error | null>(null);

  const take = (files: FileList | null) => {
    const [file, ...others] = files ?? [];
    if (others.length > 0) {
      setError(new Error('Import one file at a time.'));
    } else if (file && file.size > LIMITS.uploadBytes) {
      setError(
        new Error(`That file is larger than the limit of ${SIZE_LIMIT}.`),
      );
    } else if (file) {
      onPick(file);
    }
  };
  const drag = (event: DragEvent) => {
    event.preventDefault();
    setOver(event.type === 'dragover');
    if (event.type === 'drop') {
      take(event.dataTransfer.files);
    }
  };

  return (
    <section
      className="card stack"
      onDragOver={drag}
      onDragLeave={drag}
      onDrop={drag}>
      <div className={`drop stack ${over ? 'over' : ''}`}>
        <Badge icon="upload" />
        <h2>Drop a CSV file here</h2>
        <p className="detail">
          An Interactive Brokers Activity Statement, or any list of your current
          positions, up to {SIZE_LIMIT}.
        </p>
        <label className="button primary">
          Choose a file
          <input
            className="unseen"
            type="file"
            accept=".csv,.tsv,.txt,text/csv"
            onChange={event => take(event.target.files)}
          />
        </label>
      </div>
      <Failure error={error} />
      <p className="detail">
        You check every row before anything is saved. The file itself is not
        kept.
      </p>
    </section>
  );
}
