import { MediaFailure, type Recording } from './media';
import { mediaOf } from './mediaBlob.web';

export async function startRecording(): Promise<Recording> {
  const stream = await navigator.mediaDevices
    .getUserMedia({ audio: true })
    .catch((error: DOMException) => {
      throw new MediaFailure(
        error.name === 'NotAllowedError' ? 'microphoneDenied' : 'noMicrophone',
      );
    });
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 64_000 });
  const recorded = new Promise<Blob>(resolve => {
    recorder.ondataavailable = event => resolve(event.data);
  });
  recorder.start();
  return {
    async stop() {
      recorder.stop();
      stream.getTracks().forEach(track => track.stop());
      return mediaOf(await recorded);
    },
  };
}
