import type { Write } from '@pit/core/schemas/write';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from './useSnackbar';
import { useWrite } from './useWrite';

/** Says what was done, and offers the write that takes it back. */
export function useUndo() {
  const { t } = useTranslation();
  const snackbar = useSnackbar();
  const { save } = useWrite();

  return function offer(message: string, undo: Write) {
    const onPress = () =>
      save(undo).catch((error: Error) =>
        offer(t('notRestored', { reason: error.message }), undo),
      );
    snackbar.show({ message, action: { label: t('undo'), onPress } });
  };
}
