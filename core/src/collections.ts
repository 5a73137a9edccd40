/** Items by key, each list in the order given. A null key skips the item. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key | null,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (key !== null) {
      const group = groups.get(key);
      if (group) {
        group.push(item);
      } else {
        groups.set(key, [item]);
      }
    }
  }
  return groups;
}

export const byId = <Item extends { id: string }>(items: readonly Item[]) =>
  new Map(items.map(item => [item.id, item]));

/** `stored`, with `changed` in place of those with the same ids, or after them. */
export const overlaid = <Item extends { id: string }>(
  stored: readonly Item[],
  changed: readonly Item[],
): Item[] => [...byId([...stored, ...changed]).values()];

/** `Object.entries` that keeps the type of the keys. */
export const entriesOf = <Key extends string, Value>(
  record: Partial<Record<Key, Value>>,
) => Object.entries(record) as [Key, Value][];
