import type { OutgoingFile } from './share';

/** Long enough for the browser to start the download. */
const KEEP_MS = 60_000;

export async function shareFile(file: OutgoingFile): Promise<boolean> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([file.text], { type: file.mediaType }),
  );
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
  return true;
}
