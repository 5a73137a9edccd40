import type { Media } from './media';

/** In a browser, an upload never leaves memory. */
export function mediaOf(blob: Blob): Media {
  const uri = URL.createObjectURL(blob);
  return {
    uri,
    appendTo: (form, field) => form.append(field, blob, field),
    release: async () => URL.revokeObjectURL(uri),
  };
}
