import type { Holding } from '@pit/core/schemas/holding';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../hooks/useDialog';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useUndo } from '../../hooks/useUndo';
import { useWrite } from '../../hooks/useWrite';
import { DeleteChoices } from './DeleteChoices';

const choices = (close: (answer?: { mistake: boolean }) => void) => (
  <DeleteChoices close={close} />
);

/** Asks, deletes and offers undo. Resolves to whether it was deleted. */
export function useDeleteHolding() {
  const { t } = useTranslation('holdings');
  const dialog = useDialog();
  const snackbar = useSnackbar();
  const { save } = useWrite();
  const offerUndo = useUndo();

  return async ({ id, name }: Holding): Promise<boolean> => {
    const answer = await dialog.open({
      title: t('remove.title', { name }),
      message: t('remove.message'),
      content: choices,
    });
    if (!answer) {
      return false;
    }
    try {
      await save({ op: 'deleteHolding', id, ...answer });
    } catch (error) {
      const reason = error instanceof Error ? error.message : '';
      snackbar.show({ message: t('remove.failed', { reason }) });
      return false;
    }
    offerUndo(t('remove.done', { name }), { op: 'undoHolding', id });
    return true;
  };
}
