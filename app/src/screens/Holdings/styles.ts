import { StyleSheet } from 'react-native';
import { radius, shadow, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  top: { paddingTop: space.sm },
  block: { marginVertical: space.sm },
  slots: { justifyContent: 'center', maxWidth: '100%' },
  floating: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.lg,
    borderRadius: radius.pill,
    boxShadow: shadow,
  },
  raised: { bottom: 88 },
  disc: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
  },
});
