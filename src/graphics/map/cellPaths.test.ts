import fc from 'fast-check';
import { EARTHWORK_LOT_FIELDS, LANE_LOT_OVERRIDES } from '../../../dev/fixtures/recordFixtures';
import { parseRectangles } from '../../../test/support/parseRectangles';
import { createLotContext } from '../../domain/grid/lotContext';
import { createLotGeometry } from '../../domain/grid/lotGeometry';
import { Tile, TILE_CELL_COUNT, TILE_SIZE } from '../../domain/grid/Tile';
import { DEFAULT_COLOR_THRESHOLDS } from '../../domain/settings';
import { MAP_COLORS } from '../../theme/tokens';
import { buildCellPaths, createCellPathBuilder } from './cellPaths';
import { getVisibleBounds } from './viewport';

const STYLE = { view: 'passes', lot: EARTHWORK_LOT_FIELDS, thresholds: DEFAULT_COLOR_THRESHOLDS };
const UNBOUNDED_MASK = { getRangeColumns: () => [-Infinity, Infinity] };
const COLORS_BY_PASS_COUNT = {
  1: MAP_COLORS.farBelow,
  2: MAP_COLORS.below,
  3: MAP_COLORS.onTarget,
  7: MAP_COLORS.above,
};

function createTile(tileColumn, tileRow, getPassCount = () => 3) {
  const tile = new Tile(tileColumn, tileRow, 0.5);
  tile.passCounts.set(Array.from({ length: TILE_CELL_COUNT }, (_, index) => getPassCount(index)));
  return tile;
}

function createMillionCellTiles() {
  return Array.from({ length: 1024 }, (_, index) =>
    createTile((index % 32) - 16, Math.floor(index / 32) - 16),
  );
}

function createCompaction(tiles, lot = EARTHWORK_LOT_FIELDS) {
  return {
    geometry: createLotGeometry(lot),
    mask: UNBOUNDED_MASK,
    grid: { listTiles: () => tiles },
  };
}

function createRegion(scaleY, scaleX = scaleY) {
  const viewport = { width: 1366, height: 1024, center: { x: 1, y: 1 }, scaleX, scaleY };
  return { scaleX, scaleY, bounds: getVisibleBounds(viewport) };
}

function buildPaths(tiles, region, { lot, yieldWhenDue = async () => {} } = {}) {
  return buildCellPaths(
    createCellPathBuilder(STYLE),
    createCompaction(tiles, lot),
    region,
    yieldWhenDue,
  );
}

