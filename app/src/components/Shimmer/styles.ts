import { StyleSheet } from 'react-native';
import { radius } from '../../styles/theme';

export const styles = StyleSheet.create({
  box: { borderRadius: radius.input, overflow: 'hidden' },
});
