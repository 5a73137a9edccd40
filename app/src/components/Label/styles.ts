import { StyleSheet } from 'react-native';
import { colors, fonts } from '../../styles/theme';

export const styles = StyleSheet.create({
  amount: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  regular: { fontFamily: fonts.regular },
  medium: { fontFamily: fonts.medium },
  semiBold: { fontFamily: fonts.semiBold },
  bold: { fontFamily: fonts.bold },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

export const tones = StyleSheet.create({
  ink: { color: colors.ink },
  secondary: { color: colors.secondary },
  secondaryOnGradient: { color: colors.secondaryOnGradient },
  gain: { color: colors.gain },
  danger: { color: colors.danger },
  warning: { color: colors.warning },
  onInk: { color: colors.onInk },
  accentOnInk: { color: colors.accentOnInk },
});
