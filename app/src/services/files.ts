import RNFS from 'react-native-fs';

/** Private to the app, left out of device backups, and open to the share sheet. */
const FOLDER = `${RNFS.CachesDirectoryPath}/temporary`;

const SLICE_CHARACTERS = 250_000;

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

/** For the `file://` address of a copy that a picker made. */
export const removeFileAt = (uri: string): Promise<void> =>
  removeFile(decodeURIComponent(uri.replace('file://', '')));

/**
 * The library encodes in JavaScript, with an array entry for each character,
 * so a large export is handed to it in slices.
 */
export async function writeText(path: string, text: string): Promise<void> {
  await RNFS.writeFile(path, '', 'utf8');
  for (let start = 0; start < text.length;) {
    let end = start + SLICE_CHARACTERS;
    // It throws on half of a surrogate pair.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) {
      end += 1;
    }
    await RNFS.appendFile(path, text.slice(start, end), 'utf8');
    start = end;
  }
}

export const removeTemporaryFiles = (): Promise<void> => removeFile(FOLDER);
