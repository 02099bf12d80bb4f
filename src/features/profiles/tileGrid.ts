/** Height divided by width. */
const TILE_ASPECT_RATIO = 1.36;
const MAX_TILE_WIDTH = 250;
/** Tiles shrink until at least this many rows and columns fit. */
const MIN_TRACK_COUNT = 2;
/** The visible fraction of the next column, which shows that the grid scrolls. */
const PARTIAL_COLUMN_FRACTION = 0.3;

/** In points. `gap` separates the tiles from each other and from the edges. */
type GridArea = { width: number; height: number; gap: number };

export type TileSize = { width: number; height: number };

function createTileSize(width: number): TileSize {
  return { width: Math.floor(width), height: Math.floor(width * TILE_ASPECT_RATIO) };
}

/** Fills the rows that fit in `area`, then adds columns, which scroll horizontally. */
export function computeTileGrid(
  tileCount: number,
  { width, height, gap }: GridArea,
): { columnCount: number; rowCount: number; tileSize: TileSize } {
  const getTileLength = (length: number, trackCount: number) => (length - gap) / trackCount - gap;
  const getTrackCount = (length: number, tileLength: number) => (length - gap) / (tileLength + gap);

  const tileSize = createTileSize(
    Math.min(
      MAX_TILE_WIDTH,
      getTileLength(width, MIN_TRACK_COUNT),
      getTileLength(height, MIN_TRACK_COUNT) / TILE_ASPECT_RATIO,
    ),
  );
  const columnCapacity = getTrackCount(width, tileSize.width);
  const rowCount = Math.min(
    Math.floor(getTrackCount(height, tileSize.height)),
    Math.ceil(tileCount / Math.floor(columnCapacity)),
  );
  const columnCount = Math.ceil(tileCount / rowCount);
  if (columnCount <= columnCapacity) {
    return { columnCount, rowCount, tileSize };
  }

  const wholeColumnCount = Math.ceil(columnCapacity - PARTIAL_COLUMN_FRACTION);
  const reducedWidth = getTileLength(width, wholeColumnCount + PARTIAL_COLUMN_FRACTION);
  return { columnCount, rowCount, tileSize: createTileSize(reducedWidth) };
}
