import { StyleSheet } from 'react-native';
import { radius, space, tints } from '../../styles/theme';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.input,
  },
  chosen: { backgroundColor: tints.green.soft },
  code: { minWidth: 44 },
  label: { flex: 1, minWidth: 0 },
});
