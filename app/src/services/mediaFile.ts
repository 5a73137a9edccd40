import { removeFile } from './files';
import type { Media } from './media';

/** A temporary file as an upload, which React Native streams from the disk. */
export const mediaAt = (path: string, name: string, type: string): Media => {
  const uri = `file://${path}`;
  return {
    uri,
    appendTo: (form, field) =>
      form.append(field, { uri, name, type } as unknown as Blob),
    // What cannot be removed now goes with the folder at the next launch.
    release: () => removeFile(path).catch(() => {}),
  };
};
