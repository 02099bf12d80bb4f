/** About the size of the largest body, so a column holds a handful of edges. */
const COLUMN_WIDTH_M = 0.5;

/**
 * The broad phase: static items bucketed along x. Entry i lists the items that overlap columns i
 * and i + 1, so a query no wider than a column is answered by one stored list.
 */
export type ColumnIndex<Item> = {
  readonly firstColumn: number;
  readonly entries: readonly (readonly Item[])[];
};

type Extent = { readonly minX: number; readonly maxX: number };

function getColumn(x: number): number {
  return Math.floor(x / COLUMN_WIDTH_M);
}

export function createColumnIndex<Item extends Extent>(items: readonly Item[]): ColumnIndex<Item> {
  const firstColumn = getColumn(Math.min(0, ...items.map((item) => item.minX))) - 1;
  const lastColumn = getColumn(Math.max(0, ...items.map((item) => item.maxX)));
  const entries = Array.from({ length: lastColumn - firstColumn + 1 }, (): Item[] => []);
  for (const item of items) {
    for (let column = getColumn(item.minX) - 1; column <= getColumn(item.maxX); column++) {
      entries[column - firstColumn]?.push(item);
    }
  }
  return { firstColumn, entries };
}

/** Returns every item that overlaps [minX, maxX] once, and possibly some that are only nearby. */
export function queryColumnIndex<Item>(
  index: ColumnIndex<Item>,
  minX: number,
  maxX: number,
): readonly Item[] {
  const { entries, firstColumn } = index;
  const column = getColumn(minX);
  if (maxX < (column + 2) * COLUMN_WIDTH_M) return entries[column - firstColumn] ?? [];

  const items: Item[] = [];
  const lastEntry = Math.min(getColumn(maxX) - firstColumn, entries.length - 1);
  for (let entry = Math.max(column - firstColumn, 0); entry <= lastEntry; entry += 2) {
    for (const item of entries[entry] ?? []) {
      if (!items.includes(item)) items.push(item);
    }
  }
  return items;
}
