import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { colors, tints, type Tint } from '../../styles/theme';
import { ringOf } from '../CoverageRing';
import { styles } from './styles';

const SIZE = 200;
const STROKE = 20;
/** Between two parts, in percent of the ring. */
const GAP = 0.4;

interface Props {
  /** In percent of the ring. Past 100 in all, they share the full ring. */
  parts: readonly { size: string | null; tint: Tint }[];
  children: ReactNode;
}

export function Donut({ parts, children }: Props) {
  const { centre, radius, arc } = ringOf(SIZE, STROKE);
  const total = parts.reduce((sum, { size }) => sum + Number(size), 0);
  let end = 0;
  const arcs = parts.map(({ size, tint }) => {
    const start = end;
    end += (Number(size) * 100) / Math.max(100, total);
    return { tint, path: arc(start, parts.length > 1 ? end - GAP : end) };
  });
  const line = { fill: 'none', strokeWidth: STROKE };
  return (
    <View style={styles.donut}>
      <Svg aria-hidden width={SIZE} height={SIZE}>
        <Circle
          cx={centre}
          cy={centre}
          r={radius}
          stroke={colors.chip}
          {...line}
        />
        {arcs.map(
          ({ tint, path }) =>
            path && (
              <Path key={tint} d={path} stroke={tints[tint].fill} {...line} />
            ),
        )}
      </Svg>
      <View style={styles.centre}>{children}</View>
    </View>
  );
}
