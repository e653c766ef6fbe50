import { screen } from '@testing-library/react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import { TEST_ACCOUNT, TEST_PASSWORD } from '../../dev/fixtures/accountFixtures';
import { seedLot } from '../../dev/fixtures/recordFixtures';
import { generatePasses, seedSession } from '../../dev/fixtures/sessionFixtures';
import { requestCode, signInWithPassword, typeLatestCode } from '../support/accountActions';
import { startRecording } from '../support/liveActions';
import {
  advanceTime,
  applyChange,
  getRouteName,
  openRoute,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';

const PROJECT_NAME = 'North ring road';
let app;
let authClient;

async function openAccountScreen() {
  app = new FakeApp();
  authClient = app.services.backend.authClient;
  app.services.device.setOnline(false);
  const lot = seedLot(app.storage);
  await seedSession(app.storage, lot, generatePasses(lot, [{}]));
  await renderApp(app);
  await openRoute('Account');
}

async function submitDisplayName(displayName) {
  await pressControl('Display name');
  await typeText('Your name', displayName);
  await pressControl('Save');
}

async function submitNewPassword(password) {
  await pressControl('Set or change password');
  await typeText('New password', password);
  await pressControl('Save');
}

async function signOutWithUnsyncedWork() {
  await pressControl('Sign out');
  await pressControl('Sign out anyway');
}

async function confirmDeletion(password) {
  await pressControl('Delete account');
  await typeText('Password', password);
  await pressControl('Delete everything');
}

describe('display name', () => {
  beforeEach(openAccountScreen);

  test('is saved and shown', async () => {
    await submitDisplayName(' Night shift ');

    expect(authClient.users[0].displayName).toBe('Night shift');
    expect(screen.getAllByText('Night shift')).not.toHaveLength(0);
  });

  test('is refused above 80 characters', async () => {
    await submitDisplayName('x'.repeat(81));

    expect(screen.getByText('Use at most 80 characters.')).toBeOnTheScreen();
  });

  test('stays in its field when the save fails', async () => {
    authClient.failureReason = 'unreachable';

    await submitDisplayName('Night shift');

    expect(screen.getByText(/The server cannot be reached/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Night shift');
  });
});

describe('password', () => {
  beforeEach(openAccountScreen);

  test('is saved at once after a recent sign-in', async () => {
    authClient.isSignInRecent = true;

    await submitNewPassword('new-password');

    expect(authClient.users[0].password).toBe('new-password');
  });

  test('keeps its leading and trailing spaces', async () => {
    authClient.isSignInRecent = true;

    await submitNewPassword(' new password ');

    expect(authClient.users[0].password).toBe(' new password ');
  });

  test('is saved after a confirmation by code when the sign-in is old', async () => {
    await submitNewPassword('new-password');

    await pressControl('With code');
    await pressControl('Send code');
    await typeLatestCode(authClient);

    expect(authClient.users[0].password).toBe('new-password');
  });

  test('is refused below 8 characters', async () => {
    await submitNewPassword('1234567');

    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  beforeEach(openAccountScreen);

  test('warns about unsynced work', async () => {
    await pressControl('Sign out');

    expect(screen.getByText('Sign out with unsynced work?')).toBeOnTheScreen();
  });

  test('does not warn when everything is synced', async () => {
    await applyChange(() => app.services.device.setOnline(true));
    await advanceTime(30_000);

    await pressControl('Sign out');

    expect(screen.getByText('Sign out?')).toBeOnTheScreen();
  });

  test('keeps unsynced work for the next sign-in', async () => {
    const { pendingCount } = app.accountServices.syncService.statusStore.getState();
    await signOutWithUnsyncedWork();

    await signInWithPassword();

    expect(screen.getAllByText(PROJECT_NAME)).not.toHaveLength(0);
    expect(app.accountServices.syncService.statusStore.getState()).toMatchObject({ pendingCount });
  });

  test('a second account neither sees nor syncs the data of the first', async () => {
    await signOutWithUnsyncedWork();
    app.services.device.setOnline(true);

    await requestCode('driver@example.com');
    await typeLatestCode(authClient);
    await advanceTime(60_000);

    expect(screen.getByText('Create your first project')).toBeOnTheScreen();
    expect(app.storage.repository.listRecords('sessions')).toEqual([]);
  });
});

describe('account deletion', () => {
  beforeEach(openAccountScreen);

  test('removes the account and its local records and files', async () => {
    const { keyValueStore } = app.storage;

    await confirmDeletion(TEST_PASSWORD);
    await advanceTime(60_000);

    expect(getRouteName()).toBe('SignIn');
    expect(authClient.users).toEqual([]);
    expect(keyValueStore.listKeys()).toEqual([]);
    expect(app.services.fileSystem.listFilePaths()).toEqual([]);
  });

  test('removes nothing after a wrong password', async () => {
    await confirmDeletion('incorrect');

    expect(authClient.users).toMatchObject([TEST_ACCOUNT]);
    expect(app.storage.repository.listRecords('sessions')).toHaveLength(1);
  });

  test('does not start with the last digit of a code', async () => {
    await pressControl('Delete account');
    await pressControl('With code');
    await pressControl('Send code');

    await typeLatestCode(authClient);

    expect(authClient.users).toMatchObject([TEST_ACCOUNT]);
  });
});

test('sign-out and deletion are not offered during a recording', async () => {
  await startRecording();

  await openRoute('Account');

  expect(screen.getByText(/Stop the recording before/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Sign out|Delete account/ })).toBeNull();
});
