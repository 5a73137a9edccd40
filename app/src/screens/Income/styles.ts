import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';

export const styles = StyleSheet.create({
  top: { gap: space.sm, paddingTop: space.lg },
  yearly: { flexDirection: 'row', alignItems: 'center' },
  empty: { marginVertical: space.sm },
});
