import { Refusal } from '@pit/core/refusal';

/** The server said no, and would say so again. */
export const isVerdict = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.status < 500 && error.status !== 429;

/** The server gave no answer, so the request may or may not have run. */
export class Unreachable extends Error {
  constructor() {
    super('The server did not answer. Check your connection and try again.');
  }
}

/** The caller's signal ended the request. */
export class Cancelled extends Error {
  constructor() {
    super('Cancelled.');
  }
}
