import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';

export const styles = StyleSheet.create({
  section: { marginTop: -space.sm, marginBottom: space.sm },
});
