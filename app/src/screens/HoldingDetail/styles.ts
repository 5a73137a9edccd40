import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';

export const styles = StyleSheet.create({
  cards: { gap: space.md },
  value: { alignItems: 'center', gap: space.xs, paddingTop: space.gutter },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.sm,
    marginTop: space.sm,
  },
  note: { paddingHorizontal: space.xs, paddingTop: space.sm },
  remove: { marginTop: space.xl },
});
