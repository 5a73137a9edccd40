import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../styles/theme';

export const styles = StyleSheet.create({
  content: { gap: space.lg },
  recordCard: { alignItems: 'center', gap: space.xs },
  microphone: {
    width: 96,
    height: 96,
    marginVertical: space.md,
    borderRadius: radius.pill,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  recording: { backgroundColor: colors.danger },
  glow: { position: 'absolute', inset: 0 },
  examples: { gap: space.xs },
});
