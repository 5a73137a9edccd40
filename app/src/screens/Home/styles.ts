import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';

export const styles = StyleSheet.create({
  figure: { gap: space.md, paddingTop: space.gutter, opacity: 0.7 },
  cards: { gap: space.md, paddingHorizontal: space.gutter, paddingTop: 14 },
  pair: { flexDirection: 'row', gap: space.md },
  card: { flex: 1, gap: space.xl },
});
