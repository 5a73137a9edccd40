import { StyleSheet } from 'react-native';
import { colors, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    padding: space.gutter,
    backgroundColor: colors.page,
  },
});
