type FailureReason =
  | 'timeout'
  | 'unreachable'
  | 'rate_limited'
  | 'resting'
  | 'bad_request'
  | 'status'
  | 'too_large'
  | 'junk'
  | 'refused';

/**
 * A source gave nothing usable. Only `reason` may be logged: the message can
 * quote the reply, and a reply can quote a secret.
 */
export class FeedFailure extends Error {
  constructor(
    readonly reason: FailureReason,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}

/** The wait after some failures in a row: 2 s, 8 s, 32 s, up to 30 minutes. */
export const backoffMs = (failures: number): number =>
  Math.min(2000 * 4 ** (failures - 1), 30 * 60_000);
