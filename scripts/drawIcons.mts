// Draws the app's icon at every size that the two phone projects use.
import fs from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { colors, gradients } from '../app/src/styles/theme';

const app = path.join(import.meta.dirname, '../app');
const IOS = 'ios/PassiveIncome/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const stops = gradients.button
  .map((color, index) => `<stop offset="${index / 3}" stop-color="${color}"/>`)
  .join('');

/** A sprout inside the coverage ring, on a canvas of 100 around the origin. */
const mark = (scale: number) => `
  <g transform="scale(${scale})" stroke-linecap="round" fill="none">
    <path d="M0-31A31 31 0 1 1-26.8-15.5" stroke="url(#g)" stroke-width="8"/>
    <path d="M0 16V2" stroke="${colors.accentOnInk}" stroke-width="3.5"/>
    <path d="M0 3C-1-8 5-14 16-14 17-4 11 3 0 3ZM0 7C-9 7-15 2-15-7-5-7 0-2 0 7Z"
      fill="${colors.accentOnInk}"/>
  </g>`;

const tile = (corner: number) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${colors.ink}"/>${mark(1)}`;

const picture = (shapes: string, size: number) =>
  sharp(
    Buffer.from(`<svg width="${size}" height="${size}" viewBox="-50 -50 100 100">
      <linearGradient id="g" x1="0" y1="1" x2="1" y2="0">${stops}</linearGradient>
      ${shapes}</svg>`),
  );

async function save(file: string, image: Sharp) {
  fs.mkdirSync(path.dirname(path.join(app, file)), { recursive: true });
  await image.toFile(path.join(app, file));
}

// Xcode makes the smaller sizes from this one, which must have no alpha.
await save(
  `${IOS}/AppIcon.appiconset/icon.png`,
  picture(tile(0), 1024).removeAlpha(),
);
await save(`${IOS}/LaunchMark.imageset/mark.png`, picture(tile(30), 264));

for (const [density, scale] of Object.entries(DENSITIES)) {
  const drawings = {
    [`mipmap-${density}/ic_launcher`]: picture(tile(22), 48 * scale),
    [`mipmap-${density}/ic_launcher_round`]: picture(tile(50), 48 * scale),
    [`mipmap-${density}/ic_launcher_foreground`]: picture(
      mark(2 / 3),
      108 * scale,
    ),
    [`drawable-${density}/launch_mark`]: picture(tile(30), 88 * scale),
    [`drawable-${density}/ic_notification`]: picture(mark(1.3), 24 * scale),
  };
  for (const [name, image] of Object.entries(drawings)) {
    await save(`${ANDROID}/${name}.png`, image);
  }
}
