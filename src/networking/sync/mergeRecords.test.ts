import { COMPACTOR_SETTINGS, seedLot } from '../../../dev/fixtures/recordFixtures';
import { generatePasses, seedSessionRecord } from '../../../dev/fixtures/sessionFixtures';
import { createSyncDevices, syncInOrder } from '../../../test/support/SyncDevice';

const MORNING = '2027-05-12T07:00:00.000Z';
const EVENING = '2027-05-12T17:00:00.000Z';

let monitoringDevice;
let recordingDevice;

beforeEach(() => {
  [monitoringDevice, recordingDevice] = createSyncDevices(2);
  recordingDevice.platform.clock.skipTime(1000);
});

describe('a machine', () => {
  function createMachine(device, overrides) {
    const fields = { ...COMPACTOR_SETTINGS, lastConnectedAt: MORNING, ...overrides };
    device.repository.createRecord('machines', fields, 'R-1');
  }

  it('that two devices create with equal settings has no conflict', async () => {
    createMachine(monitoringDevice);
    createMachine(recordingDevice, { lastConnectedAt: EVENING });

    await syncInOrder(monitoringDevice, recordingDevice, monitoringDevice);

    expect(monitoringDevice.repository.getRecord('machines', 'R-1').lastConnectedAt).toBe(EVENING);
  });

  it('that two devices create with different settings is a conflict', async () => {
    createMachine(monitoringDevice, { drumWidthM: 1.7 });
    createMachine(recordingDevice);

    await syncInOrder(monitoringDevice, recordingDevice);

    expect(recordingDevice.status.conflicts).toMatchObject([
      { conflict: { record: { drumWidthM: 1.7 } } },
    ]);
  });

  it('is a conflict when two devices change the same setting', async () => {
    createMachine(monitoringDevice);
    await syncInOrder(monitoringDevice, recordingDevice);
    monitoringDevice.repository.updateRecord('machines', 'R-1', { drumWidthM: 1.7 });
    recordingDevice.repository.updateRecord('machines', 'R-1', { drumWidthM: 1.9 });

    await syncInOrder(monitoringDevice, recordingDevice);

    expect(recordingDevice.status.conflicts).toMatchObject([
      { record: { drumWidthM: 1.9 }, conflict: { record: { drumWidthM: 1.7 } } },
    ]);
  });

  it('keeps an edited setting when another device connects later', async () => {
    createMachine(monitoringDevice);
    await syncInOrder(monitoringDevice, recordingDevice);
    monitoringDevice.repository.updateRecord('machines', 'R-1', { drumWidthM: 2.1 });
    recordingDevice.repository.updateRecord('machines', 'R-1', { lastConnectedAt: EVENING });

    await syncInOrder(monitoringDevice, recordingDevice, monitoringDevice);

    expect(monitoringDevice.repository.getRecord('machines', 'R-1')).toMatchObject({
      drumWidthM: 2.1,
      lastConnectedAt: EVENING,
    });
  });
});

describe('a session that another device ends', () => {
  let lot;
  let session;

  beforeEach(async () => {
    lot = seedLot(recordingDevice.storage);
    session = seedSessionRecord(recordingDevice.storage, lot);
    await syncInOrder(recordingDevice, monitoringDevice);
    monitoringDevice.repository.updateRecord('sessions', session.id, {
      state: 'completed',
      endedAt: MORNING,
    });
  });

  it('continues while its device is recording', async () => {
    await syncInOrder(monitoringDevice, recordingDevice, monitoringDevice);

    expect(monitoringDevice.repository.getRecord('sessions', session.id).state).toBe('recording');
  });

  it('ends when its device has paused it', async () => {
    recordingDevice.repository.updateRecord('sessions', session.id, {
      state: 'paused',
      sampleCount: 40,
    });

    await syncInOrder(monitoringDevice, recordingDevice);

    expect(recordingDevice.repository.getRecord('sessions', session.id)).toMatchObject({
      state: 'completed',
      sampleCount: 40,
    });
  });

  it('takes the end time from its device', async () => {
    recordingDevice.repository.updateRecord('sessions', session.id, {
      state: 'completed',
      endedAt: EVENING,
    });

    await syncInOrder(monitoringDevice, recordingDevice, monitoringDevice);

    expect(monitoringDevice.repository.getRecord('sessions', session.id).endedAt).toBe(EVENING);
  });

  it('still receives late samples', async () => {
    await recordingDevice.appendSamples(session, generatePasses(lot, [{}]));
    recordingDevice.repository.updateRecord('sessions', session.id, { state: 'paused' });

    await syncInOrder(monitoringDevice, recordingDevice, monitoringDevice);

    expect((await monitoringDevice.loadSummary(lot)).coveredCellCount).toBe(120);
  });
});

test('the upload of a report does not conflict with its deletion', async () => {
  const report = await recordingDevice.createReport(seedLot(recordingDevice.storage), {
    pdf: Uint8Array.of(1),
  });
  await syncInOrder(recordingDevice, monitoringDevice);
  monitoringDevice.repository.deleteRecord('reports', report.id);

  await syncInOrder(recordingDevice, monitoringDevice, recordingDevice);

  expect(recordingDevice.repository.listRecords('reports')).toEqual([]);
});
