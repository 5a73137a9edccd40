import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET } from '../../styles/theme';

export const styles = StyleSheet.create({
  box: { gap: space.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
  },
  text: { flex: 1 },
});
