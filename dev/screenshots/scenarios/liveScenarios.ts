import type { Lot } from '../../../src/domain/records';
import { DEFAULT_COLOR_THRESHOLDS } from '../../../src/domain/settings';
import { FakeGoogleMap } from '../../fakes/FakeGoogleMap';
import {
  ASPHALT_LOT_OVERRIDES,
  createRectangleBoundary,
  getSitePosition,
  LANE_LOT_OVERRIDES,
  seedLot,
} from '../../fixtures/recordFixtures';
import { seedSimulatedSession } from '../../simulator/seedSimulatedSession';
import { SIMULATED_GNSS_RECEIVER, SIMULATED_ROLLERS } from '../../simulator/simulatedMachines';
import type { SimulatorControls } from '../../simulator/SiteSimulator';
import type { Scenario, ScenarioContext } from '../scenario';
import { tapMapCenter } from '../tapMapCenter';

const DAY_MS = 86_400_000;

const ROAD_LOT: Partial<Lot> = {
  ...ASPHALT_LOT_OVERRIDES,
  name: 'Km 2+400',
  targetPasses: 4,
  boundary: [
    getSitePosition(0, 0),
    getSitePosition(7.8, -4.5),
    getSitePosition(27.8, 30.1),
    getSitePosition(20, 34.6),
  ],
};

const LANE_LOT: Partial<Lot> = {
  ...ROAD_LOT,
  ...LANE_LOT_OVERRIDES,
  name: 'Tunnel east',
  laneLengthM: 40,
};

async function openLot(context: ScenarioContext, overrides = ROAD_LOT): Promise<Lot> {
  const lot = seedLot(context.app.storage, overrides);
  await context.openRoute('LiveRecording', { lotId: lot.id });
  return lot;
}

async function connectRoller(context: ScenarioContext, overrides = ROAD_LOT): Promise<Lot> {
  const lot = await openLot(context, overrides);
  const { connection } = context.app.accountServices.recording;
  connection.connectMachine(SIMULATED_ROLLERS[lot.machineType].advertisement);
  await context.advanceTime(600);
  return lot;
}

async function startRecording(context: ScenarioContext, overrides = ROAD_LOT): Promise<Lot> {
  const lot = await connectRoller(context, overrides);
  const startTimeMs = Date.parse(lot.createdAt) - DAY_MS;
  await seedSimulatedSession(context.app.storage, lot, { completionRatio: 0.5, startTimeMs });
  await context.pressControl('Start');
  await context.advanceTime(15_000);
  return lot;
}

async function recordWithGnssReceiver(context: ScenarioContext): Promise<void> {
  await openLot(context, { targetStiffness: null });
  const { connection } = context.app.accountServices.recording;
  connection.connectMachine(SIMULATED_GNSS_RECEIVER.advertisement);
  await context.advanceTime(600);
  connection.saveMachineSettings({ name: 'Hired roller', antennaOffsetM: 1 });
  await context.pressControl('Start');
  await context.advanceTime(32_000);
}

async function startTrainingRun(context: ScenarioContext): Promise<void> {
  await connectRoller(context, { isTraining: true });
  await context.pressControl('Start');
  await context.pressControl('Start a training run');
  await context.advanceTime(8000);
  await context.pressControl('Feels soft here');
}

function defineScenario(
  state: string,
  prepareScreen: (context: ScenarioContext) => Promise<unknown>,
  controlNames: string[] = [],
): Scenario {
  return {
    name: `live-${state}`,
    async prepareState(context) {
      await prepareScreen(context);
      for (const controlName of controlNames) {
        await context.pressControl(controlName);
      }
    },
  };
}

function defineEventScenario(
  state: string,
  applyEvent: (context: ScenarioContext, lot: Lot) => unknown,
): Scenario {
  return defineScenario(state, async context => {
    await applyEvent(context, await startRecording(context));
    await context.advanceTime(11_000);
  });
}

function defineSignalScenario(state: string, controls: Partial<SimulatorControls>): Scenario {
  return defineEventScenario(state, ({ app }) => Object.assign(app.simulator.controls, controls));
}

function defineLoadScenario(state: string, readBytes: () => Promise<Uint8Array>): Scenario {
  return defineScenario(state, async ({ app, openRoute }) => {
    const lot = seedLot(app.storage, ROAD_LOT);
    await seedSimulatedSession(app.storage, lot, { completionRatio: 0.1 });
    app.services.fileSystem.readBytes = readBytes;
    await openRoute('LiveRecording', { lotId: lot.id });
  });
}

