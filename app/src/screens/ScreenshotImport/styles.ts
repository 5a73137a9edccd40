import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';

export const styles = StyleSheet.create({
  content: { gap: space.lg },
  preview: { width: '100%', height: 260 },
  facts: { alignItems: 'center', gap: space.md },
});
