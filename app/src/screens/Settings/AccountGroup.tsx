import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Label } from '../../components/Label';
import { RestorePurchase } from '../../components/RestorePurchase';
import { useDialog } from '../../hooks/useDialog';
import { useSnackbar } from '../../hooks/useSnackbar';
import { signOut } from '../../store/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAccount } from '../../store/selectors/session';
import { selectQueueSize } from '../../store/selectors/unsaved';
import { styles } from './styles';

export function AccountGroup() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const snackbar = useSnackbar();
  const email = useAppSelector(selectAccount)?.email;
  const count = useAppSelector(selectQueueSize);
  const [leaving, setLeaving] = useState(false);

  async function leave() {
    const sure =
      count === 0 ||
      (await dialog.confirm({
        title: t('signOut.title', { count }),
        message: t('signOut.message'),
        confirmLabel: t('signOut.label'),
      }));
    if (sure) {
      setLeaving(true);
      await dispatch(signOut()).catch(({ message }: Error) =>
        snackbar.show({ message }),
      );
      setLeaving(false);
    }
  }

  return (
    <View style={styles.account}>
      <View style={styles.accountButtons}>
        <RestorePurchase style={styles.accountButton} />
        <Button
          variant="secondary"
          label={t('signOut.label')}
          busy={leaving}
          onPress={leave}
          style={styles.accountButton}
          testID="sign-out"
        />
      </View>
      {email && (
        <Label variant="caption" tone="secondary" align="center">
          {t('signOut.account', { email })}
        </Label>
      )}
    </View>
  );
}
