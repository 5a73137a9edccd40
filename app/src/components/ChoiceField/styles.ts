import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: '30%',
    maxWidth: '100%',
    paddingHorizontal: 6,
    backgroundColor: colors.chip,
    borderRadius: radius.button,
  },
  chosen: { backgroundColor: colors.ink },
  label: { flexShrink: 1 },
});
