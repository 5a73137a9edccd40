import { StyleSheet } from 'react-native';
import { colors } from '../styles/theme';

export const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  seeThrough: { backgroundColor: colors.transparent },
});
