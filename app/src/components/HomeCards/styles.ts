import { StyleSheet } from 'react-native';
import { radius, space, tints } from '../../styles/theme';

export const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrink: { flexShrink: 1 },
  allocation: { gap: space.md },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.xs,
    marginRight: -space.sm,
  },
  legendItem: { minWidth: '33.3%', paddingRight: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  listTitle: { paddingHorizontal: space.lg, paddingTop: space.lg },
  tiles: { flexDirection: 'row', alignItems: 'center' },
  sideTile: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -2,
    marginTop: space.lg,
    borderRadius: radius.card,
  },
  leftTile: {
    backgroundColor: tints.green.soft,
    transform: [{ rotate: '-10deg' }],
  },
  rightTile: {
    backgroundColor: tints.violet.soft,
    transform: [{ rotate: '10deg' }],
  },
  middleTile: {
    zIndex: 1,
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
  },
  promise: { marginTop: space.md },
});
