import { LIMITS } from '@pit/core/limits';
import { Refusal } from '@pit/core/refusal';

/** Transcription endpoints go by the file's name. */
const EXTENSIONS: [RegExp, string][] = [
  [/webm|matroska/i, 'webm'],
  [/m4a|mp4|isom|3gp/i, 'm4a'],
  [/ogg/i, 'ogg'],
  [/wave/i, 'wav'],
  [/flac/i, 'flac'],
  [/mpeg/i, 'mp3'],
];

/** A recorder that is stopped at the limit runs on for a moment. */
const GRACE_SECONDS = 2;

/** A streamed file states no length, and is taken to be at 128 kbit/s. */
const STREAMED_BYTES_PER_SECOND = 16_000;

/** The upload as a named file, if it is audio within the stated length. */
export async function checkRecording(upload: Buffer): Promise<File> {
  const { parseBuffer } = await import('music-metadata');
  const { format } =
    (await parseBuffer(upload, undefined, {
      duration: true,
      skipCovers: true,
    }).catch(() => undefined)) ?? {};
  const extension = EXTENSIONS.find(([container]) =>
    container.test(format?.container ?? ''),
  )?.[1];
  if (!extension || !format?.sampleRate) {
    throw new Refusal(
      'unreadable',
      'That file is damaged, or is not an M4A, WebM, Ogg, WAV, FLAC or MP3 recording.',
    );
  }
  const seconds = format.duration || upload.length / STREAMED_BYTES_PER_SECOND;
  if (seconds > LIMITS.audioSeconds + GRACE_SECONDS) {
    throw new Refusal(
      'too_large',
      `That recording is longer than ${LIMITS.audioSeconds} seconds.`,
    );
  }
  return new File([new Uint8Array(upload)], `recording.${extension}`, {
    type: `audio/${{ m4a: 'mp4', mp3: 'mpeg' }[extension] ?? extension}`,
  });
}
