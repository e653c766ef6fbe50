import { screen } from '@testing-library/react-native';
import { startRecording } from '../support/liveActions';
import {
  advanceTime,
  applyChange,
  getRouteName,
  openRoute,
  pressControl,
  renderApp,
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

test('a remount of the React tree neither stops nor duplicates the recording', async () => {
  const recording = await startRecording();

  screen.unmount();
  await renderApp(recording.app);

  expect(await countSamplesDuring(2000, recording)).toBe(20);
});
