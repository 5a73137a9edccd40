import { StyleSheet } from 'react-native';
import { radius } from '../../styles/theme';

export const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
