import { useRef, useState, type ReactNode } from 'react';

const PAGE_SIZE = 50;

interface Props<Item> {
  items: readonly Item[];
  /** Gives a keyed `li`. */
  children(item: Item): ReactNode;
}

/** Draws one page at a time, so that a long file costs no more than a short one. */
export function PagedList<Item>({ items, children }: Props<Item>) {
  const list = useRef<HTMLUListElement>(null);
  const [wanted, setWanted] = useState(0);
  const last = Math.max(0, Math.ceil(items.length / PAGE_SIZE) - 1);
  const page = Math.min(wanted, last);
  const turn = (to: number) => {
    setWanted(to);
    list.current?.scrollIntoView();
  };
  return (
    <>
      <ul className="rows" ref={list}>
        {items.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE).map(children)}
      </ul>
      {last > 0 && (
        <div className="spread">
          <button disabled={page === 0} onClick={() => turn(page - 1)}>
            Previous
          </button>
          <span className="detail" role="status">
            {page + 1} of {last + 1}
          </span>
          <button disabled={page === last} onClick={() => turn(page + 1)}>
            Next
          </button>
        </div>
      )}
    </>
  );
}
