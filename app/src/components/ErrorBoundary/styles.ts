import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    padding: space.gutter,
    backgroundColor: colors.page,
  },
  card: { gap: space.md, alignItems: 'center' },
  button: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  retry: { backgroundColor: colors.ink, borderRadius: radius.button },
});
