import { Modal, Platform, ScrollView } from 'react-native';
import type { OpenDialog } from '../../hooks/useDialog';
import { DialogButtons } from '../DialogButtons';
import { Label } from '../Label';
import { Alert } from './Alert';
import { styles } from './styles';
import { useKeyboardHeight } from './useKeyboardHeight';

const inBrowser = Platform.OS === 'web';

export function Dialog({ dialog }: { dialog: OpenDialog }) {
  const { title, message, content, choices, dismiss } = dialog;
  const keyboardHeight = useKeyboardHeight();
  const modal = {
    visible: true,
    transparent: true,
    statusBarTranslucent: true,
    navigationBarTranslucent: true,
    onRequestClose: dismiss,
    'aria-label': title,
  };
  const alert = (
    <Alert
      show
      useNativeDriver={!inBrowser}
      closeOnTouchOutside={false}
      modalProps={modal}
      alertContainerStyle={[styles.scrim, { paddingBottom: keyboardHeight }]}
      overlayStyle={styles.hidden}
      contentContainerStyle={styles.card}
      contentStyle={styles.inside}
      actionContainerStyle={styles.hidden}
      customView={
        <ScrollView
          testID="dialog"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          <Label role="heading" variant="heading">
            {title}
          </Label>
          {message ? (
            <Label variant="small" tone="secondary">
              {message}
            </Label>
          ) : null}
          {content}
          {choices && <DialogButtons {...choices} onCancel={dismiss} />}
        </ScrollView>
      }
    />
  );
  // The library makes a modal only on phones. A browser needs one for focus.
  return inBrowser ? <Modal {...modal}>{alert}</Modal> : alert;
}
