import path from 'node:path';
import sharp from 'sharp';

const FONT = path.resolve(
  'node_modules/@expo-google-fonts/commissioner/500Medium/Commissioner_500Medium.ttf',
);

export const THREE_POSITIONS = [
  ['TSLA', '14 shares', '$3,516.80'],
  ['SPY', '102.25 shares', '$28,645.34'],
  ['PEP', '2,300 shares', '$51,543.00'],
];

/** A made-up broker screen: each row has a title, a line below it and a value. */
export async function drawScreen(rows: string[][], { dark = false } = {}) {
  const ink = dark ? '#f2f2f2' : '#111111';
  const write = async (
    text: string,
    left: number,
    top: number,
    tone = ink,
  ) => ({
    input: await sharp({
      text: {
        text: `<span foreground="${tone}">${text}</span>`,
        font: 'Commissioner Medium 36',
        fontfile: FONT,
        rgba: true,
      },
    })
      .png()
      .toBuffer(),
    left,
    top,
  });
  const texts = await Promise.all([
    write('Portfolio', 50, 60),
    ...rows.flatMap(([title = '', below = '', value = ''], index) => [
      write(title, 50, 220 + index * 160),
      write(below, 50, 268 + index * 160, '#85898f'),
      write(value, 720, 220 + index * 160),
    ]),
  ]);
  const background = dark ? '#101216' : '#ffffff';
  return sharp({ create: { width: 980, height: 900, channels: 3, background } })
    .composite(texts)
    .png()
    .toBuffer();
}

/** A WAV file of silence. */
export function silence(seconds: number) {
  const rate = 8000;
  const header = Buffer.alloc(44);
  header.write('RIFF....WAVEfmt ', 0);
  header.writeUInt32LE(36 + rate * seconds, 4);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(rate, 24);
  header.writeUInt32LE(rate, 28);
  header.writeUInt16LE(1, 32);
  header.writeUInt16LE(8, 34);
  header.write('data', 36);
  header.writeUInt32LE(rate * seconds, 40);
  return Buffer.concat([header, Buffer.alloc(rate * seconds, 128)]);
}

export function formWith(name: string, bytes: Uint8Array, fields = {}) {
  const form = new FormData();
  Object.entries<string>(fields).forEach(field => form.set(...field));
  form.set(name, new Blob([new Uint8Array(bytes)]), 'upload');
  return form;
}
