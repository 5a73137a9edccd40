import { StyleSheet } from 'react-native';
import { colors, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 60,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  divider: {
    position: 'absolute',
    top: 0,
    left: space.lg,
    right: space.lg,
    height: 1,
    backgroundColor: colors.rule,
  },
  // A long amount drops below the name rather than squeezing it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  main: { flexGrow: 1, flexShrink: 1, flexBasis: 96, gap: 2 },
  wideMain: { flexBasis: 150 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  title: { flexShrink: 1, fontSize: 15, lineHeight: 20 },
  values: { maxWidth: '100%', gap: 2 },
});
