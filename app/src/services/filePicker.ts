import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { removeFileAt } from './files';

export interface PickedFile {
  name: string;
  /** In bytes, where the system tells. */
  size: number | null;
  /** Adds the file to an upload, without reading it into the app's memory. */
  appendTo(form: FormData, field: string): void;
  /** Removes the copy that the system made for the app, never the original. */
  release(): Promise<void>;
}

/** Any file may be picked, since mail and chat apps lose a file's type. */
export async function pickFile(): Promise<PickedFile | null> {
  try {
    const [picked] = await pick({ mode: 'import' });
    const name = picked.name ?? 'export.json';
    return {
      name,
      size: picked.size,
      appendTo: (form, field) =>
        form.append(field, {
          uri: picked.uri,
          name,
          type: 'application/octet-stream',
        } as unknown as Blob),
      async release() {
        if (Platform.OS === 'ios') {
          await removeFileAt(picked.uri);
        }
      },
    };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}
