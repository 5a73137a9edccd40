import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Caveat } from '../../i18n/homeWords';
import { useAppSelector } from '../../store/hooks';
import { selectStorageFailed } from '../../store/selectors/session';
import { selectNotSaved } from '../../store/selectors/unsaved';

/** What is wrong with saving, as opposed to with the numbers. */
export function useAlerts(): Caveat[] {
  const { t } = useTranslation('home');
  const count = useAppSelector(state => selectNotSaved(state).length);
  const full = useAppSelector(selectStorageFailed);
  return useMemo(() => {
    const alerts: Caveat[] = [];
    if (full) {
      alerts.push({
        key: 'storage',
        tone: 'danger',
        text: t('alerts.storage'),
      });
    }
    if (count > 0) {
      alerts.push({
        key: 'unsaved',
        tone: 'danger',
        text: t('alerts.unsaved', { count }),
        fix: { label: t('alerts.review'), to: { screen: 'UnsavedChanges' } },
      });
    }
    return alerts;
  }, [t, count, full]);
}
