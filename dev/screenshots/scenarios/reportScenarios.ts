import type { Lot } from '../../../src/domain/records';
import { editOnOtherDevice, syncApp } from '../../fixtures/conflictFixtures';
import {
  createRectangleBoundary,
  LANE_LOT_OVERRIDES,
  seedLot,
} from '../../fixtures/recordFixtures';
import { seedSessionRecord } from '../../fixtures/sessionFixtures';
import { LONGEST_NAME } from '../../fixtures/siteFixtures';
import { seedSimulatedSession } from '../../simulator/seedSimulatedSession';
import type { Scenario, ScenarioContext } from '../scenario';

const CREATE_LABEL = 'Create and share PDF';

type PrepareLotState = (context: ScenarioContext, lot: Lot) => Promise<unknown>;

function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}

function createRecordedScenario(
  name: string,
  prepareState: PrepareLotState,
  lotOverrides: Partial<Lot> = {},
): Scenario {
  return {
    name,
    async prepareState(context) {
      const { storage } = context.app;
      const lot = seedLot(storage, { boundary: createRectangleBoundary(12, 20), ...lotOverrides });
      await seedSimulatedSession(storage, lot, { completionRatio: 0.95 });
      await prepareState(context, lot);
    },
  };
}

async function openReport({ openRoute, advanceTime }: ScenarioContext, lot: Lot): Promise<void> {
  await openRoute('Report', { lotId: lot.id });
  await advanceTime(0);
}

function openExport({ openRoute }: ScenarioContext, lot: Lot): Promise<void> {
  return openRoute('Export', { lotId: lot.id });
}

export const reportScenarios: Scenario[] = [
  createRecordedScenario('report-preview', openReport),
  createRecordedScenario('report-loading', (context, lot) => {
    context.app.storage.compactionService.loadLot = waitForever;
    return openReport(context, lot);
  }),
  createRecordedScenario('report-error', (context, lot) => {
    context.app.storage.compactionService.loadLot = () => Promise.reject(new Error('read failed'));
    return openReport(context, lot);
  }),
  createRecordedScenario('report-empty', async (context, lot) => {
    await openReport(context, lot);
    await context.pressControl('Reports (0)');
  }),
  createRecordedScenario('report-creating', async (context, lot) => {
    context.app.services.pdfPrinter.printPdf = waitForever;
    await openReport(context, lot);
    await context.pressControl(CREATE_LABEL);
  }),
  createRecordedScenario('report-revisions', async (context, lot) => {
    const { app, pressControl, advanceTime } = context;
    await openReport(context, lot);
    await pressControl(CREATE_LABEL);
    await context.revealText('Revision 1');
    await syncApp(app);
    app.services.device.setOnline(false);
    app.storage.repository.updateRecord('lots', lot.id, { targetPasses: 2 });
    await advanceTime(1000);
    await pressControl(CREATE_LABEL);
    await context.revealText('Revision 2');
  }),
  createRecordedScenario(
    'report-upload-failed',
    async (context, lot) => {
      const { app } = context;
      await openReport(context, lot);
      await context.pressControl(CREATE_LABEL);
      await context.revealText('Revision 1');
      await app.services.fileSystem.removePath(`${app.storage.accountDirectory}/reports`);
      await syncApp(app);
    },
    LANE_LOT_OVERRIDES,
  ),
  createRecordedScenario(
    'report-recording',
    (context, lot) => {
      seedSessionRecord(context.app.storage, lot, { installationId: 'other-installation' });
      return openReport(context, lot);
    },
    { name: LONGEST_NAME },
  ),
  createRecordedScenario('report-downloading', async (context, lot) => {
    const { app } = context;
    await editOnOtherDevice(app, storage => seedSimulatedSession(storage, lot));
    app.services.backend.network.selectFault = ({ endpointName }) =>
      endpointName.includes('downloadSamples') ? 'lostRequest' : null;
    await syncApp(app);
    await openReport(context, lot);
  }),
  createRecordedScenario('export-ready', openExport),
  createRecordedScenario(
    'export-writing',
    async (context, lot) => {
      context.app.services.shareSheet.shareFile = waitForever;
      await openExport(context, lot);
      await context.pressControl('Share CSV');
    },
    LANE_LOT_OVERRIDES,
  ),
  {
    name: 'export-empty',
    prepareState: context => openExport(context, seedLot(context.app.storage)),
  },
];
