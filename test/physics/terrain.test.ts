import {
  addBlock,
  addDisc,
  advanceWorld,
  BLOCK_HALF_WIDTH_M,
  createTerrainBox,
  createTestWorld,
} from './factories';

const TILE_WIDTH_M = 0.3;

describe.each([
  { seam: 'abutting', overlapM: 0 },
  { seam: 'overlapping', overlapM: 0.1 },
])('across 100 $seam tiles of unequal depth', ({ overlapM }) => {
  test.each([
    { shape: 'block', addShape: addBlock },
    { shape: 'disc', addShape: addDisc },
  ])('a $shape keeps its speed', ({ addShape }) => {
    const tiles = Array.from({ length: 100 }, (_, index) =>
      createTerrainBox({
        minX: index * TILE_WIDTH_M,
        maxX: (index + 1) * TILE_WIDTH_M + overlapM,
        minY: -1 - (index % 3),
        friction: 0,
      }),
    );
    const world = createTestWorld(tiles);
    const body = addShape(world, { x: 1 });
    body.velocityX = 6;

    advanceWorld(world, 4);

    expect(body.velocityX).toBeCloseTo(6, 9);
    expect(body.velocityY).toBeCloseTo(0, 1);
  });
});

test('the exposed part of a buried box stops a sliding block', () => {
  const world = createTestWorld([
    createTerrainBox({ friction: 0 }),
    createTerrainBox({ minX: 1, maxX: 2, maxY: 0.06 }),
  ]);
  const block = addBlock(world);
  block.velocityX = 2;

  advanceWorld(world, 0.5);

  expect(block.x).toBeCloseTo(1 - BLOCK_HALF_WIDTH_M, 2);
});

test('the later polygon supplies the material of a shared surface', () => {
  const world = createTestWorld([
    createTerrainBox(),
    createTerrainBox({ minX: -1, maxX: 5, friction: 0 }),
  ]);
  const block = addBlock(world);
  block.velocityX = 2;

  advanceWorld(world, 1);

  expect(block.velocityX).toBe(2);
});

test('clockwise vertices give the same ground as counter-clockwise ones', () => {
  const ground = createTerrainBox();
  const world = createTestWorld([{ ...ground, vertices: [...ground.vertices].reverse() }]);
  const block = addBlock(world);
  const startY = block.y;

  advanceWorld(world, 1);

  expect(block.y).toBeCloseTo(startY, 3);
});

test('a concave polygon is rejected', () => {
  const ground = createTerrainBox();
  const vertices = [...ground.vertices, { x: 0, y: -0.5 }];

  expect(() => createTestWorld([{ ...ground, vertices }])).toThrow('do not form a convex polygon');
});
