import { FakeApp } from '../../dev/fakes/FakeApp';
import { seedLot } from '../../dev/fixtures/recordFixtures';
import { COMPLIANT_PASSES } from '../../dev/fixtures/resultFixtures';
import { generateLotPasses, seedSession } from '../../dev/fixtures/sessionFixtures';
import { openRoute, renderApp } from './renderApp';

/** Opens `routeName` for a lot with one completed session. `seedRecords` runs before the render. */
export async function openRecordedLot(routeName, options = {}) {
  const {
    lotOverrides,
    passes = COMPLIANT_PASSES,
    generateSamples = lot => generateLotPasses(lot, passes),
    seedRecords,
  } = options;
  const app = new FakeApp();
  const { storage } = app;
  const lot = seedLot(storage, lotOverrides);
  const session = await seedSession(storage, lot, generateSamples(lot));
  await seedRecords?.({ app, storage, lot, session });
  await renderApp(app);
  await openRoute(routeName, { lotId: lot.id });
  return { app, storage, lot, session };
}
