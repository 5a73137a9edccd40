import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Label } from '../../components/Label';
import { useDialog } from '../../hooks/useDialog';
import { useNotSavedName } from '../../hooks/useNotSavedName';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useWrite } from '../../hooks/useWrite';
import { useAppSelector } from '../../store/hooks';
import { selectPortfolio } from '../../store/selectors/portfolio';
import type { NotSaved } from '../../store/selectors/unsaved';
import { sidesOf, wordRefusal } from './sides';
import { Side } from './Side';
import { styles } from './styles';

export function ChangeCard({ change }: { change: NotSaved }) {
  const { t } = useTranslation(['unsaved', 'common']);
  const navigation = useNavigation();
  const dialog = useDialog();
  const snackbar = useSnackbar();
  const { keepMine, retry, discard } = useWrite();
  const { holdings } = useAppSelector(selectPortfolio);
  const name = useNotSavedName(change);
  const { key, status, code, message, write } = change;
  const { mine, theirs } = sidesOf(change, holdings);

  const choose = (action: (key: string) => Promise<void>) =>
    action(key).catch((error: Error) =>
      snackbar.show({ message: error.message }),
    );

  async function askToDiscard() {
    const confirmed = await dialog.confirm({
      title: t('discardTitle', { name }),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      danger: true,
    });
    if (confirmed) {
      await choose(discard);
    }
  }

  const form =
    write.op === 'putHolding'
      ? 'HoldingForm'
      : write.op === 'putPayment' && 'PaymentForm';
  const reason =
    code === 'free_limit'
      ? t('overLimit')
      : t('refused', { message: wordRefusal(message) });

  return (
    <Card style={styles.card} testID="unsaved-change">
      <Label role="heading" aria-level={2} variant="subheading">
        {name}
      </Label>
      <Label variant="small" tone="secondary">
        {status === 'conflict' ? t('conflict') : reason}
      </Label>
      {status === 'conflict' ? (
        <View style={styles.row}>
          <Side title={t('mine')} facts={mine} testID="mine">
            <Button
              small
              label={t('keep')}
              accessibilityLabel={t('keepMine')}
              onPress={() => choose(keepMine)}
              testID="keep-mine"
            />
          </Side>
          <Side title={t('theirs')} facts={theirs} testID="theirs">
            <Button
              small
              label={t('keep')}
              accessibilityLabel={t('keepTheirs')}
              onPress={() => choose(discard)}
              testID="keep-theirs"
            />
          </Side>
        </View>
      ) : (
        <>
          <View style={styles.row}>
            <Side title={t('mine')} facts={mine} testID="mine" />
          </View>
          <View style={styles.row}>
            {code === 'free_limit' ? (
              <Button
                small
                label={t('upgrade')}
                onPress={() =>
                  navigation.navigate('Paywall', { reason: 'limit' })
                }
              />
            ) : (
              <Button
                small
                label={t('common:retry')}
                onPress={() => choose(retry)}
              />
            )}
            {form && (
              <Button
                small
                variant="quiet"
                label={t('common:edit')}
                onPress={() => navigation.navigate(form, { id: key })}
              />
            )}
            <Button
              small
              variant="quiet"
              label={t('discard')}
              onPress={askToDiscard}
            />
          </View>
        </>
      )}
    </Card>
  );
}
