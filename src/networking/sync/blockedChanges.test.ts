import { LANE_LOT_OVERRIDES, seedLot } from '../../../dev/fixtures/recordFixtures';
import {
  generatePasses,
  seedSession,
  seedSessionRecord,
} from '../../../dev/fixtures/sessionFixtures';
import { createSyncDevices, syncInOrder } from '../../../test/support/SyncDevice';
import { getProjectSyncState } from './syncStatus';

const CELLS_PER_STRIP = 120;

let monitoringDevice;
let recordingDevice;
let lot;
let projectKey;

function recordStrip(device, stripIndex) {
  return seedSession(device.storage, lot, generatePasses(lot, [{ stripIndex }]));
}

async function resolveAndSync(device, keptSide) {
  device.syncService.resolveConflict(device.status.conflicts[0], keptSide);
  await syncInOrder(device, monitoringDevice, recordingDevice);
}

function getServerData() {
  return monitoringDevice.backend.server.getUserData(monitoringDevice.userId);
}

beforeEach(async () => {
  [monitoringDevice, recordingDevice] = createSyncDevices(2);
  lot = seedLot(monitoringDevice.storage);
  projectKey = { collection: 'projects', id: lot.projectId };
  await recordStrip(monitoringDevice, 0);
  await syncInOrder(monitoringDevice, recordingDevice);
});

describe('concurrent edits', () => {
  async function editOnBoth(remoteName, localName) {
    monitoringDevice.repository.updateRecord('lots', lot.id, { name: remoteName });
    recordingDevice.repository.updateRecord('lots', lot.id, { name: localName });
    await syncInOrder(monitoringDevice, recordingDevice);
  }

  it('set the sync state of the project to conflict, also after a restart', async () => {
    await editOnBoth('Remote name', 'Local name');

    await recordingDevice.restartProcess();

    expect(getProjectSyncState(recordingDevice.status, lot.projectId)).toBe('conflict');
  });

  it('stay a conflict when the user chooses against an outdated version', async () => {
    await editOnBoth('Remote name', 'Local name');
    const [shownChange] = recordingDevice.status.conflicts;
    await editOnBoth('Remote name, corrected', 'Local name');

    recordingDevice.syncService.resolveConflict(shownChange, 'local');
    await recordingDevice.syncOnce();

    expect(recordingDevice.status.conflicts).toMatchObject([
      { conflict: { record: { name: 'Remote name, corrected' } } },
    ]);
  });

  it('are no conflict when they are equal', async () => {
    await editOnBoth('East', 'East');

    expect(recordingDevice.status.pendingCount).toBe(0);
  });

  it.each([
    ['local', 'Local name'],
    ['remote', 'Remote name'],
  ])('end with the %s version on both devices', async (keptSide, expectedName) => {
    await editOnBoth('Remote name', 'Local name');

    await resolveAndSync(recordingDevice, keptSide);

    expect(recordingDevice.repository.getRecord('lots', lot.id).name).toBe(expectedName);
    expect(monitoringDevice.getRecordsById()).toEqual(recordingDevice.getRecordsById());
  });
});

describe('an undisputed deletion of a project', () => {
  beforeEach(async () => {
    await recordingDevice.createReport(lot, { pdf: Uint8Array.of(1), png: Uint8Array.of(2) });
    await syncInOrder(recordingDevice, recordingDevice, monitoringDevice);
    monitoringDevice.repository.deleteRecord('projects', lot.projectId);
    await syncInOrder(monitoringDevice, recordingDevice);
  });

  it('leaves only tombstones on the server', () => {
    const { database, fileStore } = getServerData();

    expect(database.listAllRecords().map(({ recordJson }) => recordJson)).toEqual(
      Array(5).fill(null),
    );
    expect(fileStore.listFileIds()).toEqual([]);
  });

  it('removes the records and files from the other device', () => {
    expect(recordingDevice.getRecordsById()).toEqual({});
    expect(recordingDevice.platform.fileSystem.listFilePaths()).toEqual([]);
  });
});

test('the next push completes a file removal that failed', async () => {
  const { fileStore } = getServerData();
  jest.spyOn(fileStore, 'removeFile').mockRejectedValueOnce(new Error('deadline exceeded'));
  monitoringDevice.repository.deleteRecord('projects', lot.projectId);

  await syncInOrder(monitoringDevice, monitoringDevice);

  expect(fileStore.listFileIds()).toEqual([]);
});

