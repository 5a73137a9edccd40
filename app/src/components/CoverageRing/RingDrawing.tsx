import {
  Canvas,
  Circle,
  LinearGradient,
  Path,
} from '@shopify/react-native-skia';
import { colors, gradients } from '../../styles/theme';
import { ringOf, type RingProps } from './geometry';

export function RingDrawing({ percent, size, stroke }: RingProps) {
  const { centre, radius, arc } = ringOf(size, stroke);
  const path = arc(0, percent);
  const line = { style: 'stroke', strokeWidth: stroke } as const;
  return (
    <Canvas style={{ width: size, height: size }}>
      <Circle
        cx={centre}
        cy={centre}
        r={radius}
        color={colors.chip}
        {...line}
      />
      {path && (
        <Path path={path} strokeCap="round" {...line}>
          <LinearGradient
            start={{ x: 0, y: 0 }}
            end={{ x: 0, y: size }}
            colors={[...gradients.chart]}
          />
        </Path>
      )}
    </Canvas>
  );
}