export const liveScenarios: Scenario[] = [
  defineScenario('not-connected', openLot),
  defineScenario('ready', connectRoller),
  defineScenario('recording', startRecording),
  defineScenario('paused', startRecording, ['Pause', 'Show the whole lot']),
  defineScenario('stop', startRecording, ['Stop']),
  {
    ...defineScenario('base-map', startRecording),
    appOptions: { platform: { GoogleMap: FakeGoogleMap } },
  },
  defineLoadScenario('loading', () => new Promise(() => {})),
  defineLoadScenario('load-error', () => Promise.reject(new Error('EIO: read failed'))),
  defineSignalScenario('link-lost', { isSending: false }),
  defineSignalScenario('gps-lost', { positionQuality: 'none' }),
  defineSignalScenario('poor-accuracy', { positionQuality: 'poor' }),
  defineSignalScenario('no-machine-data', { isSendingReadings: false }),
  defineSignalScenario('drum-jump', { readingOverrides: { jumpPct: 34 } }),
  defineSignalScenario('cold-asphalt', { readingOverrides: { tempC: 84 } }),
  defineScenario('waiting-for-gps', context => {
    context.app.simulator.controls.positionQuality = 'none';
    return connectRoller(context);
  }),
  defineScenario('no-further-gain', async context => {
    context.app.simulator.controls.readingOverrides = { stiffness: 40 };
    await connectRoller(context, {});
    await context.pressControl('Start');
    await context.advanceTime(30_000);
  }),
  defineScenario('cell-details', async context => {
    await startRecording(context);
    await context.pressControl('Pause');
    await context.pressControl('Show the whole lot');
    await tapMapCenter(context);
  }),
  defineScenario(
    'unit-mismatch',
    context => connectRoller(context, { ...ROAD_LOT, stiffnessUnit: 'MN/m²' }),
    ['Start'],
  ),
  {
    ...defineScenario('gnss-receiver', recordWithGnssReceiver),
    appOptions: { platform: { GoogleMap: FakeGoogleMap } },
  },
  defineEventScenario('too-fast-us-units', ({ app }) =>
    app.appServices.settingsStore.setState({
      unitSystem: 'us',
      colorThresholds: { ...DEFAULT_COLOR_THRESHOLDS, maxSpeedKmh: 4.2 },
    }),
  ),
  defineEventScenario('storage-full', ({ app }) => {
    app.services.fileSystem.freeByteCount = 0;
  }),
  defineEventScenario('outside-lot', ({ app }, lot) =>
    app.storage.repository.updateRecord('lots', lot.id, {
      boundary: createRectangleBoundary(14, 14),
    }),
  ),
  defineEventScenario('interrupted', ({ app }) => {
    const { recorder, connection } = app.accountServices.recording;
    connection.disconnectMachine();
    // A scenario cannot restart the app, so it sets the state that a restart leads to.
    recorder.store.setState(({ recording }) => ({
      recording: recording && { ...recording, pauseReason: 'interrupted' },
    }));
  }),
  defineEventScenario('remotely-ended', ({ app: { storage } }) => {
    for (const { id, startedAt } of storage.repository.listRecords('sessions')) {
      storage.repository.updateRecord('sessions', id, { state: 'completed', endedAt: startedAt });
    }
  }),
  defineEventScenario('other-lot', context => openLot(context, {})),
  defineScenario('lane-prompt', context => startRecording(context, LANE_LOT)),
  defineScenario('lanes', context => startRecording(context, LANE_LOT), ['Yes']),
  defineScenario('lane-views', context => startRecording(context, LANE_LOT), ['Yes', 'Map view']),
  defineScenario('lane-distance', context => startRecording(context, LANE_LOT), ['No']),
  defineScenario(
    'many-lanes',
    context => startRecording(context, { ...LANE_LOT, laneCount: 20, laneLengthM: null }),
    ['Yes'],
  ),
  defineScenario('lane-choice', context => openLot(context, { ...LANE_LOT, laneCount: 20 }), [
    'Choose the lane',
  ]),
  defineScenario(
    'split-lanes',
    context => connectRoller(context, { ...LANE_LOT, laneWidthM: 3.25 }),
    ['Start'],
  ),
  defineScenario('training-choice', context => connectRoller(context, { isTraining: true }), [
    'Start',
  ]),
  defineScenario('training-run', startTrainingRun),
  defineScenario('training-estimate', startTrainingRun, ['Stop']),
];