describe('a deletion on another device', () => {
  async function deleteProjectRemotely() {
    monitoringDevice.repository.deleteRecord('projects', lot.projectId);
    await syncInOrder(monitoringDevice, recordingDevice);
  }

  it('is one conflict at its root when a descendant was edited', async () => {
    recordingDevice.repository.updateRecord('lots', lot.id, { name: 'Local name' });

    await deleteProjectRemotely();

    expect(recordingDevice.status.conflicts).toMatchObject([projectKey]);
  });

  it('is a conflict when a session is synced but its samples are not', async () => {
    await recordStrip(recordingDevice, 1);
    recordingDevice.injectFault('uploadSamples', 'lostRequest');
    await syncInOrder(recordingDevice, monitoringDevice);

    await deleteProjectRemotely();

    expect(recordingDevice.status.conflicts).toMatchObject([projectKey]);
  });

  it('is undone with all recordings when the user keeps the project', async () => {
    await recordStrip(recordingDevice, 1);
    await deleteProjectRemotely();

    await resolveAndSync(recordingDevice, 'local');

    expect((await monitoringDevice.loadSummary(lot)).coveredCellCount).toBe(2 * CELLS_PER_STRIP);
  });

  it('uploads a report again when the user keeps the project', async () => {
    const report = await recordingDevice.createReport(lot, { pdf: Uint8Array.of(7) });
    await syncInOrder(recordingDevice, recordingDevice, monitoringDevice);
    await recordStrip(recordingDevice, 1);
    await deleteProjectRemotely();

    await resolveAndSync(recordingDevice, 'local');
    await monitoringDevice.syncService.downloadReport(report);

    expect(monitoringDevice.readReportFile(report, 'pdf')).toEqual(Buffer.of(7));
  });

  it('removes the unsynced recording when the user accepts it', async () => {
    await recordStrip(recordingDevice, 1);
    await deleteProjectRemotely();

    await resolveAndSync(recordingDevice, 'remote');

    expect(recordingDevice.getRecordsById()).toEqual({});
    expect(recordingDevice.status.pendingCount).toBe(0);
  });

  it('cannot be accepted during a recording', async () => {
    seedSessionRecord(recordingDevice.storage, lot);
    await deleteProjectRemotely();

    expect(() =>
      recordingDevice.syncService.resolveConflict(recordingDevice.status.conflicts[0], 'remote'),
    ).toThrow('not completed');
  });
});

describe('a deletion of a recording that this device has not seen', () => {
  beforeEach(async () => {
    await recordStrip(recordingDevice, 1);
    monitoringDevice.repository.deleteRecord('projects', lot.projectId);
    await syncInOrder(recordingDevice, monitoringDevice, recordingDevice);
  });

  it('is a conflict that deletes nothing elsewhere', () => {
    expect(monitoringDevice.status.conflicts).toMatchObject([projectKey]);
    expect(recordingDevice.repository.listRecords('sessions')).toHaveLength(2);
  });

  it('is undone with all recordings when the user keeps the remote version', async () => {
    await resolveAndSync(monitoringDevice, 'remote');

    expect((await monitoringDevice.loadSummary(lot)).coveredCellCount).toBe(2 * CELLS_PER_STRIP);
  });

  it('is applied when the user confirms it', async () => {
    await resolveAndSync(monitoringDevice, 'local');

    expect(recordingDevice.getRecordsById()).toEqual({});
  });
});

describe('a change of the mode of a lot that another device has recorded', () => {
  beforeEach(async () => {
    lot = seedLot(monitoringDevice.storage);
    await syncInOrder(monitoringDevice, recordingDevice);
    await recordStrip(recordingDevice, 0);
    monitoringDevice.repository.updateRecord('lots', lot.id, LANE_LOT_OVERRIDES);
    await syncInOrder(monitoringDevice, recordingDevice);
  });

  it.each([
    ['local', 'area'],
    ['remote', 'lane'],
  ])('is a conflict whose %s version ends with the mode %s', async (keptSide, expectedMode) => {
    await resolveAndSync(recordingDevice, keptSide);

    expect(recordingDevice.repository.getRecord('lots', lot.id).mode).toBe(expectedMode);
    expect(monitoringDevice.getRecordsById()).toEqual(recordingDevice.getRecordsById());
  });
});
