import { createSound } from 'react-native-nitro-sound';
import { temporaryPath } from './files';
import { newId } from './ids';
import { MediaFailure, type Recording } from './media';
import { mediaAt } from './mediaFile';

/** Records AAC into a temporary file. */
export async function startRecording(): Promise<Recording> {
  const path = await temporaryPath(`${newId()}.m4a`);
  const media = mediaAt(path, 'recording.m4a', 'audio/mp4');
  const sound = createSound();
  try {
    await sound.startRecorder(path);
  } catch {
    await media.release();
    throw new MediaFailure('noMicrophone');
  }
  return {
    async stop() {
      try {
        await sound.stopRecorder();
        return media;
      } catch (error) {
        await media.release();
        throw error;
      }
    },
  };
}
