import { Refusal } from '@pit/core/refusal';

const FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXELS = 50;
const SENT_SIZE = { width: 2000, height: 4000 };

const notAnImage = () =>
  new Refusal(
    'unreadable',
    'That file is damaged, or is not a JPEG, PNG or WebP image.',
  );

/** An upright JPEG of bounded size that holds the pixels and nothing else. */
export async function cleanImage(upload: Buffer): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  try {
    // The header alone is read until the size has passed.
    const image = sharp(upload, { limitInputPixels: false });
    const { format, width, height } = await image.metadata();
    if (!FORMATS.includes(format)) {
      throw notAnImage();
    }
    if (width * height > MAX_MEGAPIXELS * 1e6) {
      throw new Refusal(
        'too_large',
        `That image has more than ${MAX_MEGAPIXELS} megapixels.`,
      );
    }
    return await image
      .autoOrient()
      .resize({ ...SENT_SIZE, fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
      .toBuffer();
  } catch (error) {
    throw error instanceof Refusal ? error : notAnImage();
  }
}
