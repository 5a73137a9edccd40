import { StyleSheet } from 'react-native';
import { colors, COLUMN_WIDTH, radius, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  hidden: { display: 'none' },
  card: {
    width: COLUMN_WIDTH - 3 * space.gutter,
    maxWidth: '90%',
    maxHeight: '85%',
    padding: 0,
    backgroundColor: colors.card,
    borderRadius: radius.sheet,
  },
  inside: { flexShrink: 1, alignItems: 'stretch', padding: 0 },
  content: { gap: space.md, padding: space.gutter },
  snackbar: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    bottom: 90,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    backgroundColor: colors.snackbar,
    borderRadius: radius.input,
  },
  message: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
  action: { justifyContent: 'center', paddingHorizontal: space.lg },
});
