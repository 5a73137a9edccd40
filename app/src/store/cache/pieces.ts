/** Android reads no value over 2 MB, and a character takes up to 3 bytes. */
const MAX_CHARACTERS = 300_000;
const MAX_RECORDS = 250;

/** A run of one list's records. A stored piece never changes. */
export interface Piece {
  key: string;
  records: readonly unknown[];
  /** Only on a piece that is still to be stored. */
  text?: string;
}

function pack(records: readonly unknown[], newKey: () => string): Piece[] {
  const text = JSON.stringify(records);
  if (text.length <= MAX_CHARACTERS || records.length === 1) {
    return [{ key: newKey(), records, text }];
  }
  const half = Math.ceil(records.length / 2);
  return [
    ...pack(records.slice(0, half), newKey),
    ...pack(records.slice(half), newKey),
  ];
}

/** Cuts a list into pieces, and keeps each earlier one that still holds. */
export function* cut(
  list: readonly unknown[],
  earlier: readonly Piece[],
  isStored: (key: string) => boolean,
  newKey: () => string,
): Generator<Piece> {
  let start = 0;
  for (let index = 0; start < list.length; index += 1) {
    const piece = earlier[index];
    const isLast = index >= earlier.length - 1;
    const size = piece && !isLast ? piece.records.length : MAX_RECORDS;
    const records = list.slice(start, start + size);
    start += size;
    const holds =
      piece?.records.length === records.length &&
      records.every((record, at) => record === piece.records[at]) &&
      isStored(piece.key);
    yield* holds ? [piece] : pack(records, newKey);
  }
}
