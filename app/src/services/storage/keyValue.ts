/** The device's durable storage of texts by key. */
export interface KeyValueStorage {
  /** In the order of `keys`, with null for a key that is not stored. */
  getMany(keys: string[]): Promise<(string | null)[]>;
  setMany(entries: Record<string, string>): Promise<void>;
  /** Reads and rewrites one key with no other update in between. */
  update(key: string, change: (text: string | null) => string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  keys(): Promise<string[]>;
  /** Reports the keys that another browser tab has updated or removed. */
  watch?(report: (keys: string[]) => void): () => void;
}

/** The place of the one small record that is read before anything else. */
export interface Slot {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
  clear(): Promise<void>;
}

export class StorageFailure extends Error {
  constructor() {
    super(
      'This device could not store that. Free some storage space and try again.',
    );
  }
}
