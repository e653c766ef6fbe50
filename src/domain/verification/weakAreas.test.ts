import {
  ASPHALT_LOT_OVERRIDES,
  createRectangleBoundary,
  EARTHWORK_LOT_FIELDS,
  getSitePosition,
  LANE_LOT_OVERRIDES,
  seedLot,
} from '../../../dev/fixtures/recordFixtures';
import { measureTestLot, overrideRules } from '../../../dev/fixtures/resultFixtures';
import { openTestStorage } from '../../../dev/fixtures/storageFixtures';
import { seedSimulatedSession } from '../../../dev/simulator/seedSimulatedSession';
import { getSoftSpotLocation } from '../../../dev/simulator/softSpot';
import { calculateDistance } from '../geometry/polygon';
import { encodeStiffness } from '../grid/cellEncoding';
import { createLotContext } from '../grid/lotContext';
import { TiledGrid } from '../grid/TiledGrid';
import { findWeakAreas, MAX_RANKED_AREA_COUNT } from './weakAreas';

const FIRST_CELL_INDEX = -2;
const SLANTED_BOUNDARY = [
  getSitePosition(0, 0),
  getSitePosition(8, -6),
  getSitePosition(26, 18),
  getSitePosition(18, 24),
];

/** Each digit is a cell with ten times that stiffness; 0 has no reading. The target is 45. */
function findInPattern(rows, minWeakAreaM2 = 0.25, yieldWhenDue = jest.fn()) {
  const lot = { ...EARTHWORK_LOT_FIELDS, ...overrideRules({ minWeakAreaM2 }) };
  const { geometry, targets } = createLotContext(lot);
  const grid = new TiledGrid(geometry.cellWidthM);
  const passes = rows.flatMap((digits, rowOffset) =>
    [...digits].map((digit, columnOffset) => ({
      column: FIRST_CELL_INDEX + columnOffset,
      row: FIRST_CELL_INDEX + rowOffset,
      values: {
        stiffnessCode: encodeStiffness(10 * digit || null),
        temperatureCode: 0,
        speedCode: 0,
        unrolledWidthMm: 0,
      },
    })),
  );
  grid.addPasses(passes, { targets, mask: { containsCell: () => true } });
  return findWeakAreas({ lot, geometry, grid, summary: { stiffness: {} } }, yieldWhenDue);
}

test('cells in four tiles form one area with its size and minimum', async () => {
  const { rankedAreas } = await findInPattern(['5555', '5445', '5425', '5555']);

  expect(rankedAreas).toMatchObject([{ number: 1, areaM2: 1, minStiffness: 20 }]);
});

test('cells that share only a corner are separate areas', async () => {
  expect((await findInPattern(['45', '54'])).areaCount).toBe(2);
});

test('a cell without a reading is not weak', async () => {
  expect((await findInPattern(['505'])).areaCount).toBe(0);
});

test('an area counts from exactly minWeakAreaM2', async () => {
  const { rankedAreas } = await findInPattern(['44444444', '55555555', '11111115'], 2);

  expect(rankedAreas).toMatchObject([{ areaM2: 2, minStiffness: 40 }]);
});

test('a small, very soft area ranks above a larger marginal one', async () => {
  const { rankedAreas } = await findInPattern(['444451']);

  expect(rankedAreas.map(area => area.minStiffness)).toEqual([10, 40]);
});

test('the point of a ring is its weakest cell instead of its hole', async () => {
  const { rankedAreas } = await findInPattern(['233', '353', '333']);

  expect(rankedAreas[0].point).toEqual({ x: -0.75, y: -0.75 });
});

test('the totals include the areas beyond the ranking', async () => {
  const { rankedAreas, areaCount, totalAreaM2 } = await findInPattern(['45'.repeat(40)]);

  expect([rankedAreas.length, areaCount, totalAreaM2]).toEqual([MAX_RANKED_AREA_COUNT, 40, 10]);
});

test('the search yields within one large area', async () => {
  const yieldWhenDue = jest.fn();
  await findInPattern(Array(100).fill('4'.repeat(100)), 2, yieldWhenDue);

  expect(yieldWhenDue.mock.calls.length).toBeGreaterThan(100);
});

test('the progress rises to 1 in small steps within one large area', async () => {
  const ratios = [];
  const measuredLot = await measureTestLot({ passes: [{ stiffness: 30 }] });

  await findWeakAreas(measuredLot, jest.fn(), ratio => ratios.push(ratio));

  expect(Math.max(...ratios.map((ratio, index) => ratio - (ratios[index - 1] ?? 0)))).toBeLessThan(
    0.1,
  );
  expect(ratios.at(-1)).toBe(1);
});

test('a lot without a stiffness target has no result', async () => {
  const measuredLot = await measureTestLot({ lotOverrides: { targetStiffness: null } });

  expect(await findWeakAreas(measuredLot, jest.fn())).toBeNull();
});

describe.each([1, 2, 3])('with seed %d', seed => {
  test.each([
    ['an earthwork', { boundary: createRectangleBoundary(10, 30) }],
    ['a slanted', { boundary: SLANTED_BOUNDARY, targetPasses: 6 }],
    ['an asphalt', ASPHALT_LOT_OVERRIDES],
    ['a lane', LANE_LOT_OVERRIDES],
  ])(
    'the simulated soft spot of %s lot is weak area 1, within 1 m',
    async (_kind, lotOverrides) => {
      const storage = openTestStorage();
      const lot = seedLot(storage, lotOverrides);
      await seedSimulatedSession(storage, lot, { seed });
      const measuredLot = await storage.compactionService.loadLot(lot.id);
      const { rankedAreas } = await findWeakAreas(measuredLot, jest.fn());
      const locations = [rankedAreas[0].location, getSoftSpotLocation(lot)];

      expect(
        calculateDistance(...locations.map(measuredLot.geometry.projectLocation)),
      ).toBeLessThan(1);
    },
  );
});
