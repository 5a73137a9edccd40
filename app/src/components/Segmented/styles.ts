import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  ground: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: colors.chip,
    borderRadius: radius.input,
  },
  track: { top: 0, bottom: 0 },
  compact: { top: space.sm, bottom: space.sm },
  underline: { bottom: 0, height: 1, backgroundColor: colors.rule },
  option: { justifyContent: 'center', padding: 3 },
  wide: { flex: 1 },
  underlined: {
    borderBottomWidth: 2,
    borderColor: colors.ink,
    paddingBottom: 1,
  },
  face: { paddingVertical: 9, paddingHorizontal: space.xs, borderRadius: 6 },
  compactFace: { paddingVertical: 3 },
  filled: { backgroundColor: colors.ink },
});
