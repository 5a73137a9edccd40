import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';

export const styles = StyleSheet.create({
  chosen: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  search: { gap: space.xs },
  hits: { marginHorizontal: -space.lg },
  byHand: { alignSelf: 'flex-start' },
});
