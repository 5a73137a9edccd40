import { StyleSheet } from 'react-native';
import { colors, radius } from '../../styles/theme';

export const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  empty: { backgroundColor: colors.chip },
  part: { flexBasis: 2 },
});
