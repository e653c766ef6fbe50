import { screen } from '@testing-library/react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import {
  editOnOtherDevice,
  seedConcurrentEdits,
  syncApp,
} from '../../dev/fixtures/conflictFixtures';
import { COMPACTOR_SETTINGS, seedLot } from '../../dev/fixtures/recordFixtures';
import { BASE_SAMPLE, seedSession, seedSessionRecord } from '../../dev/fixtures/sessionFixtures';
import {
  applyChange,
  getControl,
  getRouteName,
  pressControl,
  renderApp,
} from '../support/renderApp';

let app;
let lot;

function setTargetPasses(targetPasses) {
  return ({ repository }) => repository.updateRecord('lots', lot.id, { targetPasses });
}

function deleteLot({ repository }) {
  repository.deleteRecord('lots', lot.id);
}

function recordSession(storage) {
  return seedSession(storage, lot, [BASE_SAMPLE]);
}

async function openConflict(edits, record = lot) {
  await seedConcurrentEdits(app, edits);
  await renderApp(app);
  await pressControl('Review');
  await pressControl(record.name);
}

async function pressInOrder(...controlNames) {
  for (const controlName of controlNames) {
    await pressControl(controlName);
  }
  await applyChange(app.accountServices.syncService.waitUntilIdle);
}

async function pullRemoteEdit(applyEdit) {
  await applyChange(() => editOnOtherDevice(app, applyEdit));
  await applyChange(() => syncApp(app));
}

beforeEach(() => {
  app = new FakeApp();
  lot = seedLot(app.storage);
});

describe('a lot that two devices edited', () => {
  beforeEach(() => openConflict({ local: setTargetPasses(5), remote: setTargetPasses(6) }));

  it('shows only the differing field, with both values', () => {
    expect(screen.getByText('Passes')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^This device: /)).toHaveTextContent('5');
    expect(screen.getByLabelText(/^Other device: /)).toHaveTextContent('6');
  });

  it.each([
    ['This device', 5],
    ['Other device', 6],
  ])('keeps the version of "%s"', async (sideName, expectedPassCount) => {
    await pressInOrder(sideName, 'Keep this version');

    expect(app.storage.repository.getRecord('lots', lot.id).targetPasses).toBe(expectedPassCount);
    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });

  it('clears the selection when the other version changes', async () => {
    await pressControl('This device');

    await pullRemoteEdit(setTargetPasses(7));

    expect(getControl('Choose a version')).toBeDisabled();
  });

  it('needs no decision once the other device has made the same edit', async () => {
    await pullRemoteEdit(setTargetPasses(5));

    await pressControl('Back to sync');

    expect(getRouteName()).toBe('SyncStatus');
  });
});

describe('a lot that another device deleted', () => {
  it('returns to the server with its recording when the user keeps it', async () => {
    await openConflict({ local: recordSession, remote: deleteLot });

    await pressInOrder('This device', 'Keep this version');

    const { fileStore } = app.services.backend.server.getUserData(app.storage.userId);
    expect(fileStore.listFileIds()).toHaveLength(1);
  });

  it('is deleted after a confirmation', async () => {
    await openConflict({ local: recordSession, remote: deleteLot });

    await pressInOrder('Other device', 'Delete on all devices', 'Delete');

    expect(app.storage.repository.listRecords('lots')).toEqual([]);
    expect(getRouteName()).toBe('SyncStatus');
  });

  it('cannot be deleted during a recording', async () => {
    await openConflict({ local: storage => seedSessionRecord(storage, lot), remote: deleteLot });

    await pressControl('Other device');

    expect(screen.getByText('Stop the running or paused recording first.')).toBeOnTheScreen();
    expect(screen.queryByText('Delete on all devices')).toBeNull();
  });
});

test('a lot deleted here returns with the recording of the other device', async () => {
  await openConflict({ local: deleteLot, remote: recordSession });

  await pressInOrder('Other device', 'Keep this version');

  expect(app.storage.repository.listChildRecords('sessions', lot.id)).toHaveLength(1);
});

test('two edits of a drum width show both values', async () => {
  const fields = { ...COMPACTOR_SETTINGS, lastConnectedAt: lot.createdAt };
  const machine = app.storage.repository.createRecord('machines', fields);
  const setDrumWidth = drumWidthM => storage =>
    storage.repository.updateRecord('machines', machine.id, { drumWidthM });

  await openConflict({ local: setDrumWidth(1.75), remote: setDrumWidth(1.95) }, machine);

  expect(screen.getByLabelText(/^This device: /)).toHaveTextContent('1.75 m');
  expect(screen.getByLabelText(/^Other device: /)).toHaveTextContent('1.95 m');
});
