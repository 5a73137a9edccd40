import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../styles/theme';

export const PLOT_HEIGHT = 96;

export const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: 2,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  lastEntry: { marginLeft: 'auto' },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  plot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    height: PLOT_HEIGHT,
    marginTop: space.md,
  },
  column: { flex: 1, alignItems: 'center' },
  bar: {
    flexDirection: 'column-reverse',
    gap: 1,
    width: '68%',
    minHeight: 3,
    overflow: 'hidden',
    backgroundColor: colors.chip,
    borderRadius: 4,
  },
  part: { flexBasis: 1 },
  line: { position: 'absolute', left: 0, right: 0, marginBottom: -1 },
  months: { flexDirection: 'row', marginTop: 6 },
  month: { flex: 1 },
});
