import { screen } from '@testing-library/react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import { seedLot } from '../../dev/fixtures/recordFixtures';
import { connectMachine, openLiveScreen, startRecording } from '../support/liveActions';
import { listCellRectangles } from '../support/mapActions';
import {
  advanceTime,
  getControl,
  getRouteName,
  openRoute,
  pressControl,
} from '../support/renderApp';

test('leads to the connection screen when no machine is connected', async () => {
  await openLiveScreen();
  await pressControl('Connect');
  expect(getRouteName()).toBe('MachineConnection');
});

test('leads to the connection screen when a permission was revoked', async () => {
  const { app, listSessions } = await openLiveScreen();
  await connectMachine(app);
  app.services.permissionClient.states.location = 'blocked';

  await pressControl('Start');

  expect(getRouteName()).toBe('MachineConnection');
  expect(listSessions()).toEqual([]);
});

test('colours no cell while paused', async () => {
  await startRecording();
  await advanceTime(2000);
  await pressControl('Pause');
  await advanceTime(500);
  const rectangles = listCellRectangles();

  await advanceTime(3000);

  expect(screen.getByRole('alert')).toHaveTextContent(/Paused/);
  expect(listCellRectangles()).toEqual(rectangles);
});

test('resumes the paused session', async () => {
  const { listSessions } = await startRecording();
  await advanceTime(1000);
  await pressControl('Pause');
  await advanceTime(1000);
  await pressControl('Resume');
  expect(listSessions()).toMatchObject([{ state: 'recording' }]);
});

test('a double tap on Start does not pause', async () => {
  const { listSessions } = await startRecording();
  await pressControl('Pause');
  expect(listSessions()).toMatchObject([{ state: 'recording' }]);
});

test('keeps recording when the stop is cancelled', async () => {
  const { listSessions } = await startRecording();
  await pressControl('Stop');
  await pressControl('Cancel');
  expect(listSessions()).toMatchObject([{ state: 'recording' }]);
});

test('a confirmed stop completes the session and opens the result', async () => {
  const { listSessions } = await startRecording();
  await advanceTime(2000);
  await pressControl('Stop');
  await pressControl('Stop recording');
  expect(listSessions()).toMatchObject([{ state: 'completed' }]);
  expect(getRouteName()).toBe('LotResult');
});

test('the recording bar shows the recording time', async () => {
  await startRecording();
  await pressControl('Back');
  await advanceTime(5500);
  expect(getControl('Back to the recording')).toHaveTextContent(/Recording · 00:05West half/);
});

test('the recording bar leads back to the live screen', async () => {
  await startRecording();
  await pressControl('Back');
  await pressControl('Back to the recording');
  expect(getRouteName()).toBe('LiveRecording');
});

test('leads to the lot that is recording instead of offering Start', async () => {
  const app = new FakeApp();
  const otherLot = seedLot(app.storage, { name: 'East half' });
  await startRecording({}, app);
  await openRoute('LiveRecording', { lotId: otherLot.id });
  expect(screen.getByRole('alert')).toHaveTextContent(/Another lot is being recorded/);

  await pressControl('Open that lot');

  expect(screen.getByRole('heading', { name: 'West half' })).toBeOnTheScreen();
});

test('keeps the screen awake only while it is shown', async () => {
  const { app } = await openLiveScreen();
  expect(app.services.device.isKeepAwakeEnabled).toBe(true);
  await pressControl('Back');
  expect(app.services.device.isKeepAwakeEnabled).toBe(false);
});

test('switches the theme', async () => {
  const { app } = await openLiveScreen();
  await pressControl('Switch to the dark theme');
  expect(app.appServices.settingsStore.getState().themePreference).toBe('dark');
});
