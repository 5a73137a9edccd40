import type { PickedFile } from './filePicker';

/** An image or a recording on its way to the server. */
export interface Media extends Pick<PickedFile, 'appendTo' | 'release'> {
  uri: string;
}

export type ImageSource = 'library' | 'camera';

/** Small print stays legible at this size, in a file of under a megabyte. */
export const SENT_IMAGE = { width: 2000, height: 3000, quality: 90 };

export interface Recording {
  /** Frees the microphone, also when it rejects. */
  stop(): Promise<Media>;
}

/** Something that the device could not do, or that the user has not allowed. */
export class MediaFailure extends Error {
  readonly reason:
    | 'imageDenied'
    | 'imageUnreadable'
    | 'noCamera'
    | 'microphoneDenied'
    | 'noMicrophone';

  constructor(reason: MediaFailure['reason']) {
    super(reason);
    this.reason = reason;
  }
}
