import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';

export const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
  },
  spinner: { width: 16, height: 16, transform: [{ scale: 0.7 }] },
  text: { flexShrink: 1 },
});
