import { screen } from '@testing-library/react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import { startRecording } from '../support/liveActions';
import {
  advanceTime,
  applyChange,
  getRouteName,
  openRoute,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

/** The screen throws because its route has no parameters. */
async function crashScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await openRoute('ProjectDetail');
}

async function countSamplesDuring(durationMs, { app, lot }) {
  const readSampleCount = async () =>
    (await app.storage.compactionService.loadLot(lot.id)).summary.sampleCount;
  let sampleCount = 0;
  await applyChange(async () => (sampleCount -= await readSampleCount()));
  await advanceTime(durationMs);
  await applyChange(async () => (sampleCount += await readSampleCount()));
  return sampleCount;
}

test('a screen that crashes does not stop the recording', async () => {
  const recording = await startRecording();

  await crashScreen();

  expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();
  expect(await countSamplesDuring(2000, recording)).toBe(20);
});

test('a screen that crashes leads back to the previous screen', async () => {
  await renderApp();
  await crashScreen();

  await pressControl('Back');

  expect(getRouteName()).toBe('ProjectList');
});

test('a storage failure at start-up is shown and can be retried', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = new FakeApp();
  const openStoreSpy = jest.spyOn(app.services, 'openKeyValueStore').mockImplementation(storeId => {
    throw new Error(`failed to open the store with storeId ${storeId}`);
  });
  await renderApp(app);
  expect(screen.getByText('Rollmap could not be opened')).toBeOnTheScreen();

  openStoreSpy.mockRestore();
  await pressControl('Try again');

  expect(getRouteName()).toBe('ProjectList');
});

test('the stored theme applies to the system UI after a restart', async () => {
  const { settingsStore } = (await renderApp()).appServices;
  await applyChange(() => settingsStore.setState({ themePreference: 'dark' }));

  const app = await restartApp();

  expect(app.services.device.systemUiTheme).toBe('dark');
});

test('a remount of the React tree neither stops nor duplicates the recording', async () => {
  const recording = await startRecording();

  screen.unmount();
  await renderApp(recording.app);

  expect(await countSamplesDuring(2000, recording)).toBe(20);
});
