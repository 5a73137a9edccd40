import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';

export const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { gap: space.md, padding: space.gutter },
  card: { gap: space.lg },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  right: { marginLeft: 'auto', alignItems: 'flex-end' },
  ends: { marginTop: -space.sm, marginBottom: space.xs },
});
