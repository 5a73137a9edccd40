import { StyleSheet } from 'react-native';
import { colors, radius, shadow, TOUCH_TARGET } from '../../styles/theme';

export const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: {
    backgroundColor: colors.card,
    borderRadius: radius.pill,
    boxShadow: shadow,
  },
  ink: {
    backgroundColor: colors.ink,
    borderRadius: radius.button,
    boxShadow: shadow,
  },
  disabled: { opacity: 0.4 },
});
