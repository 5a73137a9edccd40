import { StyleSheet } from 'react-native';
import { colors, radius, shadow, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  mark: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: space.xxl,
    marginBottom: space.md,
    borderRadius: radius.header,
    backgroundColor: colors.ink,
    boxShadow: shadow,
  },
  apple: { alignSelf: 'stretch', height: 52 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  promise: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  shrink: { flexShrink: 1 },
});
