import { RADIANS_PER_DEGREE } from '../../src/domain/geometry/localProjection';
import { rotatePoint } from '../../src/domain/geometry/rotatePoint';
import type { LatLng } from '../../src/domain/geometry/types';
import { createRectangle } from '../../src/domain/grid/lotGeometry';
import type { Lot } from '../../src/domain/records';
import type { AccountStorage } from '../../src/storage/accountStorage';
import {
  ASPHALT_LOT_OVERRIDES,
  getSitePosition,
  LANE_LOT_OVERRIDES,
  seedLot,
} from '../fixtures/recordFixtures';
import { overrideRules, seedMeasuredSpotTests } from '../fixtures/resultFixtures';
import { seedSession } from '../fixtures/sessionFixtures';
import { generateSimulatedSamples, seedSimulatedSession } from '../simulator/seedSimulatedSession';
import { SIMULATED_ROLLERS } from '../simulator/simulatedMachines';

const GNSS_SAMPLE_OVERRIDES = {
  accuracyM: 0.8,
  stiffness: null,
  frequencyHz: null,
  amplitudeMm: null,
  jumpPct: null,
  tempC: null,
  vibMode: null,
};

export type LotSeeder = (storage: AccountStorage) => Promise<Lot>;

function createRoadBoundary(widthM: number, lengthM: number, bearingDeg: number): LatLng[] {
  return createRectangle({ x: 0, y: 0 }, { x: widthM, y: lengthM })
    .map(corner => rotatePoint(corner, -bearingDeg * RADIANS_PER_DEGREE))
    .map(({ x, y }) => getSitePosition(x, y));
}

async function seedRolledLot(storage: AccountStorage, overrides: Partial<Lot>): Promise<Lot> {
  const lot = seedLot(storage, overrides);
  await seedSimulatedSession(storage, lot);
  return lot;
}

async function seedCalibratedLot(storage: AccountStorage): Promise<Lot> {
  const boundary = [
    [0, 0],
    [42, 3],
    [45, 19],
    [22, 25],
    [-2, 20],
  ].map(([eastM, northM]) => getSitePosition(eastM, northM));
  const lot = await seedRolledLot(storage, {
    boundary,
    ...overrideRules({ requiredReferenceValue: 100 }),
  });
  await seedMeasuredSpotTests(storage, lot);
  return lot;
}

/** A plain GNSS receiver on a lot that has stiffness and temperature targets. */
async function seedUnmeasuredLot(storage: AccountStorage): Promise<Lot> {
  const lot = seedLot(storage, {
    ...ASPHALT_LOT_OVERRIDES,
    name: 'Bus bay',
    boundary: createRoadBoundary(9, 30, 80),
  });
  const samples = generateSimulatedSamples(lot, { completionRatio: 0.7 }).map(sample => ({
    ...sample,
    ...GNSS_SAMPLE_OVERRIDES,
  }));
  await seedSession(storage, lot, samples, {
    ...SIMULATED_ROLLERS.tandem.settings,
    dataSource: 'gnssReceiver',
    stiffnessUnit: null,
  });
  return lot;
}

/** By the file name of the report. */
export const SAMPLE_LOT_SEEDERS: Record<string, LotSeeder> = {
  asphalt: storage =>
    seedRolledLot(storage, {
      ...ASPHALT_LOT_OVERRIDES,
      name: 'Km 2+400 to 2+450',
      boundary: createRoadBoundary(11, 50, 62),
    }),
  'calibrated-earthwork': seedCalibratedLot,
  lane: storage =>
    seedRolledLot(storage, { ...LANE_LOT_OVERRIDES, name: 'Tunnel invert', laneLengthM: 60 }),
  'long-road': storage =>
    seedRolledLot(storage, {
      ...ASPHALT_LOT_OVERRIDES,
      name: 'Km 0+000 to 2+000',
      boundary: createRoadBoundary(4, 2000, 37),
    }),
  'nothing-measured': seedUnmeasuredLot,
};
