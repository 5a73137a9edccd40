/** One byte a pixel, row by row. */
export interface GreyImage {
  data: Uint8Array;
  width: number;
  height: number;
}

/** Differences from the ground between these two become white to black. */
const FAINT = 12;
const FULL = 185;

function medianOf(row: Uint8Array): number {
  const counts = new Uint32Array(256);
  for (const value of row) {
    counts[value] = (counts[value] ?? 0) + 1;
  }
  let seen = 0;
  return counts.findIndex(count => (seen += count) * 2 >= row.length);
}

/** No letter is this tall, so such a stroke is a rule or a border. */
function eraseUprights({ data, width, height }: GreyImage): void {
  const tallest = width / 8;
  const runs = new Uint32Array(width);
  for (let y = 0; y <= height; y++) {
    for (let x = 0; x < width; x++) {
      const run = runs[x] ?? 0;
      const inked = (data[y * width + x] ?? 255) < 224;
      runs[x] = inked ? run + 1 : 0;
      for (let back = !inked && run > tallest ? run : 0; back > 0; back--) {
        data[(y - back) * width + x] = 255;
      }
    }
  }
}

/**
 * Leaves dark text on white, in place. Each row of pixels is measured against
 * its own ground, so dark screens, header bands and a table's rules all go.
 */
export function keepInk(image: GreyImage): void {
  const { data, width } = image;
  const shades = Uint8ClampedArray.from(
    { length: 256 },
    (_, difference) => (255 * (FULL - difference)) / (FULL - FAINT),
  );
  for (let start = 0; start < data.length; start += width) {
    const row = data.subarray(start, start + width);
    const ground = medianOf(row);
    for (let x = 0; x < width; x++) {
      row[x] = shades[Math.abs((row[x] ?? ground) - ground)] ?? 0;
    }
  }
  eraseUprights(image);
}
