import { Platform } from 'react-native';
import Share from 'react-native-share';
import { removeFile, temporaryPath, writeText } from './files';

export interface OutgoingFile {
  name: string;
  mediaType: string;
  text: string;
}

/** Android answers when an app is chosen, before that app has read the file. */
const ANDROID_READING_MS = 5 * 60_000;

/** Opens the share sheet. False when the user closed it without sharing. */
export async function shareFile(file: OutgoingFile): Promise<boolean> {
  const path = await temporaryPath(file.name);
  let stillRead = false;
  try {
    await writeText(path, file.text);
    const { success } = await Share.open({
      url: `file://${path}`,
      type: file.mediaType,
      failOnCancel: false,
    });
    stillRead = Platform.OS === 'android';
    return success;
  } finally {
    if (stillRead) {
      setTimeout(() => removeFile(path), ANDROID_READING_MS);
    } else {
      await removeFile(path);
    }
  }
}
