import { StyleSheet } from 'react-native';
import { radius, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  plan: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.card,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  planTexts: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  notice: { marginTop: space.md },
  proBadge: {
    borderRadius: radius.pill,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
  },
  nested: { paddingLeft: space.xxl },
  status: { paddingHorizontal: space.lg, paddingBottom: space.md },
  account: { gap: space.md, paddingTop: space.gutter },
  accountButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  accountButton: { flexGrow: 1, flexBasis: 140 },
  zones: { flex: 1, gap: space.sm },
});
