import { COMPACTOR_SETTINGS } from '../../dev/fixtures/recordFixtures';
import { RecordingHarness } from '../../test/support/RecordingHarness';
import { isRecordId } from '../domain/fieldSchemas';
import { getMachineId } from './machineRegistry';

function getMachine({ connection }) {
  return connection.store.getState().machine;
}

async function connectGnssReceiver() {
  const harness = new RecordingHarness();
  await harness.connectGnssReceiver();
  return harness;
}

test('a roller is stored once under its receiver id', async () => {
  const harness = new RecordingHarness();

  await harness.connectRoller();
  await harness.connectRoller();

  expect(harness.phone.storage.repository.listRecords('machines')).toMatchObject([
    { id: 'R-0001', ...COMPACTOR_SETTINGS },
  ]);
});

test('a reported setting takes precedence over an entered one', async () => {
  const harness = new RecordingHarness();
  harness.machine.settings = { ...COMPACTOR_SETTINGS, drumWidthM: 2, antennaOffsetM: null };
  await harness.connectRoller();

  harness.connection.saveMachineSettings({ drumWidthM: 3, antennaOffsetM: 1.2 });
  await harness.connectRoller();

  expect(getMachine(harness)).toMatchObject({ drumWidthM: 2, antennaOffsetM: 1.2 });
});

test('a new GNSS receiver has no machine until the user enters one', async () => {
  const { connection } = await connectGnssReceiver();

  expect(connection.store.getState()).toMatchObject({ status: 'connected', machine: null });
});

test('the settings of a GNSS receiver are remembered after a restart', async () => {
  const harness = await connectGnssReceiver();
  const settings = { type: 'tandem', drumWidthM: 1.2, antennaOffsetM: -0.8 };
  harness.connection.saveMachineSettings(settings);

  await harness.restartApp();
  await harness.connectRoller();

  expect(getMachine(harness)).toMatchObject({ ...settings, dataSource: 'gnssReceiver' });
});

test('a slow first connection is not cancelled by the retry interval', async () => {
  const harness = new RecordingHarness();
  harness.peripheral.connectionResponse = 'ignore';

  harness.connection.connectMachine(harness.peripheral.advertisement);
  await harness.advanceTime(14_000);

  expect(harness.peripheral.connectionAttemptCount).toBe(1);
});

test('choosing another source closes the previous link', async () => {
  const harness = new RecordingHarness();
  await harness.connectRoller();

  harness.connection.connectMachine(null);
  await harness.advanceTime(10_000);

  expect(harness.peripheral.isConnected()).toBe(false);
});

test('receiver ids with special characters give distinct, valid machine ids', () => {
  const machineIds = ['../a', 'a/b', 'a b', '_a', 'ü'.repeat(200)].map(getMachineId);

  expect(machineIds.every(isRecordId)).toBe(true);
  expect(new Set(machineIds).size).toBe(5);
});
