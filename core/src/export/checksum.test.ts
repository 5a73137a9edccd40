import CRC32 from 'crc-32';
import fc from 'fast-check';
import stringify from 'safe-stable-stringify';
import { expect, it } from 'vitest';
import { checksumOf } from './checksum';

it('is the CRC-32 of all other keys, as compact JSON with sorted keys', () => {
  const value = fc.jsonValue({ maxDepth: 3, stringUnit: 'grapheme' });
  const content = fc.dictionary(fc.string(), fc.oneof(value, fc.array(value)));
  fc.assert(
    fc.property(content, parts => {
      const whole = CRC32.buf(Buffer.from(stringify(parts)));
      const [, hex] = checksumOf({ ...parts, checksum: 'any' }).split(':');
      expect(Buffer.from(hex, 'hex').readInt32BE()).toBe(whole);
    }),
    { seed: 1 },
  );
});
