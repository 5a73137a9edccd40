import path from 'node:path';
import type { Word } from './cells';
import { keepInk, type GreyImage } from './ink';
import { mergeLanguages } from './mergeLanguages';

/** Each model's data, and the size in pixels at which it reads a screen best. */
const LANGUAGES = {
  eng: { load: () => import('@tesseract.js-data/eng'), width: 2000 },
  chi_sim: { load: () => import('@tesseract.js-data/chi_sim'), width: 1500 },
};

const TALLEST_RATIO = 2.5;

async function inkOf(jpeg: Buffer): Promise<GreyImage> {
  const { default: sharp } = await import('sharp');
  const { data, info } = await sharp(jpeg)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const image = { data, width: info.width, height: info.height };
  keepInk(image);
  return image;
}

async function pageOf({ data, ...size }: GreyImage, width: number) {
  const { default: sharp } = await import('sharp');
  return sharp(data, { raw: { ...size, channels: 1 } })
    .resize({ width, height: width * TALLEST_RATIO, fit: 'inside' })
    .greyscale()
    .png({ compressionLevel: 1 })
    .toBuffer();
}

/** Each reading has its own thread, which ends with it and keeps nothing. */
async function readLines(
  ink: GreyImage,
  language: keyof typeof LANGUAGES,
  signal: AbortSignal,
): Promise<Word[][]> {
  const { default: tesseract } = await import('tesseract.js');
  const { load, width } = LANGUAGES[language];
  const { langPath } = (await load()).default;
  const page = await pageOf(ink, width);
  const scale = LANGUAGES.eng.width / width;
  signal.throwIfAborted();
  const worker = await tesseract.createWorker(
    language,
    tesseract.OEM.LSTM_ONLY,
    {
      // The small models lie beside the ones that the package points at.
      langPath: path.join(langPath, '..', '4.0.0_best_int'),
      cacheMethod: 'none',
      // Without a handler, a failed job also throws outside its promise.
      errorHandler: () => {},
    },
  );
  try {
    await worker.setParameters({
      tessedit_pageseg_mode: tesseract.PSM.SINGLE_BLOCK,
      user_defined_dpi: '300',
      // Its own file system's, which keeps its chatter out of the log.
      debug_file: '/dev/null',
    });
    signal.throwIfAborted();
    const { data } = await new Promise<Tesseract.RecognizeResult>(
      (resolve, reject) => {
        signal.addEventListener('abort', () => reject(signal.reason));
        worker.recognize(page, {}, { blocks: true }).then(resolve, reject);
      },
    );
    return (data.blocks ?? [])
      .flatMap(block => block.paragraphs)
      .flatMap(paragraph => paragraph.lines)
      .map(line =>
        line.words.map(({ text, confidence, bbox }) => ({
          text,
          confidence,
          left: bbox.x0 * scale,
          right: bbox.x1 * scale,
          top: bbox.y0 * scale,
          bottom: bbox.y1 * scale,
        })),
      );
  } finally {
    await worker.terminate();
  }
}

/** The words of an image, line by line, in English or simplified Chinese. */
export async function recognize(
  jpeg: Buffer,
  signal: AbortSignal,
): Promise<Word[][]> {
  const ink = await inkOf(jpeg);
  const [latin, chinese] = await Promise.all([
    readLines(ink, 'eng', signal),
    readLines(ink, 'chi_sim', signal),
  ]);
  return mergeLanguages(latin, chinese);
}
