/** About the size of a stair, so a column holds a handful of edges. */
const COLUMN_WIDTH_M = 0.5;

/** Columns per entry: enough that one entry usually covers a body and its margin. */
const ENTRY_COLUMN_COUNT = 3;

/**
 * The broad phase: static items bucketed along x. Entry i lists the items that overlap any of the
 * ENTRY_COLUMN_COUNT columns from column i, so most queries return a stored list.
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
  const firstColumn =
    getColumn(Math.min(0, ...items.map((item) => item.minX))) - ENTRY_COLUMN_COUNT;
  const lastColumn = getColumn(Math.max(0, ...items.map((item) => item.maxX)));
  const entries = Array.from({ length: lastColumn - firstColumn + 1 }, (): Item[] => []);
  for (const item of items) {
    const startColumn = getColumn(item.minX) - ENTRY_COLUMN_COUNT + 1;
    for (let column = startColumn; column <= getColumn(item.maxX); column++) {
      entries[column - firstColumn]?.push(item);
    }
  }
  return { firstColumn, entries };
}

/** Returns every item that overlaps [minX, maxX] once, and possibly some that are only nearby. */
export function queryColumnIndex<Item extends Extent>(
  index: ColumnIndex<Item>,
  minX: number,
  maxX: number,
): readonly Item[] {
  const column = getColumn(minX);
  const entryIndex = column - index.firstColumn;
  const items = index.entries[entryIndex] ?? [];
  const entryMaxX = (column + ENTRY_COLUMN_COUNT) * COLUMN_WIDTH_M;
  const hasRemainder = maxX >= entryMaxX && entryIndex < index.entries.length;
  if (!hasRemainder) return items;

  const nextMinX = Math.max(entryMaxX, index.firstColumn * COLUMN_WIDTH_M);
  const remainingItems = queryColumnIndex(index, nextMinX, maxX);
  return items.concat(remainingItems.filter((item) => item.minX >= entryMaxX));
}
