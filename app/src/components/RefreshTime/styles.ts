import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';

export const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
  },
  text: { flexShrink: 1 },
});
