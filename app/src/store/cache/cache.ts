import { accountSchema } from '@pit/core/schemas/account';
import { marketReplySchema } from '@pit/core/schemas/market';
import { settingsSchema } from '@pit/core/schemas/settings';
import { z } from 'zod';
import { parseJson } from '../../services/parseJson';
import type { KeyValueStorage } from '../../services/storage/keyValue';
import type { Copy } from '../sync/copy';
import { cut, type Piece } from './pieces';

const PREFIX = 'cache.';
const VERSION = 1;
/** Parsing a few pieces at a time leaves the screens room to respond. */
const PIECES_PER_READ = 8;

const LISTS = [
  'holdings',
  'payments',
  'series',
  'snapshots',
  'instruments',
] as const;
type List = (typeof LISTS)[number];

const headSchema = marketReplySchema.omit({ instruments: true }).extend({
  cursor: z.string(),
  account: accountSchema.nullable(),
  settings: settingsSchema,
});

const indexSchema = z.object({
  head: headSchema,
  pieces: z.record(
    z.enum(LISTS),
    z.array(z.object({ key: z.string(), count: z.int() })),
  ),
});

const byList = <Value>(valueOf: (list: List) => Value) =>
  Object.fromEntries(LISTS.map(list => [list, valueOf(list)])) as Record<
    List,
    Value
  >;

const cacheKeys = async (storage: KeyValueStorage) =>
  (await storage.keys()).filter(key => key.startsWith(PREFIX));

/** Of every user and version. */
export const removeCaches = async (storage: KeyValueStorage) =>
  storage.removeMany(await cacheKeys(storage));

/**
 * One user's copy on the device. Changed pieces go under new keys, and then
 * one write of the index, which holds the cursor, makes them the cache.
 */
export function openCache(
  storage: KeyValueStorage,
  userId: string,
  newId: () => string,
) {
  const indexKey = `${PREFIX}v${VERSION}:${userId}`;
  let stored = byList((): Piece[] => []);

  async function readPieces(listed: { key: string; count: number }[]) {
    const pieces: Piece[] = [];
    for (let start = 0; start < listed.length; start += PIECES_PER_READ) {
      const batch = listed.slice(start, start + PIECES_PER_READ);
      const texts = await storage.getMany(batch.map(({ key }) => key));
      batch.forEach(({ key, count }, at) => {
        const records = parseJson(texts[at]);
        if (!Array.isArray(records) || records.length !== count) {
          throw new Error('A piece of the cache is missing or damaged.');
        }
        pieces.push({ key, records });
      });
    }
    return pieces;
  }

  async function read(): Promise<Copy> {
    const [text] = await storage.getMany([indexKey]);
    const { head, pieces } = indexSchema.parse(parseJson(text));
    const found = byList((): Piece[] => []);
    for (const list of LISTS) {
      found[list] = await readPieces(pieces[list]);
    }
    stored = found;
    const lists = byList(list => found[list].flatMap(({ records }) => records));
    return { ...head, ...(lists as Pick<Copy, List>) };
  }

  async function write(copy: Copy) {
    // Listed afresh, since another tab may have replaced some of the pieces.
    const unused = new Set(await cacheKeys(storage));
    const isStored = (key: string) => unused.has(key);
    const newKey = () => `${indexKey}:${newId()}`;
    const next = byList((): Piece[] => []);
    for (const list of LISTS) {
      for (const piece of cut(copy[list], stored[list], isStored, newKey)) {
        const { key, records, text } = piece;
        if (text) {
          await storage.setMany({ [key]: text });
        }
        unused.delete(key);
        next[list].push({ key, records });
      }
    }
    const index: z.infer<typeof indexSchema> = {
      head: headSchema.parse(copy),
      pieces: byList(list =>
        next[list].map(({ key, records }) => ({ key, count: records.length })),
      ),
    };
    await storage.setMany({ [indexKey]: JSON.stringify(index) });
    stored = next;
    unused.delete(indexKey);
    await storage.removeMany([...unused]);
  }

  /** A failed write's pieces would fill the disk further with every try. */
  async function writeOrUndo(copy: Copy) {
    const before = new Set(await cacheKeys(storage));
    const current = stored;
    try {
      await write(copy);
    } catch (error) {
      if (stored === current) {
        const keys = await cacheKeys(storage);
        await storage.removeMany(keys.filter(key => !before.has(key)));
      }
      throw error;
    }
  }

  return {
    /** Null when there is no whole cache, which is then fetched again. */
    read: () => read().catch(() => null),
    write: writeOrUndo,
  };
}
