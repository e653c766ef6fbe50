import { screen } from '@testing-library/react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import { TEST_PASSWORD } from '../../dev/fixtures/accountFixtures';
import { seedProject } from '../../dev/fixtures/recordFixtures';
import { startRecording } from '../support/liveActions';
import {
  advanceTime,
  applyChange,
  getRouteName,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../support/renderApp';

function endSession(app) {
  return applyChange(() => app.services.backend.authClient.setSignedInUserId(null));
}

async function restartWithStalledNetwork() {
  const app = await renderApp(new FakeApp());
  await applyChange(() => seedProject(app.storage, { name: 'Mill Lane' }));
  app.services.backend.authClient.isStalled = true;
  return restartApp();
}

describe('signed out by a network error', () => {
  test('a cold start with a stalled network opens the project list at once', async () => {
    await restartWithStalledNetwork();

    expect(screen.getByText('Mill Lane')).toBeOnTheScreen();
    expect(screen.queryByText('Sync is paused')).toBeNull();
  });

  test('a lost session asks for sign-in and deletes no data', async () => {
    await endSession(await restartWithStalledNetwork());

    expect(screen.getByText('Mill Lane')).toBeOnTheScreen();
    expect(screen.getByText('Sync is paused')).toBeOnTheScreen();
  });

  test('a recording continues after the session is lost', async () => {
    const { app, listSessions } = await startRecording();

    await endSession(app);
    await advanceTime(5000);
    await pressControl('Pause');

    expect(listSessions()).toMatchObject([{ state: 'paused', sampleCount: 50 }]);
  });

  test('signing in again syncs the work that was done without a session', async () => {
    const app = await renderApp(new FakeApp());
    const { statusStore } = app.accountServices.syncService;
    await endSession(app);
    await applyChange(() => seedProject(app.storage));
    await advanceTime(5000);
    expect(statusStore.getState()).toMatchObject({ phase: 'signInRequired', pendingCount: 1 });

    await pressControl('Sign in again');
    await typeText('Password', TEST_PASSWORD);
    await pressControl('Sign in');
    await advanceTime(5000);

    expect(getRouteName()).toBe('ProjectList');
    expect(statusStore.getState()).toMatchObject({ phase: 'idle', pendingCount: 0 });
  });
});
