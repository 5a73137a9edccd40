/** A ring in a square of `size`, shared by every way of drawing one. */
export function ringOf(size: number, stroke: number) {
  const centre = size / 2;
  const radius = centre - stroke / 2;
  const pointAt = (percent: number) => {
    const angle = (percent / 100) * 2 * Math.PI;
    const x = centre + radius * Math.sin(angle);
    const y = centre - radius * Math.cos(angle);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };

  /** An SVG path, clockwise from the top. Past 100 the ring is simply full. */
  function arc(fromPercent: number, toPercent: number): string | null {
    const end = Math.min(toPercent, 100);
    if (!(end > fromPercent)) {
      return null;
    }
    // In two halves, since one arc cannot end where it starts.
    const halves = [(fromPercent + end) / 2, end].map(
      at => `A${radius} ${radius} 0 0 1 ${pointAt(at)}`,
    );
    return `M${pointAt(fromPercent)}${halves.join('')}`;
  }

  return { centre, radius, arc };
}

export interface RingProps {
  percent: number;
  size: number;
  stroke: number;
}
