import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { warnBeforeClosing } from '../services/closeWarning';
import { useDialog } from './useDialog';

/** Asks before the screen is left, by any way, while it has unsaved text. */
export function useLeaveGuard(unsaved: boolean) {
  const { t } = useTranslation('forms');
  const navigation = useNavigation();
  const dialog = useDialog();

  usePreventRemove(unsaved, async ({ data }) => {
    const discard = await dialog.confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      danger: true,
    });
    if (discard) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => (unsaved ? warnBeforeClosing() : undefined), [unsaved]);
}
