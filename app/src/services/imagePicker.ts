import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { removeFileAt, temporaryPath } from './files';
import { newId } from './ids';
import {
  MediaFailure,
  SENT_IMAGE,
  type ImageSource,
  type Media,
} from './media';
import { mediaAt } from './mediaFile';

const REASONS = {
  permission: 'imageDenied',
  camera_unavailable: 'noCamera',
  others: 'imageUnreadable',
} as const;

/** On Android, a file manager may hand over the user's own file. */
const isPickersCopy = (uri: string) =>
  Platform.OS === 'ios' || uri.includes('/rn_image_picker_lib_temp_');

async function downscale(uri: string): Promise<Media> {
  const { width, height, quality } = SENT_IMAGE;
  const keepMetadata = false;
  const resized = await ImageResizer.createResizedImage(
    uri,
    width,
    height,
    'JPEG',
    quality,
    0,
    null,
    keepMetadata,
    { mode: 'contain', onlyScaleDown: true },
  );
  const path = await temporaryPath(`${newId()}.jpg`);
  await RNFS.moveFile(resized.path, path);
  return mediaAt(path, 'screenshot.jpg', 'image/jpeg');
}

/** A downscaled JPEG with no metadata, or null if the user backs out. */
export async function pickImage(source: ImageSource): Promise<Media | null> {
  const { errorCode, assets } = await (source === 'camera'
    ? launchCamera({ mediaType: 'photo', saveToPhotos: false })
    : launchImageLibrary({ mediaType: 'photo', selectionLimit: 1 }));
  if (errorCode) {
    throw new MediaFailure(REASONS[errorCode]);
  }
  const uri = assets?.[0]?.uri;
  if (!uri) {
    return null;
  }
  try {
    return await downscale(uri);
  } catch {
    throw new MediaFailure('imageUnreadable');
  } finally {
    if (isPickersCopy(uri)) {
      await removeFileAt(uri);
    }
  }
}
