import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingTop: space.sm },
  top: { gap: space.md },
  summary: { gap: space.xs, padding: space.gutter },
  bar: { marginTop: space.md },
  row: { backgroundColor: colors.card },
  firstRow: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  untitled: { height: space.md },
  footnote: { marginTop: space.lg, paddingHorizontal: space.sm },
  coverage: { gap: space.lg, paddingTop: space.xl },
  milestones: { flexDirection: 'row' },
  track: { position: 'absolute', top: 7, left: 0, right: 20 },
  // Each quarter ends at its milestone, whose mark is centred on that end.
  marks: { flex: 1, flexDirection: 'row', marginRight: 20 },
  quarter: { flex: 1, alignItems: 'flex-end' },
  milestone: {
    width: 52,
    alignItems: 'center',
    gap: space.xs,
    marginRight: -26,
  },
  mark: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.control,
    backgroundColor: colors.card,
  },
  reached: { borderColor: colors.ink, backgroundColor: colors.ink },
});
