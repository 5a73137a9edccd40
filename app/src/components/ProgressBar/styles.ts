import { StyleSheet } from 'react-native';
import { colors, radius } from '../../styles/theme';

export const styles = StyleSheet.create({
  track: {
    backgroundColor: colors.chip,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.pill },
});
