type Point = readonly [x: number, y: number];

/** Room for the dot at the end of the line. */
const INSET = 6;

/** Scales points into a box and joins them with a curve that never overshoots. */
export function curveThrough(
  points: readonly Point[],
  width: number,
  height: number,
) {
  const values = points.map(([, value]) => value);
  const low = Math.min(...values);
  const rise = Math.max(...values) - low;
  const days = points.at(-1)?.[0] || 1;
  const placed = points.map(([day, value]): Point => [
    2 + (day / days) * (width - INSET - 2),
    INSET + (rise ? 1 - (value - low) / rise : 0.5) * (height - 3 * INSET),
  ]);
  const slopeFrom = (at: number) => {
    const [from, to] = [placed[at], placed[at + 1]];
    return from && to ? (to[1] - from[1]) / (to[0] - from[0] || 1) : undefined;
  };
  // Flat at a peak or a trough, else the harmonic mean of the two sides.
  const tangentAt = (at: number) => {
    const before = slopeFrom(at - 1) ?? slopeFrom(at) ?? 0;
    const after = slopeFrom(at) ?? before;
    return before * after > 0 ? (2 * before * after) / (before + after) : 0;
  };
  const line = placed
    .map(([x, y], at) => {
      const from = placed[at - 1];
      if (!from) {
        return `M${x} ${y}`;
      }
      const third = (x - from[0]) / 3;
      const numbers = [
        from[0] + third,
        from[1] + third * tangentAt(at - 1),
        x - third,
        y - third * tangentAt(at),
        x,
        y,
      ];
      return `C${numbers.map(number => number.toFixed(1)).join(' ')}`;
    })
    .join('');
  return { line, area: `${line}V${height}H2Z`, end: placed.at(-1) };
}
