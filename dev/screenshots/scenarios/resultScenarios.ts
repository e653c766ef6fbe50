import type { Lot, Session } from '../../../src/domain/records';
import type { AccountStorage } from '../../../src/storage/accountStorage';
import {
  ASPHALT_LOT_OVERRIDES,
  getSitePosition,
  LANE_LOT_OVERRIDES,
  seedLot,
} from '../../fixtures/recordFixtures';
import { overrideRules, seedMeasuredSpotTests } from '../../fixtures/resultFixtures';
import { generatePasses, seedSession, seedSessionRecord } from '../../fixtures/sessionFixtures';
import { seedSimulatedSession } from '../../simulator/seedSimulatedSession';
import { getSoftSpotLocation } from '../../simulator/softSpot';
import type { Scenario, ScenarioContext } from '../scenario';
import { tapMapCenter } from '../tapMapCenter';

type LotRouteName =
  | 'LotResult'
  | 'Verification'
  | 'VerificationRules'
  | 'SpotTestForm'
  | 'Sessions'
  | 'Replay'
  | 'Training';
type SeedData = (storage: AccountStorage, lot: Lot) => Promise<unknown>;

interface LotScenarioOptions {
  lotOverrides?: Partial<Lot>;
  seedData?: SeedData;
  /** Replaces file reads once the data is seeded. */
  readBytes?: () => Promise<never>;
  /** The accessible names of the controls to press, in order. */
  controlNames?: (string | RegExp)[];
  revealedText?: string | RegExp;
  finishState?: (context: ScenarioContext) => Promise<unknown>;
}

const LONG_LOT_NAME =
  'Northbound carriageway, hard shoulder and slip road from km 12+400 to km 12+900';

const YARD_LOT_OVERRIDES: Partial<Lot> = {
  boundary: [
    getSitePosition(0, 0),
    getSitePosition(10, -4),
    getSitePosition(22, 26),
    getSitePosition(12, 30),
  ],
  targetPasses: 4,
  ...overrideRules({ requiredReferenceValue: 100 }),
};

async function seedCalibration(storage: AccountStorage, lot: Lot): Promise<void> {
  await seedSimulatedSession(storage, lot);
  await seedMeasuredSpotTests(storage, lot);
}

function seedPartialSession(storage: AccountStorage, lot: Lot): Promise<Session> {
  return seedSimulatedSession(storage, lot, { completionRatio: 0.6 });
}

function seedPositionsOnly(storage: AccountStorage, lot: Lot): Promise<Session> {
  const samples = generatePasses(lot, [{ stripIndex: 6, stiffness: null, accuracyM: 3 }]);
  return seedSession(storage, lot, samples);
}

async function seedMixedSessions(storage: AccountStorage, lot: Lot): Promise<void> {
  const { endedAt } = await seedSimulatedSession(storage, lot);
  const { id: sessionId } = await seedPositionsOnly(storage, lot);
  const reason = 'Recorded on the wrong layer';
  storage.repository.createRecord('sessionExclusions', { lotId: lot.id, sessionId, reason });
  seedSessionRecord(storage, lot, {
    installationId: 'other-device',
    state: 'paused',
    startedAt: endedAt ?? lot.createdAt,
  });
}

async function seedOutdatedSpotTests(storage: AccountStorage, lot: Lot): Promise<void> {
  const { id: sessionId } = await seedSimulatedSession(storage, lot);
  await seedMeasuredSpotTests(storage, lot);
  await seedSimulatedSession(storage, lot, { seed: 7 });
  const reason = 'Recorded with a loose sensor';
  storage.repository.createRecord('sessionExclusions', { lotId: lot.id, sessionId, reason });
}

async function seedTrainingRun(storage: AccountStorage, lot: Lot): Promise<void> {
  const session = await seedSimulatedSession(storage, lot);
  storage.repository.updateRecord('lots', lot.id, {
    isTraining: true,
    trainerNote: 'Steady speed and clean overlaps. Count the passes aloud next time.',
  });
  storage.repository.createRecord('trainingRuns', {
    lotId: lot.id,
    sessionId: session.id,
    softSpotLocations: [getSoftSpotLocation(lot), getSitePosition(7, 3)],
    estimatedPassCount: 3,
    isEstimatedReady: true,
  });
}

async function selectPhonePosition({
  app,
  advanceTime,
  pressControl,
  typeText,
}: ScenarioContext): Promise<void> {
  const fix = { ...getSitePosition(8, 8), accuracyM: 2.5, speedKmh: 0, headingDeg: null };
  app.services.locationClient.emitFix(fix);
  await advanceTime(0);
  await pressControl('My position');
  await typeText('Plate load modulus', '112');
}

async function openCellDetails(context: ScenarioContext): Promise<void> {
  await tapMapCenter(context);
  await context.revealText('First stiffness');
}

async function playReplay({ advanceTime, pressControl }: ScenarioContext): Promise<void> {
  await advanceTime(18_000);
  await pressControl('Pause');
  await advanceTime(0);
}

