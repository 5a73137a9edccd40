import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  stack: { gap: space.md },
  figure: { gap: space.xs },
  warning: { alignSelf: 'stretch', marginTop: space.sm },
  code: {
    padding: space.md,
    letterSpacing: 4,
    backgroundColor: colors.chip,
    borderRadius: radius.button,
  },
});
