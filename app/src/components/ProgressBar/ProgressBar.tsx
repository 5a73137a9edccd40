import { View } from 'react-native';
import { colors } from '../../styles/theme';
import { styles } from './styles';

interface Props {
  /** From 0 to 100; more draws a full bar. */
  percent: string | number | null;
  /** What a screen reader says. */
  label: string;
  color?: string;
  height?: number;
}

export function ProgressBar({
  percent,
  label,
  color = colors.ink,
  height = 6,
}: Props) {
  const filled = Math.min(100, Math.max(0, Number(percent)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(filled)}
      style={[styles.track, { height }]}>
      <View
        style={[styles.fill, { width: `${filled}%`, backgroundColor: color }]}
      />
    </View>
  );
}
