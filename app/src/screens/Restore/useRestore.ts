import type { RestorePreview, RestoreReply } from '@pit/core/export/preview';
import { LIMITS } from '@pit/core/limits';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAbortable } from '../../hooks/useAbortable';
import { useBackend } from '../../hooks/useBackend';
import { useRefresh } from '../../hooks/useRefresh';
import { Cancelled, Unreachable } from '../../services/backend/errors';
import { previewRestore, sendRestore } from '../../services/backend/exports';
import { pickFile, type PickedFile } from '../../services/filePicker';
import { flushQueue } from '../../store/actions';
import { useAppDispatch } from '../../store/hooks';

export interface Progress {
  text: string;
  percent?: number;
  onCancel?(): void;
}

/** From picking a file to its restore. The server reads the file both times. */
export function useRestore() {
  const { t } = useTranslation('settings');
  const backend = useBackend();
  const dispatch = useAppDispatch();
  const { refresh } = useRefresh();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [result, setResult] = useState<RestoreReply | null>(null);
  const [progress, setProgress] = useState<Progress | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const reading = useAbortable();

  useEffect(
    () => () => {
      void file?.release();
    },
    [file],
  );

  const uploadThen =
    (step: string, onCancel?: () => void) => (part: number) => {
      const percent = Math.floor(part * 100);
      setProgress(
        part < 1
          ? { text: t('restore.uploading', { percent }), percent, onCancel }
          : { text: step, onCancel },
      );
    };

  async function attempt(work: () => Promise<void>, noAnswer?: string) {
    setFailure(null);
    try {
      await work();
    } catch (error) {
      if (!(error instanceof Cancelled)) {
        const unanswered = error instanceof Unreachable ? noAnswer : undefined;
        setFailure(unanswered ?? (error as Error).message);
      }
    } finally {
      setProgress(null);
    }
  }

  const choose = () =>
    attempt(async () => {
      const picked = await pickFile();
      if (!picked) {
        return;
      }
      setFile(picked);
      setPreview(null);
      if ((picked.size ?? 0) > LIMITS.restoreBytes) {
        const limit = LIMITS.restoreBytes / 2 ** 20;
        setFailure(t('restore.tooLarge', { limit }));
        return;
      }
      const signal = reading.begin();
      const onUpload = uploadThen(t('restore.checking'), reading.abort);
      onUpload(0);
      // The preview compares the file with the account as the server has it.
      await dispatch(flushQueue());

      setPreview(await previewRestore(backend, picked, { signal, onUpload }));
    });

  const restore = (leftOut: string[]) =>
    attempt(async () => {
      if (!file) {
        return;
      }
      const onUpload = uploadThen(t('restore.restoring'));
      onUpload(0);
      const reply = await sendRestore(backend, file, leftOut, { onUpload });
      setProgress({ text: t('restore.syncing') });
      await refresh();
      setResult(reply);
    }, t('restore.noAnswer'));

  return { file, preview, result, progress, failure, choose, restore };
}
