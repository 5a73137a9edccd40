import CRC32 from 'crc-32';
import { configure } from 'safe-stable-stringify';

const sortedJson = configure({ maximumDepth: 16 });

/**
 * Shows that a file's content is as it was exported. It is taken over compact
 * JSON with sorted keys, so layout, line ends and key order do not count. It
 * catches accidents, not forgery: the records are validated either way.
 */
export function checksumOf(content: object): string {
  // A record at a time: the whole text would take many times the file's memory.
  let crc = 0;
  const add = (text = 'null') => {
    crc = CRC32.str(text, crc);
  };
  const parts = Object.entries(content)
    .filter(([name, value]) => name !== 'checksum' && value !== undefined)
    .sort(([one], [other]) => (one < other ? -1 : 1));
  add('{');
  parts.forEach(([name, value], index) => {
    add(`${index > 0 ? ',' : ''}${JSON.stringify(name)}:`);
    if (Array.isArray(value)) {
      add('[');
      value.forEach((record, at) => {
        add(at > 0 ? ',' : '');
        add(sortedJson(record));
      });
      add(']');
    } else {
      add(sortedJson(value));
    }
  });
  add('}');
  // eslint-disable-next-line no-bitwise -- the library's result is signed
  return `crc32:${(crc >>> 0).toString(16).padStart(8, '0')}`;
}
