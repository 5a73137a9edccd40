import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { warnBeforeClosing } from '../services/closeWarning';
import { useDialog } from './useDialog';

/**
 * Asks before the screen is left, by any way, while it has unsaved text. The
 * function that it returns closes the screen with no question.
 */
export function useLeaveGuard(unsaved: boolean) {
  const { t } = useTranslation('forms');
  const navigation = useNavigation();
  const { key } = useRoute();
  const dialog = useDialog();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const discard =
      released.current ||
      (await dialog.confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        danger: true,
      }));
    if (discard) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => (unsaved ? warnBeforeClosing() : undefined), [unsaved]);

  return () => {
    released.current = true;
    // This very screen, even if the user has since left it or opened another.
    navigation.dispatch({
      ...StackActions.pop(),
      source: key,
      target: navigation.getState()?.key,
    });
  };
}
