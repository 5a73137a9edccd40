import { StyleSheet } from 'react-native';
import { colors, fonts, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: space.md,
    color: colors.ink,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { paddingRight: space.md },
});
