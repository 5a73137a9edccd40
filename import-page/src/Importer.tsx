import type { Session } from '@pit/core/schemas/account';
import { useState } from 'react';
import { Badge } from './controls/Badge';
import { FilePicker } from './FilePicker';
import { FilePreview } from './FilePreview';
import type { EditGuard } from './useEditGuard';

/** Choose a file, review it, see what was saved. */
export function Importer({
  session,
  guard,
}: {
  session: Session;
  guard: EditGuard;
}) {
  const [file, setFile] = useState<File | null>(null);
  const [saved, setSaved] = useState<string | null>(null);
  const startOver = () => {
    setFile(null);
    setSaved(null);
  };

  if (saved) {
    return (
      <section className="card narrow stack">
        <Badge icon="done" />
        <h2 tabIndex={-1} ref={heading => heading?.focus()}>
          Imported
        </h2>
        <p role="status">{saved}. The app shows them when it next refreshes.</p>
        <a className="button primary" href="/">
          Open the app
        </a>
        <button onClick={startOver}>Import another file</button>
      </section>
    );
  }
  return file ? (
    <FilePreview
      file={file}
      token={session.token}
      onCancel={startOver}
      guard={guard}
      onSaved={summary => {
        guard.setEdited(false);
        setSaved(summary);
      }}
    />
  ) : (
    <FilePicker onPick={setFile} />
  );
}
