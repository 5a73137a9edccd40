import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';

export const styles = StyleSheet.create({
  ways: { marginHorizontal: -space.lg, marginBottom: space.sm },
});
