import {
  MediaFailure,
  SENT_IMAGE,
  type ImageSource,
  type Media,
} from './media';
import { mediaOf } from './mediaBlob.web';

function choose(source: ImageSource): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  if (source === 'camera') {
    input.setAttribute('capture', 'environment');
  }
  return new Promise(resolve => {
    input.oncancel = input.onchange = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** Drawing keeps the pixels alone, so no metadata survives. */
async function downscale(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    SENT_IMAGE.width / bitmap.width,
    SENT_IMAGE.height / bitmap.height,
  );
  const [width, height] = [bitmap.width * scale, bitmap.height * scale];
  const canvas = new OffscreenCanvas(Math.ceil(width), Math.ceil(height));
  const pen = canvas.getContext('2d');
  if (pen) {
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, canvas.width, canvas.height);
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(bitmap, 0, 0, width, height);
  }
  bitmap.close();
  return canvas.convertToBlob({
    type: 'image/jpeg',
    quality: SENT_IMAGE.quality / 100,
  });
}

export async function pickImage(source: ImageSource): Promise<Media | null> {
  const file = await choose(source);
  try {
    return file ? mediaOf(await downscale(file)) : null;
  } catch {
    throw new MediaFailure('imageUnreadable');
  }
}
