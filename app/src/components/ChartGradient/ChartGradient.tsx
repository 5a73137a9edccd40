import { LinearGradient, Stop } from 'react-native-svg';
import { gradients } from '../../styles/theme';

interface Props {
  id: string;
  /** Where it ends, in the drawing's own units. It starts at the origin. */
  x2: number;
  y2: number;
}

export function ChartGradient(props: Props) {
  return (
    <LinearGradient gradientUnits="userSpaceOnUse" x1={0} y1={0} {...props}>
      {gradients.chart.map((color, at, all) => (
        <Stop key={color} offset={at / (all.length - 1)} stopColor={color} />
      ))}
    </LinearGradient>
  );
}
