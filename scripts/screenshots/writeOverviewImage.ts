import { writeFile } from 'node:fs/promises';

import { PNG } from 'pngjs';

import { sumBy } from '@/domain/arrays';

const GAP_PX = 24;
const BACKGROUND_GRAY_LEVEL = 0x60;

/** Writes `rows` of PNG images side by side, with each row aligned to the right. */
export async function writeOverviewImage(outputPath: string, rows: readonly Buffer[][]) {
  const decodedRows = rows
    .filter((row) => row.length > 0)
    .map((row) => {
      const images = row.map((bytes) => PNG.sync.read(bytes));
      const width = sumBy(images, (image) => image.width + GAP_PX);
      return { images, width, height: Math.max(...images.map((image) => image.height + GAP_PX)) };
    });
  const overview = new PNG({
    width: Math.max(...decodedRows.map((row) => row.width)),
    height: sumBy(decodedRows, (row) => row.height),
  });
  overview.data.fill(Buffer.from([...Array<number>(3).fill(BACKGROUND_GRAY_LEVEL), 0xff]));

  let y = 0;
  for (const row of decodedRows) {
    let x = overview.width - row.width;
    for (const image of row.images) {
      PNG.bitblt(image, overview, 0, 0, image.width, image.height, x, y);
      x += image.width + GAP_PX;
    }
    y += row.height;
  }
  // A fixed filter encodes several times faster than the default search for the best one.
  await writeFile(outputPath, PNG.sync.write(overview, { filterType: 1 }));
  console.log(outputPath);
}