function buildChunks(builder, tiles) {
  const steps = builder.buildChunks(createCompaction(tiles), createRegion(12));
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

function findCellColor(rectangles, column, row) {
  return rectangles.findLast(
    ({ x, y, width, height }) =>
      column >= x && column + 0.5 < x + width && row >= y && row + 0.5 < y + height,
  )?.color;
}

test('draws every cell in the colour of its class', async () => {
  const passCountArrays = fc.array(fc.constantFrom(0, 1, 2, 3, 3, 3, 3, 7), {
    minLength: TILE_CELL_COUNT,
    maxLength: TILE_CELL_COUNT,
  });
  const property = fc.asyncProperty(passCountArrays, async passCounts => {
    const tile = createTile(-1, -1, index => passCounts[index]);
    const rectangles = parseRectangles(await buildPaths([tile], createRegion(12)));
    const colors = passCounts.map((_, index) =>
      findCellColor(
        rectangles,
        (index % TILE_SIZE) - TILE_SIZE,
        Math.floor(index / TILE_SIZE) - TILE_SIZE,
      ),
    );
    expect(colors).toEqual(passCounts.map(passCount => COLORS_BY_PASS_COUNT[passCount]));
  });
  await fc.assert(property, { seed: 1, numRuns: 10 });
});

test('merges equal cells of adjacent tiles into one rectangle', async () => {
  const paths = await buildPaths([createTile(0, 0), createTile(1, 0)], createRegion(12));
  expect(parseRectangles(paths)).toHaveLength(1);
});

test.each([8, 12, 30, 96])(
  'overlaps the next cell by about 1 dp at %d dp per metre',
  async scale => {
    const [{ width }] = parseRectangles(await buildPaths([createTile(0, 0)], createRegion(scale)));
    const overlapDp = (width - TILE_SIZE) * 0.5 * scale;
    expect(overlapDp).toBeGreaterThan(0.5);
    expect(overlapDp).toBeLessThan(1.5);
  },
);

test('omits tiles outside the region', async () => {
  expect(await buildPaths([createTile(40, 0)], createRegion(12))).toEqual([]);
});

test.each([0.01, 0.3, 2])('keeps a single failing cell visible at %d dp per metre', async scale => {
  const tiles = [
    createTile(0, 0),
    createTile(1, 0, index => (index === 70 ? 1 : 3)),
    createTile(2, 0),
  ];
  const rectangles = parseRectangles(await buildPaths(tiles, createRegion(scale)));
  expect(findCellColor(rectangles, 38, 2)).toBe(MAP_COLORS.farBelow);
});

test('the targets view keeps an unrolled gap blank and the edge of the lot green', async () => {
  // The lot has 12 columns, of which column 2 is unrolled. A drawn cell merges 8 columns.
  const tile = createTile(0, 0, index =>
    index % TILE_SIZE < 12 && index % TILE_SIZE !== 2 ? 3 : 0,
  );
  const lot = { ...EARTHWORK_LOT_FIELDS, targetStiffness: null };

  const paths = await buildCellPaths(
    createCellPathBuilder({ ...STYLE, view: 'targets', lot }),
    { ...createCompaction([tile]), ...createLotContext(lot) },
    createRegion(1.3),
    async () => {},
  );

  const rectangles = parseRectangles(paths);
  expect([2, 11].map(column => findCellColor(rectangles, column, 0))).toEqual([
    undefined,
    MAP_COLORS.onTarget,
  ]);
});

test('merges only along the lanes on a lane map', async () => {
  const lot = { ...EARTHWORK_LOT_FIELDS, ...LANE_LOT_OVERRIDES };
  const tile = createTile(0, 0, index => (index % TILE_SIZE === 1 ? 3 : 0));
  const rectangles = parseRectangles(await buildPaths([tile], createRegion(0.1, 40), { lot }));
  expect([0, 1, 2].map(column => findCellColor(rectangles, column, 0))).toEqual([
    undefined,
    MAP_COLORS.onTarget,
    undefined,
  ]);
});

test('draws a million cells in at most 49 chunks at any scale', async () => {
  const tiles = createMillionCellTiles();
  for (let scale = 0.05; scale < 100; scale *= 1.5) {
    expect((await buildPaths(tiles, createRegion(scale))).length).toBeLessThanOrEqual(49);
  }
});

test('offers to yield after every tile', async () => {
  const yieldWhenDue = jest.fn();
  const tiles = [createTile(0, 0), createTile(1, 0), createTile(0, 1)];
  await buildPaths(tiles, createRegion(1), { yieldWhenDue });
  expect(yieldWhenDue).toHaveBeenCalledTimes(3);
});

test('rebuilds only the chunk of a changed tile', () => {
  const builder = createCellPathBuilder(STYLE);
  const unchangedTile = createTile(-1, 0);
  const [unchangedChunk] = buildChunks(builder, [unchangedTile, createTile(0, 0)]);

  const chunks = buildChunks(builder, [unchangedTile, createTile(0, 0, () => 7)]);

  expect(chunks[0]).toBe(unchangedChunk);
  expect(chunks[1].paths).toMatchObject([{ color: MAP_COLORS.above }]);
});

test('removes the cells of a tile that a replay has rewound', () => {
  const builder = createCellPathBuilder(STYLE);
  const remainingTile = createTile(0, 0);
  buildChunks(builder, [remainingTile, createTile(1, 0, () => 1)]);

  expect(buildChunks(builder, [remainingTile])[0].paths).toMatchObject([
    { color: MAP_COLORS.onTarget },
  ]);
});
