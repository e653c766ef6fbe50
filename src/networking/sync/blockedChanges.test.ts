import { LANE_LOT_OVERRIDES, seedLot } from '../../../dev/fixtures/recordFixtures';
import {
  generatePasses,
  seedSession,
  seedSessionRecord,
} from '../../../dev/fixtures/sessionFixtures';
import { createSyncDevices, syncInOrder } from '../../../test/support/SyncDevice';
import { getProjectSyncState } from './syncStatus';

const CELLS_PER_STRIP = 120;

let office;
let cab;
let lot;
let projectKey;

function recordStrip(device, stripIndex) {
  return seedSession(device.storage, lot, generatePasses(lot, [{ stripIndex }]));
}

async function resolveAndSync(device, keptSide) {
  device.syncService.resolveConflict(device.status.conflicts[0], keptSide);
  await syncInOrder(device, office, cab);
}

function getServerData() {
  return office.backend.server.getUserData(office.userId);
}

beforeEach(async () => {
  [office, cab] = createSyncDevices(2);
  lot = seedLot(office.storage);
  projectKey = { collection: 'projects', id: lot.projectId };
  await recordStrip(office, 0);
  await syncInOrder(office, cab);
});

describe('concurrent edits', () => {
  async function editOnBoth(officeName, cabName) {
    office.repository.updateRecord('lots', lot.id, { name: officeName });
    cab.repository.updateRecord('lots', lot.id, { name: cabName });
    await syncInOrder(office, cab);
  }

  it('set the sync state of the project to conflict, also after a restart', async () => {
    await editOnBoth('Office', 'Cab');

    await cab.restartProcess();

    expect(getProjectSyncState(cab.status, lot.projectId)).toBe('conflict');
  });

  it('stay a conflict when the user chooses against an outdated version', async () => {
    await editOnBoth('Office', 'Cab');
    const [shownChange] = cab.status.conflicts;
    await editOnBoth('Office, corrected', 'Cab');

    cab.syncService.resolveConflict(shownChange, 'local');
    await cab.syncOnce();

    expect(cab.status.conflicts).toMatchObject([
      { conflict: { record: { name: 'Office, corrected' } } },
    ]);
  });

  it('are no conflict when they are equal', async () => {
    await editOnBoth('East', 'East');

    expect(cab.status.pendingCount).toBe(0);
  });

  it.each([
    ['local', 'Cab'],
    ['remote', 'Office'],
  ])('end with the %s version on both devices', async (keptSide, expectedName) => {
    await editOnBoth('Office', 'Cab');

    await resolveAndSync(cab, keptSide);

    expect(cab.repository.getRecord('lots', lot.id).name).toBe(expectedName);
    expect(office.getRecordsById()).toEqual(cab.getRecordsById());
  });
});

describe('an undisputed deletion of a project', () => {
  beforeEach(async () => {
    await cab.createReport(lot, { pdf: Uint8Array.of(1), png: Uint8Array.of(2) });
    await syncInOrder(cab, cab, office);
    office.repository.deleteRecord('projects', lot.projectId);
    await syncInOrder(office, cab);
  });

  it('leaves only tombstones on the server', () => {
    const { database, fileStore } = getServerData();

    expect(database.listAllRecords().map(({ recordJson }) => recordJson)).toEqual(
      Array(5).fill(null),
    );
    expect(fileStore.listFileIds()).toEqual([]);
  });

  it('removes the records and files from the other device', () => {
    expect(cab.getRecordsById()).toEqual({});
    expect(cab.platform.fileSystem.listFilePaths()).toEqual([]);
  });
});

test('the next push completes a file removal that failed', async () => {
  const { fileStore } = getServerData();
  jest.spyOn(fileStore, 'removeFile').mockRejectedValueOnce(new Error('deadline exceeded'));
  office.repository.deleteRecord('projects', lot.projectId);

  await syncInOrder(office, office);

  expect(fileStore.listFileIds()).toEqual([]);
});

describe('a deletion on another device', () => {
  async function deleteInOffice() {
    office.repository.deleteRecord('projects', lot.projectId);
    await syncInOrder(office, cab);
  }

  it('is one conflict at its root when a descendant was edited', async () => {
    cab.repository.updateRecord('lots', lot.id, { name: 'Cab' });

    await deleteInOffice();

    expect(cab.status.conflicts).toMatchObject([projectKey]);
  });

  it('is a conflict when a session is synced but its samples are not', async () => {
    await recordStrip(cab, 1);
    cab.injectFault('uploadSamples', 'lostRequest');
    await syncInOrder(cab, office);

    await deleteInOffice();

    expect(cab.status.conflicts).toMatchObject([projectKey]);
  });

  it('is undone with all recordings when the user keeps the project', async () => {
    await recordStrip(cab, 1);
    await deleteInOffice();

    await resolveAndSync(cab, 'local');

    expect((await office.loadSummary(lot)).coveredCellCount).toBe(2 * CELLS_PER_STRIP);
  });

  it('uploads a report again when the user keeps the project', async () => {
    const report = await cab.createReport(lot, { pdf: Uint8Array.of(7) });
    await syncInOrder(cab, cab, office);
    await recordStrip(cab, 1);
    await deleteInOffice();

    await resolveAndSync(cab, 'local');
    await office.syncService.downloadReport(report);

    expect(office.readReportFile(report, 'pdf')).toEqual(Buffer.of(7));
  });

  it('removes the unsynced recording when the user accepts it', async () => {
    await recordStrip(cab, 1);
    await deleteInOffice();

    await resolveAndSync(cab, 'remote');

    expect(cab.getRecordsById()).toEqual({});
    expect(cab.status.pendingCount).toBe(0);
  });

  it('cannot be accepted during a recording', async () => {
    seedSessionRecord(cab.storage, lot);
    await deleteInOffice();

    expect(() => cab.syncService.resolveConflict(cab.status.conflicts[0], 'remote')).toThrow(
      'not completed',
    );
  });
});

describe('a deletion of a recording that this device has not seen', () => {
  beforeEach(async () => {
    await recordStrip(cab, 1);
    office.repository.deleteRecord('projects', lot.projectId);
    await syncInOrder(cab, office, cab);
  });

  it('is a conflict that deletes nothing elsewhere', () => {
    expect(office.status.conflicts).toMatchObject([projectKey]);
    expect(cab.repository.listRecords('sessions')).toHaveLength(2);
  });

  it('is undone with all recordings when the user keeps the remote version', async () => {
    await resolveAndSync(office, 'remote');

    expect((await office.loadSummary(lot)).coveredCellCount).toBe(2 * CELLS_PER_STRIP);
  });

  it('is applied when the user confirms it', async () => {
    await resolveAndSync(office, 'local');

    expect(cab.getRecordsById()).toEqual({});
  });
});

describe('a change of the mode of a lot that another device has recorded', () => {
  beforeEach(async () => {
    lot = seedLot(office.storage);
    await syncInOrder(office, cab);
    await recordStrip(cab, 0);
    office.repository.updateRecord('lots', lot.id, LANE_LOT_OVERRIDES);
    await syncInOrder(office, cab);
  });

  it.each([
    ['local', 'area'],
    ['remote', 'lane'],
  ])('is a conflict whose %s version ends with the mode %s', async (keptSide, expectedMode) => {
    await resolveAndSync(cab, keptSide);

    expect(cab.repository.getRecord('lots', lot.id).mode).toBe(expectedMode);
    expect(office.getRecordsById()).toEqual(cab.getRecordsById());
  });
});
