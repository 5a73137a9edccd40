import type { SettingsPatch } from '@pit/core/schemas/settings';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useWrite } from '../../hooks/useWrite';

/** Saves a setting that has no form around it, and says if that failed. */
export function useSaveSettings() {
  const { t } = useTranslation('settings');
  const { save } = useWrite();
  const snackbar = useSnackbar();
  return (input: SettingsPatch) =>
    save({ op: 'patchSettings', input }).catch((error: Error) =>
      snackbar.show({ message: t('notSaved', { reason: error.message }) }),
    );
}
