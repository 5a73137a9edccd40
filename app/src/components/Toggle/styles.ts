import { StyleSheet } from 'react-native';
import { colors, radius } from '../../styles/theme';

export const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  track: {
    width: 48,
    height: 28,
    justifyContent: 'center',
    paddingHorizontal: 4,
    backgroundColor: colors.chip,
    borderColor: colors.control,
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
  trackOn: {
    alignItems: 'flex-end',
    paddingHorizontal: 1.5,
    backgroundColor: colors.ink,
    borderColor: colors.ink,
  },
  thumb: {
    width: 16,
    height: 16,
    backgroundColor: colors.control,
    borderRadius: radius.pill,
  },
  thumbOn: { width: 22, height: 22, backgroundColor: colors.mint },
});
