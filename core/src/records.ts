interface Stamped {
  revision: number;
  updatedAt: string;
  deletedAt: string | null;
}

export const isLive = ({ deletedAt }: Pick<Stamped, 'deletedAt'>): boolean =>
  !deletedAt;

/** The next revision of a record. */
export const revised = <Item extends Stamped>(
  record: Item,
  at: string,
  changes: Partial<NoInfer<Item>>,
): Item => ({
  ...record,
  ...changes,
  revision: record.revision + 1,
  updatedAt: at,
});

/** The stamp of a live record that is new, or that follows `previous`. */
export const stampAfter = (
  previous: Stamped | undefined,
  id: string,
  at: string,
) => ({
  id,
  revision: (previous?.revision ?? 0) + 1,
  updatedAt: at,
  deletedAt: null,
});
