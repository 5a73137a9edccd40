import { StyleSheet } from 'react-native';
import { colors, space, TOUCH_TARGET } from '../../styles/theme';

export const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  cards: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: 14,
    paddingBottom: space.xl,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  shrink: { flexShrink: 1 },
  status: {
    alignContent: 'center',
    minHeight: TOUCH_TARGET,
    marginTop: -space.xs,
    marginBottom: -space.sm,
  },
  // Level with the refresh time beside it, and close above it when that wraps.
  statusChip: { alignSelf: 'flex-start', marginTop: 7, marginBottom: -7 },
  pair: { flexDirection: 'row', gap: space.md },
  stacked: { flexDirection: 'column' },
  half: { flex: 1 },
  figureCard: { justifyContent: 'space-between', gap: space.sm, padding: 14 },
  cardTitle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  besideRing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    rowGap: space.xs,
  },
  spending: { flexGrow: 1, flexShrink: 1 },
});
