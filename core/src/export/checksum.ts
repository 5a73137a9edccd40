import CRC32 from 'crc-32';
import { configure } from 'safe-stable-stringify';

const sortedJson = configure({ maximumDepth: 16 });

/**
 * Shows that a file's content is as it was exported. It is taken over compact
 * JSON with sorted keys, so layout, line ends and key order do not count. It
 * catches accidents, not forgery: the records are validated either way.
 */
export function checksumOf(content: object): string {
  const crc = CRC32.str(sortedJson({ ...content, checksum: undefined }) ?? '');
  // eslint-disable-next-line no-bitwise -- the library's result is signed
  return `crc32:${(crc >>> 0).toString(16).padStart(8, '0')}`;
}
