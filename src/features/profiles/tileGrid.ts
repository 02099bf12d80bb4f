/** Height divided by width. */
const TILE_ASPECT_RATIO = 1.36;
const MAX_TILE_WIDTH = 250;
const MIN_COLUMN_COUNT = 2;
/** The visible fraction of the next column, which shows that the grid scrolls. */
const PARTIAL_COLUMN_FRACTION = { min: 0.3, max: 0.6 };

/** In points. `gap` separates the tiles from each other and from the edges. */
type GridArea = { width: number; height: number; gap: number };

export type TileSize = { width: number; height: number };

type TileGrid = { columnCount: number; rowCount: number; tileSize: TileSize; canScroll: boolean };

function createTileSize(width: number): TileSize {
  return { width: Math.floor(width), height: Math.floor(width * TILE_ASPECT_RATIO) };
}

/** Rounds `columnCount` up until its fractional part is within `PARTIAL_COLUMN_FRACTION`. */
function roundUpToPartialColumn(columnCount: number): number {
  const wholeColumnCount = Math.ceil(columnCount - PARTIAL_COLUMN_FRACTION.max);
  return Math.max(columnCount, wholeColumnCount + PARTIAL_COLUMN_FRACTION.min);
}

/** Fills the rows that fit in the area, then adds columns, which scroll horizontally. */
export function computeTileGrid(tileCount: number, { width, height, gap }: GridArea): TileGrid {
  const getTileLength = (length: number, trackCount: number) => (length - gap) / trackCount - gap;
  const getTrackCount = (length: number, tileLength: number) => (length - gap) / (tileLength + gap);

  const minRowCount = tileCount <= getTrackCount(width, MAX_TILE_WIDTH) ? 1 : 2;
  const tileSize = createTileSize(
    Math.min(
      MAX_TILE_WIDTH,
      getTileLength(width, MIN_COLUMN_COUNT),
      getTileLength(height, minRowCount) / TILE_ASPECT_RATIO,
    ),
  );
  const columnCapacity = getTrackCount(width, tileSize.width);
  const rowCount = Math.min(
    Math.floor(getTrackCount(height, tileSize.height)),
    Math.ceil(tileCount / Math.floor(columnCapacity)),
  );
  const columnCount = Math.ceil(tileCount / rowCount);
  if (columnCount <= columnCapacity) {
    return { columnCount, rowCount, tileSize, canScroll: false };
  }
  const reducedWidth = getTileLength(width, roundUpToPartialColumn(columnCapacity));
  return { columnCount, rowCount, tileSize: createTileSize(reducedWidth), canScroll: true };
}

/** A grid that scrolls is filled column by column, so that the first tiles are wholly visible. */
export function splitIntoRows<Tile>(tiles: readonly Tile[], grid: TileGrid): Tile[][] {
  const getRowIndex = (tileIndex: number) =>
    grid.canScroll ? tileIndex % grid.rowCount : Math.floor(tileIndex / grid.columnCount);

  return Array.from({ length: grid.rowCount }, (_row, rowIndex) =>
    tiles.filter((_tile, tileIndex) => getRowIndex(tileIndex) === rowIndex),
  );
}
