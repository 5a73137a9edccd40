import { colors, gradients } from '../../styles/theme';
import { ringOf, type RingProps } from './geometry';

/**
 * The same ring in the browser's own SVG. Skia would cost a browser 3 MB, and
 * react-native-svg would hold up the first frame.
 */
export function RingDrawing({ percent, size, stroke }: RingProps) {
  const { centre, radius, arc } = ringOf(size, stroke);
  const path = arc(0, percent);
  return (
    <svg width={size} height={size} fill="none" strokeWidth={stroke}>
      <linearGradient id="ring" gradientUnits="userSpaceOnUse" x2={0} y2={size}>
        {gradients.chart.map((color, at, { length }) => (
          <stop key={color} offset={at / (length - 1)} stopColor={color} />
        ))}
      </linearGradient>
      <circle cx={centre} cy={centre} r={radius} stroke={colors.chip} />
      {path && <path d={path} stroke="url(#ring)" strokeLinecap="round" />}
    </svg>
  );
}
