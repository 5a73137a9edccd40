import { LIMITS } from '@pit/core/limits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';
import { selectFreeSlotsUsed } from '../../store/selectors/ledgerLists';

/** Says before anything is typed that the free slots are taken. */
export function LimitNotice() {
  const { t } = useTranslation('holdings');
  const navigation = useNavigation();
  const used = useAppSelector(selectFreeSlotsUsed);
  const limit = LIMITS.freeTradables;
  return used !== null && used >= limit ? (
    <Notice
      tone="warning"
      testID="limit-notice"
      text={t('form.atLimit', { limit })}
      action={{
        label: t('upgrade'),
        onPress: () => navigation.navigate('Paywall', { reason: 'limit' }),
      }}
    />
  ) : null;
}