function createScenario(
  name: string,
  routeName: LotRouteName,
  options: LotScenarioOptions = {},
): Scenario {
  const {
    lotOverrides,
    seedData = seedSimulatedSession,
    controlNames = [],
    revealedText,
  } = options;
  return {
    name,
    async prepareState(context) {
      const { storage } = context.app;
      const lot = seedLot(storage, { ...YARD_LOT_OVERRIDES, ...lotOverrides });
      await seedData(storage, lot);
      if (options.readBytes) {
        context.app.services.fileSystem.readBytes = options.readBytes;
      }
      await context.openRoute(routeName, { lotId: lot.id });
      for (const controlName of controlNames) {
        await context.pressControl(controlName);
      }
      if (revealedText) {
        await context.revealText(revealedText);
      }
      await options.finishState?.(context);
    },
  };
}

export const resultScenarios: Scenario[] = [
  createScenario('lot-result-summary', 'LotResult'),
  createScenario('lot-result-links', 'LotResult', { revealedText: 'Verification' }),
  createScenario('lot-result-histogram', 'LotResult', { revealedText: /^Standard deviation/ }),
  createScenario('lot-result-not-met', 'LotResult', {
    lotOverrides: ASPHALT_LOT_OVERRIDES,
    seedData: seedPartialSession,
  }),
  createScenario('lot-result-no-verdict', 'LotResult', {
    lotOverrides: { ...LANE_LOT_OVERRIDES, laneLengthM: null, laneWidthM: 3 },
  }),
  createScenario('lot-result-positions-only', 'LotResult', {
    lotOverrides: { targetStiffness: null, name: LONG_LOT_NAME },
    seedData: seedPositionsOnly,
  }),
  createScenario('lot-result-map', 'LotResult', { controlNames: ['Map'] }),
  createScenario('lot-result-cell', 'LotResult', {
    lotOverrides: ASPHALT_LOT_OVERRIDES,
    controlNames: ['Map'],
    finishState: openCellDetails,
  }),
  createScenario('lot-result-evaluation', 'LotResult', { controlNames: ['Evaluation'] }),
  createScenario('lot-result-passes', 'LotResult', {
    controlNames: ['Evaluation'],
    revealedText: 'Mean stiffness',
  }),
  createScenario('lot-result-evaluation-empty', 'LotResult', {
    seedData: seedPositionsOnly,
    controlNames: ['Evaluation'],
  }),
  createScenario('lot-result-menu', 'LotResult', { controlNames: ['More actions'] }),
  createScenario('lot-result-empty', 'LotResult', { seedData: () => Promise.resolve() }),
  createScenario('lot-result-loading', 'LotResult', { readBytes: () => new Promise(() => {}) }),
  createScenario('lot-result-read-error', 'LotResult', {
    readBytes: () => Promise.reject(new Error('EIO: simulated read failure')),
    revealedText: 'Try again',
  }),
  createScenario('verification-checks', 'Verification', { seedData: seedCalibration }),
  createScenario('verification-weak-areas', 'Verification', { controlNames: ['Weak areas'] }),
  createScenario('verification-calibration', 'Verification', {
    seedData: seedCalibration,
    controlNames: ['Calibration'],
    revealedText: 'Spot tests',
  }),
  createScenario('verification-spot-tests', 'Verification', {
    seedData: seedCalibration,
    controlNames: ['Calibration'],
    revealedText: '9 spot tests',
  }),
  createScenario('verification-spot-tests-outdated', 'Verification', {
    seedData: seedOutdatedSpotTests,
    controlNames: ['Calibration'],
  }),
  createScenario('verification-calibration-empty', 'Verification', {
    controlNames: ['Calibration'],
  }),
  createScenario('verification-rules-default', 'VerificationRules'),
  createScenario('spot-test-invalid', 'SpotTestForm', { controlNames: ['Save'] }),
  createScenario('spot-test-filled', 'SpotTestForm', {
    seedData: seedCalibration,
    finishState: selectPhonePosition,
  }),
  createScenario('sessions-list', 'Sessions', { seedData: seedMixedSessions }),
  createScenario('sessions-exclude', 'Sessions', { controlNames: ['Exclude session'] }),
  createScenario('sessions-end', 'Sessions', {
    seedData: seedMixedSessions,
    controlNames: ['End session'],
  }),
  createScenario('replay-paused', 'Replay', {
    controlNames: [/^Playback speed/, 'Play'],
    finishState: playReplay,
  }),
  createScenario('replay-loading', 'Replay', { readBytes: () => new Promise(() => {}) }),
  createScenario('replay-empty', 'Replay', {
    seedData: (storage, lot) => seedSession(storage, lot, []),
  }),
  createScenario('training-comparison', 'Training', { seedData: seedTrainingRun }),
  createScenario('training-marks', 'Training', {
    seedData: seedTrainingRun,
    revealedText: /^Confirmed/,
  }),
  createScenario('training-empty', 'Training'),
];
