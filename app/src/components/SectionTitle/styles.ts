import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';

export const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.xs,
    paddingTop: space.gutter,
    paddingBottom: space.sm,
  },
  text: { flexShrink: 1 },
  large: { fontSize: 18, lineHeight: 24 },
});
