import { codeCheckSchema } from '@pit/core/schemas/account';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { WelcomePage } from '../../components/WelcomePage';
import { useBackend } from '../../hooks/useBackend';
import { useForm } from '../../hooks/useForm';
import { useServerInfo } from '../../hooks/useServerInfo';
import { requestCode, verifyCode } from '../../services/backend/signIn';
import { signIn } from '../../store/actions';
import { useAppDispatch } from '../../store/hooks';
import { Mark } from './Mark';
import { styles } from './styles';
import { useAttempt } from './useAttempt';

interface Props {
  email: string;
  onBack(): void;
}

export function CodeStep({ email, onBack }: Props) {
  const { t } = useTranslation('welcome');
  const backend = useBackend();
  const dispatch = useAppDispatch();
  const server = useServerInfo();
  const inTerminal = server?.codeDelivery === 'terminal';
  const resending = useAttempt(() => requestCode(backend, email));
  const checking = useAttempt(async (code: string) => {
    const session = await verifyCode(backend, email, code);
    // A demo server's prices are made up for every account on it.
    await dispatch(signIn(session, { sample: server?.demo }));
  });
  const form = useForm({
    initialValues: { code: '' },
    schema: codeCheckSchema,
    toInput: ({ code }) => ({ email, code: code.replace(/\s/g, '') }),
    async onSave({ code }) {
      resending.reset();
      checking.start(code);
      return false;
    },
  });
  const code = form.field('code');

  return (
    <WelcomePage
      lead={<Mark icon={inTerminal ? 'console' : 'email-outline'} />}
      title={t('code.title')}
      body={t(inTerminal ? 'code.terminal' : 'code.sent', { email })}>
      <TextField
        {...code}
        error={code.error ?? checking.failure}
        testID="code"
        label={t('code.label')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={() => !checking.busy && form.submit()}
      />
      {resending.done && <Notice tone="success" text={t('code.resent')} />}
      {resending.failure ? (
        <Notice tone="danger" text={resending.failure} />
      ) : null}
      <Button
        testID="verify-code"
        label={t('code.verify')}
        busy={checking.busy}
        onPress={form.submit}
      />
      <View style={styles.links}>
        <Button
          small
          variant="text"
          label={t('code.resend')}
          busy={resending.busy}
          onPress={() => {
            checking.reset();
            resending.start();
          }}
        />
        <Button
          small
          variant="text"
          label={t('code.otherEmail')}
          onPress={onBack}
        />
      </View>
    </WelcomePage>
  );
}
