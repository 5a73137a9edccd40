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
