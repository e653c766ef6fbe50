import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeKeyValueStore } from '../../../dev/fakes/FakeKeyValueStore';
import { seedLayer, seedLot, seedProject } from '../../../dev/fixtures/recordFixtures';
import { seedSessionRecord } from '../../../dev/fixtures/sessionFixtures';
import { interruptWrites } from '../../../test/support/interruptWrites';
import { createRecordRepository } from './recordRepository';

let keyValueStore;
let storage;

function openStorage() {
  const repository = createRecordRepository({ keyValueStore, clock: new FakeClock() });
  storage = { userId: 'user-1', installationId: 'phone', repository };
}

function listQueuedChanges() {
  return storage.repository.replica.journal.queue.listValues();
}

beforeEach(() => {
  keyValueStore = new FakeKeyValueStore();
  openStorage();
});

test('keeps records and their queue entries across a restart', () => {
  const project = seedProject(storage);

  openStorage();

  expect(storage.repository.listRecords('projects')).toEqual([project]);
  expect(listQueuedChanges()).toMatchObject([{ kind: 'edit', record: project }]);
});

test('coalesces the edits of a record into one queue entry', () => {
  const { id } = seedProject(storage);

  storage.repository.updateRecord('projects', id, { name: 'Bypass' });

  expect(listQueuedChanges()).toMatchObject([{ baseRevision: 0, record: { name: 'Bypass' } }]);
});

test('completes an edit that a crash interrupted after its queue entry', () => {
  const { id } = seedProject(storage);
  const resumeWrites = interruptWrites(keyValueStore, 1);
  expect(() => storage.repository.updateRecord('projects', id, { name: 'Bypass' })).toThrow();
  resumeWrites();

  openStorage();

  expect(storage.repository.getRecord('projects', id).name).toBe('Bypass');
});

test.each([1, 2, 3, 4, 5])('completes a deletion that crashed after %i writes', writeCount => {
  const { projectId } = seedLot(storage);
  const resumeWrites = interruptWrites(keyValueStore, writeCount);
  expect(() => storage.repository.deleteRecord('projects', projectId)).toThrow();
  resumeWrites();

  openStorage();

  expect(['projects', 'layers', 'lots'].flatMap(storage.repository.listRecords)).toEqual([]);
  expect(listQueuedChanges()).toMatchObject([{ kind: 'deletion', id: projectId }]);
});

test('does not queue an edit whose record could not be written', () => {
  const setString = keyValueStore.setString.bind(keyValueStore);
  keyValueStore.setString = (key, value) => {
    keyValueStore.isWriteFailing = key.startsWith('records/');
    setString(key, value);
  };

  expect(() => seedProject(storage)).toThrow();

  expect(listQueuedChanges()).toEqual([]);
});

test('refuses a record whose parent does not exist', () => {
  expect(() => seedLayer(storage, { projectId: 'deleted' })).toThrow('projects.deleted');
});

test('refuses to delete a project with a paused session', () => {
  const lot = seedLot(storage);
  seedSessionRecord(storage, lot, { state: 'paused' });

  expect(() => storage.repository.deleteRecord('projects', lot.projectId)).toThrow('not completed');
});

test('reports the deletion of children before that of their parent', () => {
  const { projectId } = seedLot(storage);
  const collections = [];
  storage.repository.watchChanges(({ collection }) => collections.push(collection));

  storage.repository.deleteRecord('projects', projectId);

  expect(collections).toEqual(['lots', 'layers', 'projects']);
});

test('increases the revision before it reports a change', () => {
  const revisions = [];
  storage.repository.watchChanges(() => revisions.push(storage.repository.getRevision()));

  seedLayer(storage);

  expect(revisions).toEqual([1, 2]);
});
