export const idOf = (record: { id: string }) => record.id;

/**
 * Known records keep their places and new ones go last, as the cache needs.
 * With no change it is the same list.
 */
export function upsert<Item, List extends readonly Item[]>(
  items: List,
  changed: readonly Item[],
  keyOf: (item: Item) => string,
): List | Item[] {
  if (changed.length === 0) {
    return items;
  }
  const waiting = new Map(changed.map(item => [keyOf(item), item]));
  const kept = items.map(item => {
    const key = keyOf(item);
    const newer = waiting.get(key);
    return newer && waiting.delete(key) ? newer : item;
  });
  return kept.concat([...waiting.values()]);
}
