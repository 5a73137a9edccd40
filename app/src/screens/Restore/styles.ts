import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';

export const styles = StyleSheet.create({
  stack: { gap: space.md },
  summary: { paddingHorizontal: space.gutter },
  list: {
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
  remark: { paddingHorizontal: space.xs, paddingTop: space.sm },
  holding: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  way: { flexGrow: 1 },
  ways: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingTop: space.sm,
  },
});
