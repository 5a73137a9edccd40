import { deleteAccountSchema } from '@pit/core/schemas/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DialogButtons } from '../../components/DialogButtons';
import { Label } from '../../components/Label';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { TransferProgress } from '../../components/TransferProgress';
import { useSnackbar } from '../../hooks/useSnackbar';
import { Unreachable } from '../../services/backend/errors';
import { deleteAccount } from '../../store/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOffline } from '../../store/selectors/session';
import { ExportReport } from './ExportReport';
import { useExport } from './useExport';

/** The inside of the delete-all alert. */
export function DeleteAllForm({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const snackbar = useSnackbar();
  const offline = useAppSelector(selectOffline);
  const exporter = useExport();
  const [word, setWord] = useState('');
  const [deleting, setDeleting] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const exporting = exporter.status?.tone === 'busy';
  const typed = deleteAccountSchema.safeParse({ confirm: word.trim() }).success;
  const problem = failure ?? (offline ? t('deleteAll.offline') : null);

  async function erase() {
    setDeleting(true);
    setFailure(null);
    try {
      if ((await dispatch(deleteAccount())) === 'pending') {
        snackbar.show({ message: t('deleteAll.pending') });
      }
      onClose();
    } catch (error) {
      setDeleting(false);
      setFailure(
        error instanceof Unreachable
          ? t('deleteAll.offline')
          : (error as Error).message,
      );
    }
  }

  if (deleting) {
    return <TransferProgress text={t('deleteAll.working')} />;
  }
  return (
    <>
      <Label variant="small" tone="secondary">
        {t('deleteAll.subscription')}
      </Label>
      {!exporting && (
        <Button
          variant="quiet"
          icon="code-json"
          label={t('deleteAll.exportFirst')}
          onPress={() => exporter.run('json')}
          testID="export-first"
        />
      )}
      {exporter.status && (
        <ExportReport status={exporter.status} onCancel={exporter.cancel} />
      )}
      <TextField
        label={t('deleteAll.typeWord')}
        value={word}
        onChange={setWord}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        testID="delete-word"
      />
      {problem && (
        <Notice tone="danger" text={problem} testID="delete-problem" />
      )}
      <DialogButtons
        danger
        confirmLabel={t('deleteAll.confirm')}
        disabled={!typed || exporting}
        onConfirm={erase}
        onCancel={onClose}
      />
    </>
  );
}
