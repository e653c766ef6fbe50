import { screen } from '@testing-library/react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import { editOnOtherDevice, syncApp } from '../../dev/fixtures/conflictFixtures';
import { seedLot, seedProject } from '../../dev/fixtures/recordFixtures';
import {
  applyChange,
  getRouteName,
  openRoute,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';

let app;

async function openSyncStatus() {
  await syncApp(app);
  await renderApp(app);
  await openRoute('SyncStatus');
}

async function pressAndSync(controlName) {
  await pressControl(controlName);
  await applyChange(app.accountServices.syncService.waitUntilIdle);
}

beforeEach(() => {
  app = new FakeApp();
});

test('shows the time of the last sync', async () => {
  await openSyncStatus();

  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  expect(screen.getByText(/^Last synced \d+ May 2027/)).toBeOnTheScreen();
});

test('counts the changes that wait while offline', async () => {
  app.services.device.setOnline(false);
  seedLot(app.storage);

  await openSyncStatus();

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText('3 waiting')).toBeOnTheScreen();
});

test('says that it keeps trying after a server error', async () => {
  app.services.backend.network.selectFault = () => 'serverError';

  await openSyncStatus();

  expect(screen.getByText('Rollmap keeps trying')).toBeOnTheScreen();
});

test('"Sync now" fetches the work of another device', async () => {
  await openSyncStatus();
  await applyChange(() =>
    editOnOtherDevice(app, storage => seedProject(storage, { name: 'Bypass' })),
  );

  await pressAndSync('Sync now');
  await pressControl('Back');

  expect(screen.getByText('Bypass')).toBeOnTheScreen();
});

describe('a refused change', () => {
  let project;

  beforeEach(async () => {
    project = seedProject(app.storage);
    await syncApp(app);
    app.storage.repository.updateRecord('projects', project.id, { client: 'x'.repeat(201) });
    await openSyncStatus();
  });

  it('names its field and limit', () => {
    expect(screen.getByText('Client: Use at most 200 characters.')).toBeOnTheScreen();
  });

  it('syncs after a correction in its form', async () => {
    await pressControl('Edit');
    await typeText('Client', 'City');
    await pressControl('Save');
    expect(getRouteName()).toBe('SyncStatus');

    await pressAndSync('Sync now');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });

  it('is sent again on request', async () => {
    const { network } = app.services.backend;
    network.requests.length = 0;

    await pressAndSync('Try again');

    expect(network.listRequests('pushRecords')).toHaveLength(1);
  });

  it('returns to the synced version when it is discarded', async () => {
    await pressControl('Discard change');
    await pressAndSync('Discard');

    expect(app.storage.repository.listRecords('projects')).toEqual([project]);
    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });
});
