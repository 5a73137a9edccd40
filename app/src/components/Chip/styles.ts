import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    borderRadius: radius.card,
  },
  tag: {
    backgroundColor: colors.chip,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
  },
  onGradient: {
    backgroundColor: colors.chipOnGradient,
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  white: {
    backgroundColor: colors.card,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  label: { flexShrink: 1 },
  large: { fontSize: 13 },
});
