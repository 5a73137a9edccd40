import { useWindowDimensions } from 'react-native';
import {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
  Svg,
} from 'react-native-svg';
import type { ChartWords } from '../../i18n/homeWords';
import { colors, COLUMN_WIDTH, gradients, space } from '../../styles/theme';
import { curveThrough } from './curve';

const HEIGHT = 72;

export function HistoryLine({ points }: Pick<ChartWords, 'points'>) {
  const width =
    Math.min(useWindowDimensions().width, COLUMN_WIDTH) -
    2 * (space.gutter + space.lg);
  const { line, area, end } = curveThrough(points, width, HEIGHT);
  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${width} ${HEIGHT}`}
      preserveAspectRatio="none">
      <Defs>
        <LinearGradient
          id="history"
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={width}
          y2={0}>
          {gradients.chart.map((color, at, { length }) => (
            <Stop key={color} offset={at / (length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
        <LinearGradient id="under" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.mint} stopOpacity={0.32} />
          <Stop offset={1} stopColor={colors.mint} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={area} fill="url(#under)" />
      <Path
        d={line}
        fill="none"
        stroke="url(#history)"
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      {end && (
        <Circle
          cx={end[0]}
          cy={end[1]}
          r={4.5}
          fill={colors.ink}
          stroke={colors.card}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
