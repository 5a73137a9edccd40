import RNFS from 'react-native-fs';

/** Private to the app, left out of device backups, and open to the share sheet. */
const FOLDER = `${RNFS.CachesDirectoryPath}/exports`;

/** Gives the file's path. */
export async function writeTemporaryFile(
  name: string,
  text: string,
): Promise<string> {
  await RNFS.mkdir(FOLDER);
  const path = `${FOLDER}/${name}`;
  await RNFS.writeFile(path, text, 'utf8');
  return path;
}

export async function removeFile(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

export const removeTemporaryFiles = (): Promise<void> => removeFile(FOLDER);
