import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  stack: { gap: space.md },
  heading: { gap: space.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1 },
  offers: { gap: space.sm },
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.ink },
  offerTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
