import { StyleSheet } from 'react-native';
import { colors, radius, shadow, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  list: { flex: 1, marginTop: -radius.header },
  header: { paddingTop: radius.header, paddingHorizontal: space.gutter },
  // Clear of a floating button.
  footer: { paddingBottom: 88, paddingHorizontal: space.gutter },
  title: {
    marginTop: -space.sm,
    marginBottom: -space.xs,
    paddingHorizontal: space.gutter,
  },
  slice: { overflow: 'hidden', paddingHorizontal: space.gutter },
  firstSlice: { paddingTop: space.xs },
  lastSlice: { paddingBottom: space.sm },
  shade: {
    position: 'absolute',
    top: -space.xxl,
    bottom: -space.xxl,
    left: space.gutter,
    right: space.gutter,
    backgroundColor: colors.card,
    borderRadius: radius.card,
    boxShadow: shadow,
  },
  firstShade: { top: space.xs },
  lastShade: { bottom: space.sm },
  firstFace: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastFace: {
    overflow: 'hidden',
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
