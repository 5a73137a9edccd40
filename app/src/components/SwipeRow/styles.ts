import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', backgroundColor: colors.card },
  main: { flex: 1 },
  action: { justifyContent: 'center', paddingRight: space.lg },
  pill: {
    overflow: 'hidden',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.chip,
    borderRadius: radius.card,
  },
  divider: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    height: 1,
    backgroundColor: colors.rule,
  },
  behind: { width: 88 },
  delete: {
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
  pressed: { opacity: 0.6 },
});
