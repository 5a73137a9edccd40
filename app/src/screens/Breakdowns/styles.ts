import { StyleSheet } from 'react-native';
import { colors, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  top: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  summary: { gap: space.xs, padding: space.gutter },
  bar: { marginTop: space.md },
  title: {
    marginTop: -space.sm,
    marginBottom: -space.xs,
    paddingHorizontal: space.gutter,
  },

  footnote: { marginTop: space.sm, paddingHorizontal: space.xxl },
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
