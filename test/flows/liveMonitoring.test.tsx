import { FakeApp } from '../../dev/fakes/FakeApp';
import { syncApp } from '../../dev/fixtures/conflictFixtures';
import { seedLot } from '../../dev/fixtures/recordFixtures';
import { generatePasses, seedSessionRecord } from '../../dev/fixtures/sessionFixtures';
import { MAP_COLORS } from '../../src/theme/tokens';
import { layoutMap, listCellRectangles } from '../support/mapActions';
import { applyChange, openRoute, renderApp } from '../support/renderApp';

async function advanceApps(apps, durationS) {
  for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
    for (const { services, accountServices } of apps) {
      await services.clock.advanceTime(1000);
      await accountServices.syncService.waitUntilIdle();
    }
  }
}

function listCellColors() {
  return [...new Set(listCellRectangles().map(({ color }) => color))];
}

test('an open lot shows the new passes of a locked phone within 30 s', async () => {
  const recordingApp = new FakeApp();
  const monitoringApp = new FakeApp({ server: recordingApp.services.backend.server });
  const lot = seedLot(recordingApp.storage, { targetPasses: 2 });
  const writer = recordingApp.storage.sampleStore.openWriter(
    seedSessionRecord(recordingApp.storage, lot).id,
  );
  const samples = generatePasses(lot, [{}, {}]);
  samples.splice(0, samples.length / 2).forEach(writer.appendSample);
  await writer.flushSamples();
  recordingApp.services.device.setForeground(false);
  await syncApp(recordingApp);
  await syncApp(monitoringApp);
  await renderApp(monitoringApp);
  await openRoute('LotResult', { lotId: lot.id });
  await layoutMap();
  expect(listCellColors()).toEqual([MAP_COLORS.below]);

  samples.forEach(writer.appendSample);
  await writer.flushSamples();
  await applyChange(() => advanceApps([monitoringApp, recordingApp], 28));
  await applyChange(() => advanceApps([monitoringApp, recordingApp], 1));

  expect(listCellColors()).toEqual([MAP_COLORS.onTarget]);
});
