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
  },
  unit: { paddingRight: space.md },
});

/** The box shows the focus. Outside the sheet, it outranks the page's own rule. */
export const noOutline = { outlineWidth: 0 };
