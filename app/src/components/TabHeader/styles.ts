import { StyleSheet } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../styles/theme';

export const styles = StyleSheet.create({
  header: {
    paddingHorizontal: space.gutter,
    paddingBottom: space.gutter,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    marginBottom: space.md,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  action: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    maxWidth: '60%',
  },
});
