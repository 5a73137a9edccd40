import RNFS from 'react-native-fs';

/** Private to the app, left out of device backups, and open to the share sheet. */
const FOLDER = `${RNFS.CachesDirectoryPath}/temporary`;

/** Where to write a file that `removeTemporaryFiles` will find. */
export async function temporaryPath(name: string): Promise<string> {
  await RNFS.mkdir(FOLDER);
  return `${FOLDER}/${name}`;
}

export async function removeFile(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

export const removeTemporaryFiles = (): Promise<void> => removeFile(FOLDER);
