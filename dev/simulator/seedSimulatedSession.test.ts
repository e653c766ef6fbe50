import { calculateDistance } from '../../src/domain/geometry/polygon';
import { analyzeCells } from '../../src/domain/verification/analyzeCells';
import {
  ASPHALT_LOT_OVERRIDES,
  createRectangleBoundary,
  getSitePosition,
  LANE_LOT_OVERRIDES,
  seedLot,
} from '../fixtures/recordFixtures';
import { openTestStorage } from '../fixtures/storageFixtures';
import { generateSimulatedSamples, seedSimulatedSession } from './seedSimulatedSession';
import { getSoftSpotLocation } from './softSpot';

function createBoundary(...points) {
  return points.map(([eastM, northM]) => getSitePosition(eastM, northM));
}

const LOTS = [
  ['an earthwork rectangle', {}],
  [
    'an asphalt lot that runs east',
    { ...ASPHALT_LOT_OVERRIDES, targetPasses: 6, boundary: createRectangleBoundary(40, 7) },
  ],
  ['a skewed quadrilateral', { boundary: createBoundary([0, 0], [-30, 22], [-20, 28], [5, 9]) }],
  [
    'an L-shaped lot',
    { boundary: createBoundary([0, 0], [30, 0], [30, 6], [8, 6], [8, 15], [0, 15]) },
  ],
  ['a lane lot', LANE_LOT_OVERRIDES],
];

describe.each(LOTS)('a complete run on %s', (_, lotOverrides) => {
  let compaction;

  beforeAll(async () => {
    const storage = openTestStorage();
    const lot = seedLot(storage, lotOverrides);
    await seedSimulatedSession(storage, lot);
    compaction = await storage.compactionService.loadLot(lot.id);
  });

  test('gives every cell its passes', () => {
    expect(compaction.summary).toMatchObject({ coveragePct: 100, passesMetPct: 100 });
  });

  test('meets the required compliance', () => {
    expect(compaction.summary.lotCompliancePct).toBeGreaterThan(90);
  });

  test('leaves the soft spot as the only weak area', async () => {
    const { lot, geometry } = compaction;
    const { weakAreas } = await analyzeCells(compaction, async () => {});
    const softSpotPoint = geometry.projectLocation(getSoftSpotLocation(lot));

    expect(weakAreas.areaCount).toBe(1);
    expect(calculateDistance(weakAreas.rankedAreas[0].point, softSpotPoint)).toBeLessThan(1);
  });
});

describe('generateSimulatedSamples', () => {
  const lot = seedLot(openTestStorage(), ASPHALT_LOT_OVERRIDES);

  test('the seed determines the samples', () => {
    expect(generateSimulatedSamples(lot, { seed: 2 })).toEqual(
      generateSimulatedSamples(lot, { seed: 2 }),
    );
    expect(generateSimulatedSamples(lot, { seed: 2 })[0]).not.toEqual(
      generateSimulatedSamples(lot, { seed: 3 })[0],
    );
  });

  test('a run uses all three vibration modes', () => {
    const modes = new Set(generateSimulatedSamples(lot).map(sample => sample.vibMode));

    expect(modes).toEqual(new Set(['vibration', 'oscillation', 'static']));
  });
});
