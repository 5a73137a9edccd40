import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  list: { paddingTop: space.sm },
  card: {
    gap: space.sm,
    marginHorizontal: space.gutter,
    marginBottom: space.lg,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  side: {
    flexGrow: 1,
    flexShrink: 1,
    gap: space.sm,
    padding: space.md,
    backgroundColor: colors.page,
    borderRadius: radius.button,
  },
  facts: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: space.sm,
  },
  fact: { minWidth: 104, maxWidth: '100%' },
});
