import { StyleSheet } from 'react-native';
import { colors, space, TOUCH_TARGET } from '../../styles/theme';

export const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: { zIndex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  figure: { maxWidth: '100%' },
  aside: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    marginBottom: -space.sm,
  },
  loading: { padding: space.gutter },
});
