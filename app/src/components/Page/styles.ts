import { StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '../../styles/theme';

export const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  gradient: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  titles: { flex: 1, alignItems: 'center' },
  title: { fontSize: 18, lineHeight: 24 },
  action: { minWidth: TOUCH_TARGET, alignItems: 'flex-end' },
  content: {
    flexGrow: 1,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
  },
  fill: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
  },
});
