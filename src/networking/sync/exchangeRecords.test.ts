import {
  COMPACTOR_SETTINGS,
  seedLayer,
  seedLot,
  seedProject,
} from '../../../dev/fixtures/recordFixtures';
import { generatePasses, seedSession } from '../../../dev/fixtures/sessionFixtures';
import { interruptWrites } from '../../../test/support/interruptWrites';
import { createSyncDevices, syncInOrder } from '../../../test/support/SyncDevice';
import { getProjectSyncState } from './syncStatus';

const OVERLONG_NAME = 'x'.repeat(81);

let phone;
let tablet;

beforeEach(() => {
  [phone, tablet] = createSyncDevices(2);
});

describe('exchange', () => {
  it('transfers more records than one batch holds', async () => {
    Array.from({ length: 80 }, () => seedLot(phone.storage));

    await syncInOrder(phone, tablet);

    expect(tablet.repository.listRecords('lots')).toHaveLength(80);
    expect(tablet.getRecordsById()).toEqual(phone.getRecordsById());
  });

  it('marks a project as local until the change to its lot is confirmed', async () => {
    const lot = seedLot(phone.storage);
    await phone.syncOnce();
    phone.repository.updateRecord('lots', lot.id, { targetPasses: 5 });
    await phone.platform.clock.advanceTime(0);
    expect(getProjectSyncState(phone.status, lot.projectId)).toBe('local');

    await phone.syncOnce();

    expect(getProjectSyncState(phone.status, lot.projectId)).toBe('synced');
  });

  it('stores a parent before a child that precedes it in the feed', async () => {
    const { projectId } = seedLot(phone.storage);
    await phone.syncOnce();
    phone.repository.updateRecord('projects', projectId, { name: 'Bypass' });
    const collections = [];
    tablet.repository.watchChanges(({ collection }) => collections.push(collection));

    await syncInOrder(phone, tablet);

    expect(collections).toEqual(['projects', 'layers', 'lots']);
  });

  it('does not conflict with its own operation whose reply was lost', async () => {
    const { id } = seedProject(phone.storage);
    phone.injectFault('pushRecords', 'lostReply');
    await phone.syncOnce();
    phone.clearFault();
    phone.repository.updateRecord('projects', id, { name: 'Bypass' });

    await syncInOrder(phone, tablet);

    expect(tablet.repository.getRecord('projects', id).name).toBe('Bypass');
  });

  it('does not revive a deleted record when its creation arrives late', async () => {
    const { id } = seedProject(phone.storage);
    phone.injectFault('pushRecords', 'delayedRequest');
    await phone.syncOnce();
    phone.clearFault();
    phone.repository.deleteRecord('projects', id);
    await phone.syncOnce();

    await phone.backend.network.deliverDelayedRequests();
    await tablet.syncOnce();

    expect(tablet.getRecordsById()).toEqual({});
  });

  it('keeps the recording of a lot that another device moved out of a deleted layer', async () => {
    const lot = seedLot(phone.storage);
    const otherLayer = seedLayer(phone.storage, { projectId: lot.projectId });
    const session = await seedSession(phone.storage, lot, generatePasses(lot, [{}]));
    await syncInOrder(phone, tablet);
    phone.repository.updateRecord('lots', lot.id, { layerId: otherLayer.id });
    tablet.repository.deleteRecord('layers', lot.layerId);

    await syncInOrder(phone, tablet, phone);

    expect(tablet.getRecordsById()).toEqual(phone.getRecordsById());
    expect(tablet.repository.listRecords('sessions')).toEqual([session]);
  });

  it.each(Array.from({ length: 16 }, (_, index) => index))(
    'recovers from a crash after write %i of a pull',
    async writeCount => {
      const deletedLot = seedLot(phone.storage);
      await syncInOrder(phone, tablet);
      phone.repository.deleteRecord('projects', deletedLot.projectId);
      seedLot(phone.storage);
      seedProject(tablet.storage);
      await phone.syncOnce();
      const resumeWrites = interruptWrites(tablet.storage.keyValueStore, writeCount);
      await tablet.syncOnce();
      resumeWrites();

      await tablet.restartProcess();
      await syncInOrder(tablet, phone);

      expect(tablet.status.pendingCount).toBe(0);
      expect(tablet.repository.listRecords('projects')).toHaveLength(2);
      expect(tablet.getRecordsById()).toEqual(phone.getRecordsById());
    },
  );

  it('ignores a pulled record whose id is no file name', async () => {
    const record = { ...seedProject(phone.storage), id: '../other-account' };
    const remoteRecords = [
      { collection: 'projects', id: record.id, revision: 1, record, operationIds: [] },
    ];
    tablet.backend.network.postJson = async () => ({
      remoteRecords,
      epoch: 0,
      cursor: 1,
      hasMore: false,
    });

    await tablet.syncOnce();

    expect(tablet.getRecordsById()).toEqual({});
  });
});

describe('a refused operation', () => {
  it('is reported with its field and does not block other records', async () => {
    const refusedProject = seedProject(phone.storage, { name: OVERLONG_NAME });
    const acceptedProject = seedProject(phone.storage);

    await syncInOrder(phone, tablet);

    expect(tablet.repository.listRecords('projects')).toEqual([acceptedProject]);
    expect(phone.status.refusals).toMatchObject([
      { id: refusedProject.id, refusal: { fieldPath: 'name', violation: { code: 'tooLong' } } },
    ]);
  });

  it('is isolated when the server refuses the whole request', async () => {
    phone.repository.createRecord('machines', COMPACTOR_SETTINGS, 'a/b');
    const lot = seedLot(phone.storage);

    await syncInOrder(phone, tablet);

    expect(tablet.repository.listRecords('lots')).toEqual([lot]);
    expect(phone.status.refusals).toMatchObject([{ id: 'a/b' }]);
  });

  it('is not sent again, nor are the children that depend on it', async () => {
    seedLayer(phone.storage, { projectId: seedProject(phone.storage, { name: OVERLONG_NAME }).id });

    await syncInOrder(phone, phone);

    expect(phone.backend.network.listRequests('pushRecords')).toHaveLength(1);
  });

  it('syncs with its children after a correction', async () => {
    const project = seedProject(phone.storage, { name: OVERLONG_NAME });
    const layer = seedLayer(phone.storage, { projectId: project.id });
    await phone.syncOnce();

    phone.repository.updateRecord('projects', project.id, { name: 'Bypass' });
    await syncInOrder(phone, tablet);

    expect(tablet.repository.listRecords('layers')).toEqual([layer]);
  });
});
