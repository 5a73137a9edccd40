import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';

export const styles = StyleSheet.create({
  chosen: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1 },
  search: { gap: space.xs },
  hits: { marginHorizontal: -space.lg },
  byHand: { alignSelf: 'flex-start' },
});
