import { FakeApp } from '../../dev/fakes/FakeApp';
import { seedLot } from '../../dev/fixtures/recordFixtures';
import { advanceTime, openRoute, pressControl, renderApp } from './renderApp';

export async function openMachineConnection({
  app = new FakeApp(),
  permissions = {},
  lotOverrides = {},
} = {}) {
  const lot = seedLot(app.storage, lotOverrides);
  Object.assign(app.services.permissionClient.states, permissions);
  await renderApp(app);
  await openRoute('MachineConnection', { lotId: lot.id });
  return { app, lot };
}

export async function selectReceiver(name) {
  await pressControl(name);
  await advanceTime(500);
}
