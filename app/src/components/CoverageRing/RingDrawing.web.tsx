import { Circle, Defs, Path, Svg } from 'react-native-svg';
import { colors } from '../../styles/theme';
import { ChartGradient } from '../ChartGradient';
import { ringOf, type RingProps } from './geometry';

/** Skia would cost a browser 3 MB, so here the same ring is an SVG. */
export function RingDrawing({ percent, size, stroke }: RingProps) {
  const { centre, radius, arc } = ringOf(size, stroke);
  const path = arc(0, percent);
  const line = { fill: 'none', strokeWidth: stroke };
  return (
    <Svg width={size} height={size}>
      <Defs>
        <ChartGradient id="ring" x2={0} y2={size} />
      </Defs>
      <Circle
        cx={centre}
        cy={centre}
        r={radius}
        stroke={colors.chip}
        {...line}
      />
      {path && (
        <Path d={path} stroke="url(#ring)" strokeLinecap="round" {...line} />
      )}
    </Svg>
  );
}
