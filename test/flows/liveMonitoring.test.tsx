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
  const cab = new FakeApp();
  const office = new FakeApp({ server: cab.services.backend.server });
  const lot = seedLot(cab.storage, { targetPasses: 2 });
  const writer = cab.storage.sampleStore.openWriter(seedSessionRecord(cab.storage, lot).id);
  const samples = generatePasses(lot, [{}, {}]);
  samples.splice(0, samples.length / 2).forEach(writer.appendSample);
  await writer.flushSamples();
  cab.services.device.setForeground(false);
  await syncApp(cab);
  await syncApp(office);
  await renderApp(office);
  await openRoute('LotResult', { lotId: lot.id });
  await layoutMap();
  expect(listCellColors()).toEqual([MAP_COLORS.below]);

  samples.forEach(writer.appendSample);
  await writer.flushSamples();
  await applyChange(() => advanceApps([office, cab], 28));
  await applyChange(() => advanceApps([office, cab], 1));

  expect(listCellColors()).toEqual([MAP_COLORS.onTarget]);
});
