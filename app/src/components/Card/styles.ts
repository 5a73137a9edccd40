import { StyleSheet } from 'react-native';
import { colors, radius, shadow, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    boxShadow: shadow,
  },
  padded: { padding: space.lg },
});
