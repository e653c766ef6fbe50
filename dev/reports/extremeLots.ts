import type { LatLng } from '../../src/domain/geometry/types';
import { createLotGeometry } from '../../src/domain/grid/lotGeometry';
import { TEXT_LIMITS } from '../../src/domain/recordLimits';
import type { Lot } from '../../src/domain/records';
import type { AccountStorage } from '../../src/storage/accountStorage';
import {
  ASPHALT_LOT_OVERRIDES,
  COMPACTOR_SETTINGS,
  createRectangleBoundary,
  getSitePosition,
  LANE_LOT_OVERRIDES,
  seedLayer,
  seedLot,
  seedProject,
} from '../fixtures/recordFixtures';
import { COMPLIANT_PASSES, overrideRules, seedLinearSpotTests } from '../fixtures/resultFixtures';
import {
  BASE_SAMPLE,
  generateLotPasses,
  generatePasses,
  seedSession,
  seedSessionRecord,
} from '../fixtures/sessionFixtures';
import type { LotSeeder } from './sampleLots';

const SESSION_COUNT = 100;
const SESSION_INTERVAL_MS = 3_600_000;
const CURVE_RADIUS_M = 900;

/** W is the widest letter, and the text has no space to break at. */
function createWideText(limitName: keyof typeof TEXT_LIMITS): string {
  return 'W'.repeat(TEXT_LIMITS[limitName]);
}

async function seedLongTextLot(storage: AccountStorage): Promise<Lot> {
  const [name, description, stiffnessUnit] = [
    createWideText('name'),
    createWideText('description'),
    createWideText('stiffnessUnit'),
  ];
  const project = seedProject(storage, {
    name,
    site: description,
    client: description,
    notes: createWideText('note'),
  });
  const layer = seedLayer(storage, { projectId: project.id, name, material: name });
  const trainerNote = 'Überlappung prüfen. Уплотнение 压实度\n'.repeat(55);
  const rules = overrideRules({ requiredReferenceValue: 120 });
  const lot = seedLot(
    storage,
    { ...rules, name, stiffnessUnit, isTraining: true, trainerNote },
    layer,
  );
  const samples = generateLotPasses(
    lot,
    COMPLIANT_PASSES.map(pass => ({ ...pass, accuracyM: 2 })),
  );
  const machineSettings = { ...COMPACTOR_SETTINGS, name, stiffnessUnit };
  await seedSession(storage, lot, samples, machineSettings);
  await seedSession(storage, lot, generatePasses(lot, [{}]));
  seedSessionRecord(storage, lot);
  const excludedSession = seedSessionRecord(storage, lot, { machineSettings });
  storage.repository.createRecord('sessionExclusions', {
    lotId: lot.id,
    sessionId: excludedSession.id,
    reason: description,
  });
  seedLinearSpotTests(storage, lot, 18);
  return lot;
}

/** One session per strip, with hundreds of weak areas in every second strip. */
async function seedManySessionLot(storage: AccountStorage): Promise<Lot> {
  const boundary = createRectangleBoundary(SESSION_COUNT * COMPACTOR_SETTINGS.drumWidthM, 100);
  const lot = seedLot(storage, { boundary, targetPasses: 1 });
  for (let stripIndex = 0; stripIndex < SESSION_COUNT; stripIndex++) {
    const startMs = BASE_SAMPLE.timestampMs + stripIndex * SESSION_INTERVAL_MS;
    const samples = generatePasses(lot, [{ stripIndex }], { startMs }).map((sample, index) => ({
      ...sample,
      stiffness: 55 + 15 * (stripIndex % 2) * Math.sin(index / 8 + stripIndex ** 2),
    }));
    await seedSession(storage, lot, samples);
  }
  return lot;
}

function locateOnCurve(offsetM: number, distanceM: number): LatLng {
  const angleRad = distanceM / CURVE_RADIUS_M;
  const radiusM = CURVE_RADIUS_M + offsetM;
  return getSitePosition(radiusM * Math.cos(angleRad), radiusM * Math.sin(angleRad));
}

/** 2 km × 4 m. The passes of a straight road are mapped onto an arc. */
async function seedCurvedRoadLot(storage: AccountStorage): Promise<Lot> {
  const [innerEdge, outerEdge] = [0, 4].map(offsetM =>
    Array.from({ length: 101 }, (_, index) => locateOnCurve(offsetM, 20 * index)),
  );
  const lot = seedLot(storage, { boundary: [...innerEdge, ...outerEdge.reverse()] });
  const straightLot = { ...lot, boundary: createRectangleBoundary(4, 2000) };
  const { projectLocation } = createLotGeometry(straightLot);
  const samples = generateLotPasses(straightLot, COMPLIANT_PASSES, { intervalMs: 1000 }).map(
    sample => {
      const { x, y } = projectLocation({ lat: sample.lat ?? 0, lng: sample.lng ?? 0 });
      return {
        ...sample,
        ...locateOnCurve(x, y),
        headingDeg: null,
        stiffness: 54.9 + 10 * Math.sin(y / 40),
      };
    },
  );
  await seedSession(storage, lot, samples);
  return lot;
}

async function seedManyLaneLot(storage: AccountStorage): Promise<Lot> {
  const lot = seedLot(storage, { ...LANE_LOT_OVERRIDES, laneCount: 20, laneLengthM: null });
  const passes = COMPLIANT_PASSES.map((pass, index) => ({
    ...pass,
    startM: -12,
    endM: 480 - 90 * index,
  }));
  await seedSession(storage, lot, generateLotPasses(lot, passes, { intervalMs: 1000 }));
  return lot;
}

async function seedLongestRoadLot(storage: AccountStorage): Promise<Lot> {
  const lot = seedLot(storage, { boundary: createRectangleBoundary(6, 19_000) });
  const passes = [{ endM: 2000, stiffness: null }];
  await seedSession(storage, lot, generateLotPasses(lot, passes, { intervalMs: 1000 }));
  return lot;
}

/** Inputs at the limits of the page layout, by the file name of the report. */
export const EXTREME_LOT_SEEDERS: Record<string, LotSeeder> = {
  'long-texts': seedLongTextLot,
  'many-sessions': seedManySessionLot,
  'curved-road': seedCurvedRoadLot,
  'many-lanes': seedManyLaneLot,
  'longest-road': seedLongestRoadLot,
  unrecorded: async storage => seedLot(storage, ASPHALT_LOT_OVERRIDES),
};
