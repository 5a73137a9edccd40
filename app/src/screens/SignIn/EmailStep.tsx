import { codeRequestSchema } from '@pit/core/schemas/account';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Label } from '../../components/Label';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { WelcomePage } from '../../components/WelcomePage';
import { useBackend } from '../../hooks/useBackend';
import { useForm } from '../../hooks/useForm';
import { useServerInfo } from '../../hooks/useServerInfo';
import { openDemo, requestCode } from '../../services/backend/signIn';
import { signIn } from '../../store/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectEndedBy } from '../../store/selectors/session';
import { colors } from '../../styles/theme';
import { AppleSignIn } from './AppleSignIn';
import { Mark } from './Mark';
import { styles } from './styles';
import { useAttempt } from './useAttempt';

interface Props {
  email: string;
  onSent(email: string): void;
}

export function EmailStep({ email, onSent }: Props) {
  const { t } = useTranslation('welcome');
  const backend = useBackend();
  const dispatch = useAppDispatch();
  const server = useServerInfo();
  const endedBy = useAppSelector(selectEndedBy);
  const demo = useAttempt(async () =>
    dispatch(signIn(await openDemo(backend), { sample: true })),
  );
  const sending = useAttempt(async (to: string) => {
    await requestCode(backend, to);
    onSent(to);
  });
  const form = useForm({
    initialValues: { email },
    schema: codeRequestSchema,
    onSave: async input => sending.start(input.email),
  });
  const failure = sending.failure ?? demo.failure;

  return (
    <WelcomePage
      lead={<Mark icon="sprout-outline" />}
      title={t('title')}
      body={t('pitch')}
      footer={
        <View style={styles.promise}>
          <Icon
            name="shield-check-outline"
            size={16}
            color={colors.secondary}
          />
          <Label variant="caption" tone="secondary" style={styles.shrink}>
            {t('noLogins')}
          </Label>
        </View>
      }>
      {endedBy && endedBy !== 'signOut' && (
        <Notice text={t(`ended.${endedBy}`)} />
      )}
      {server?.demo && (
        <>
          <Notice icon="flask-outline" text={t('demo.about')} />
          <Button
            testID="open-demo"
            label={t('demo.open')}
            busy={demo.busy}
            onPress={() => demo.start()}
          />
        </>
      )}
      <TextField
        {...form.field('email')}
        testID="email"
        label={t('email')}
        hint={t(
          server?.codeDelivery === 'email' ? 'emailHint' : 'emailHintTerminal',
        )}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => !sending.busy && form.submit()}
      />
      {failure ? <Notice tone="danger" text={failure} /> : null}
      <Button
        testID="send-code"
        variant={server?.demo ? 'secondary' : 'primary'}
        label={t('sendCode')}
        busy={sending.busy}
        onPress={form.submit}
      />
      {server?.appleSignIn && <AppleSignIn />}
    </WelcomePage>
  );
}
