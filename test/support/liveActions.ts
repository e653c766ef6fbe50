import { screen } from '@testing-library/react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import { seedLot } from '../../dev/fixtures/recordFixtures';
import { SIMULATED_ROLLERS } from '../../dev/simulator/simulatedMachines';
import { layoutMap } from './mapActions';
import { advanceTime, applyChange, openRoute, pressControl, renderApp } from './renderApp';

export async function connectMachine(app, machine = SIMULATED_ROLLERS.compactor) {
  const { connection } = app.accountServices.recording;
  await applyChange(() => connection.connectMachine(machine.advertisement));
  await advanceTime(500);
}

/** Opens the live screen of a new lot, without a machine. */
export async function openLiveScreen(lotOverrides = {}, app = new FakeApp()) {
  const lot = seedLot(app.storage, lotOverrides);
  await renderApp(app);
  await openRoute('LiveRecording', { lotId: lot.id });
  await layoutMap();
  const listSessions = () => app.storage.repository.listChildRecords('sessions', lot.id);
  return { app, lot, listSessions };
}

/** Opens the live screen of a new lot and presses Start with the simulated roller connected. */
export async function startRecording(lotOverrides = {}, app = new FakeApp()) {
  const context = await openLiveScreen(lotOverrides, app);
  await connectMachine(app, SIMULATED_ROLLERS[context.lot.machineType]);
  await pressControl('Start');
  return context;
}

/** Returns the value of a metric tile, followed by its caption and state. */
export function readTile(metricName) {
  const { props } = screen.getByTestId(`${metricName}Tile`);
  return props['aria-valuetext'];
}
