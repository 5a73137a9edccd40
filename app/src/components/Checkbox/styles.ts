import { StyleSheet } from 'react-native';
import { colors, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  bare: { justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.control,
    borderWidth: 2,
    borderRadius: 6,
  },
  ticked: { backgroundColor: colors.ink, borderColor: colors.ink },
  texts: { flex: 1 },
});
