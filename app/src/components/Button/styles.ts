import { StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '../../styles/theme';

export const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  small: {
    gap: space.xs,
    minHeight: 36,
    marginVertical: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.ink },
  secondary: {
    backgroundColor: colors.card,
    borderColor: colors.rule,
    borderWidth: 1,
  },
  quiet: { backgroundColor: colors.chip },
  text: { minHeight: TOUCH_TARGET },
  danger: { backgroundColor: colors.danger },
  disabled: { opacity: 0.4 },
});
