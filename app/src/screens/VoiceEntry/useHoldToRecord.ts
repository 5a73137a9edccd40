import { LIMITS } from '@pit/core/limits';
import { useEffect, useRef, useState } from 'react';
import { clock } from '../../services/clock';
import type { Media } from '../../services/media';
import { requireMicrophone } from '../../services/permissions';
import { startRecording } from '../../services/recorder';

/** Anything shorter is a tap, and holds no sentence. */
const SHORTEST_MS = 600;
const TICK_MS = 200;

export interface RecordingHandlers {
  /** The recording is removed once this has finished. */
  onRecorded(audio: Media): Promise<unknown>;
  onFailure(error: unknown): void;
}

/** Records from `press` until `release`, or until the time limit. */
export function useHoldToRecord({ onRecorded, onFailure }: RecordingHandlers) {
  const [seconds, setSeconds] = useState<number | null>(null);
  const [tooShort, setTooShort] = useState(false);
  /** Ends the hold in progress, and says whether to keep its recording. */
  const end = useRef<((keep: boolean) => void) | null>(null);
  /** A hold may begin while the one before it is still stopping. */
  const microphoneFree = useRef<Promise<unknown>>(Promise.resolve());

  useEffect(() => () => end.current?.(false), []);

  async function record(ended: Promise<boolean>): Promise<Media | null> {
    let held = true;
    void ended.then(() => (held = false));
    await requireMicrophone();
    // The system's question takes the finger off the button.
    if (!held) {
      return null;
    }
    const recording = await startRecording();
    const start = clock().getTime();
    const elapsed = () => clock().getTime() - start;
    setTooShort(false);
    setSeconds(0);
    const ticker = setInterval(() => {
      setSeconds(Math.floor(elapsed() / 1000));
      if (elapsed() >= LIMITS.audioSeconds * 1000) {
        end.current?.(true);
      }
    }, TICK_MS);
    const wanted = (await ended) && elapsed() >= SHORTEST_MS;
    clearInterval(ticker);
    setSeconds(null);
    if (wanted) {
      return recording.stop();
    }
    // Android fails to stop a recording that has no sound yet.
    await recording.stop().then(
      audio => audio.release(),
      () => {},
    );
    return null;
  }

  async function press() {
    const ended = new Promise<boolean>(resolve => (end.current = resolve));
    const recorded = microphoneFree.current.then(() => record(ended));
    microphoneFree.current = recorded.catch(() => {});
    try {
      const audio = await recorded;
      setTooShort(!audio);
      if (audio) {
        await onRecorded(audio).finally(audio.release);
      }
    } catch (error) {
      onFailure(error);
    }
  }

  return {
    seconds,
    tooShort,
    press,
    release: () => end.current?.(true),
    tap: () => setTooShort(true),
  };
}
