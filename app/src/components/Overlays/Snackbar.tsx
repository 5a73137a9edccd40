import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnackbar, type Snack } from '../../hooks/useSnackbar';
import { Label } from '../Label';
import { Tappable } from '../Tappable';
import { styles } from './styles';

const SHOWN_MS = 5000;

export function Snackbar({ snack }: { snack: Snack }) {
  const { hide } = useSnackbar();
  const { bottom } = useSafeAreaInsets();
  const { message, action } = snack;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(snack.message);
    const timer = setTimeout(hide, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [snack, hide]);

  return (
    <View
      role="status"
      testID="snackbar"
      style={[styles.snackbar, { marginBottom: bottom }]}>
      <Label variant="small" tone="onInk" style={styles.message}>
        {message}
      </Label>
      {action && (
        <Tappable
          testID="snackbar-action"
          onPress={() => {
            hide();
            action.onPress();
          }}
          style={styles.action}>
          <Label variant="small" weight="bold" tone="accentOnInk">
            {action.label}
          </Label>
        </Tappable>
      )}
    </View>
  );
}
