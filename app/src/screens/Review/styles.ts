import { StyleSheet } from 'react-native';
import { colors, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  list: { gap: space.md },
  card: { gap: space.sm, paddingVertical: space.md },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginHorizontal: -space.sm,
  },
  texts: { flex: 1 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  name: { flexGrow: 1, flexBasis: '30%' },
  editor: {
    gap: space.lg,
    paddingTop: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
});
