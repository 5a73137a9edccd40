import { StyleSheet } from 'react-native';
import { colors, shadow, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.md,
    paddingTop: 6,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 25,
  },
});
