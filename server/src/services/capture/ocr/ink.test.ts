import { expect, test } from 'vitest';
import { keepInk } from './ink';

test('text survives on any ground, while bands and rules go', () => {
  const [width, height] = [32, 12];
  const data = new Uint8Array(width * height).fill(255);
  data.fill(20, 0, width * 3);
  data.fill(120, width * 9, width * 10);
  for (let y = 3; y < 9; y++) {
    data[y * width + 30] = 0;
  }
  const [onBand, onPage] = [width + 4, width * 6 + 4];
  data[onBand] = 255;
  data[onPage] = 0;

  keepInk({ data, width, height });
  expect([...data.keys()].filter(at => data[at] < 255)).toEqual([
    onBand,
    onPage,
  ]);
});
