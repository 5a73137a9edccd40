import {
  appleAuth,
  AppleButton,
} from '@invertase/react-native-apple-authentication';
import { Notice } from '../../components/Notice';
import { useBackend } from '../../hooks/useBackend';
import { signInWithApple } from '../../services/appleSignIn';
import { signIn } from '../../store/actions';
import { useAppDispatch } from '../../store/hooks';
import { radius } from '../../styles/theme';
import { styles } from './styles';
import { useAttempt } from './useAttempt';

/** Apple's own button, on iOS alone. */
export function AppleSignIn() {
  const backend = useBackend();
  const dispatch = useAppDispatch();
  const attempt = useAttempt(async () => {
    const session = await signInWithApple(backend);
    return session && dispatch(signIn(session));
  });
  return appleAuth.isSupported ? (
    <>
      <AppleButton
        buttonStyle={AppleButton.Style.WHITE_OUTLINE}
        buttonType={AppleButton.Type.SIGN_IN}
        cornerRadius={radius.button}
        style={styles.apple}
        onPress={() => !attempt.busy && attempt.start()}
        testID="apple-sign-in"
      />
      {attempt.failure ? <Notice tone="danger" text={attempt.failure} /> : null}
    </>
  ) : null;
}
