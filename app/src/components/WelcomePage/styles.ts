import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.card },
  top: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xxl,
    paddingBottom: space.xl,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  body: { maxWidth: '100%' },
  content: {
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingTop: space.xl,
  },
  fill: { flex: 1 },
  footer: {
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
  },
});
