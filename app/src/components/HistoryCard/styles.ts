import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET } from '../../styles/theme';

export const styles = StyleSheet.create({
  card: { paddingTop: 6, paddingBottom: space.md },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET,
  },
  titles: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 2 },
});
