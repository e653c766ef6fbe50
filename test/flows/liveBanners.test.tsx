import { screen } from '@testing-library/react-native';
import { ASPHALT_LOT_OVERRIDES, createRectangleBoundary } from '../../dev/fixtures/recordFixtures';
import { DEFAULT_COLOR_THRESHOLDS } from '../../src/domain/settings';
import { readTile, startRecording } from '../support/liveActions';
import { layoutMap, listCellRectangles } from '../support/mapActions';
import {
  advanceTime,
  applyChange,
  openRoute,
  pressControl,
  restartApp,
} from '../support/renderApp';

function expectBanner(pattern) {
  expect(screen.getByRole('alert', { name: pattern })).toBeOnTheScreen();
}

function lowerSpeedLimit(app) {
  const colorThresholds = { ...DEFAULT_COLOR_THRESHOLDS, maxSpeedKmh: 3 };
  return applyChange(() => app.appServices.settingsStore.setState({ colorThresholds }));
}

/** The simulator keeps the lot that it started with. */
function updateLot(app, lot, changes) {
  return applyChange(() => app.storage.repository.updateRecord('lots', lot.id, changes));
}

test('tiles show no value during a link loss', async () => {
  const { app } = await startRecording();
  app.simulator.controls.isSending = false;
  await advanceTime(4000);
  expect(readTile('speed')).toBe('— km/h');
});

test('a pause during a link loss outlasts the reconnection', async () => {
  const { app, listSessions } = await startRecording();
  app.simulator.controls.isSending = false;
  await advanceTime(4000);
  await pressControl('Pause');

  app.simulator.controls.isSending = true;
  await advanceTime(7000);

  expect(listSessions()).toMatchObject([{ state: 'paused' }]);
});

test('warns of a GPS loss after 10 s', async () => {
  const { app } = await startRecording();
  app.simulator.controls.positionQuality = 'none';
  await advanceTime(9000);
  expect(screen.queryByRole('alert')).toBeNull();
  await advanceTime(2000);
  expectBanner(/GPS signal lost/);
});

test('explains why a poor fix colours nothing', async () => {
  const { app } = await startRecording();
  app.simulator.controls.positionQuality = 'poor';
  await advanceTime(4000);
  expectBanner(/Nothing is coloured until it is within 5\sm/);
  expect(listCellRectangles()).toEqual([]);
});

test('reports a roller outside the lot', async () => {
  const { app, lot } = await startRecording();
  await advanceTime(4000);
  await updateLot(app, lot, { boundary: createRectangleBoundary(6, 2) });
  await advanceTime(10_000);
  expectBanner(/Roller outside the lot/);
});

test('a full disk pauses the recording and keeps the cells', async () => {
  const { app } = await startRecording();
  await advanceTime(2000);
  app.services.fileSystem.freeByteCount = 0;
  await advanceTime(2000);
  expectBanner(/Storage is full/);
  expect(listCellRectangles()).not.toEqual([]);
});

test('explains a resume that fails on a full disk', async () => {
  const { app } = await startRecording();
  app.services.fileSystem.freeByteCount = 0;
  await advanceTime(2000);
  await pressControl('Resume');
  expect(screen.getByText(/Free some space and try again/)).toBeOnTheScreen();
});

test('shows an interrupted recording with its cells after a restart', async () => {
  const { lot } = await startRecording();
  await advanceTime(4000);

  await restartApp();
  await openRoute('LiveRecording', { lotId: lot.id });
  await layoutMap();

  expectBanner(/Recording was interrupted/);
  expect(listCellRectangles()).not.toEqual([]);
});

test('reports a stop from another device until the driver dismisses it', async () => {
  const { app, listSessions } = await startRecording();
  const { id, startedAt } = listSessions()[0];
  await applyChange(() =>
    app.storage.repository.updateRecord('sessions', id, { state: 'completed', endedAt: startedAt }),
  );
  expectBanner(/Stopped from another device/);

  await pressControl('Close');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a speed warning names the limit and vibrates once', async () => {
  const { app } = await startRecording();
  await lowerSpeedLimit(app);
  await advanceTime(25_000);
  await advanceTime(2000);
  expectBanner(/Vibrate at 3.0\skm\/h or less/);
  expect(app.services.device.triggeredHaptics.filter(kind => kind === 'warning')).toHaveLength(1);
});

test.each([
  ['Asphalt too cold', { tempC: 80 }],
  ['Drum is jumping', { jumpPct: 35 }],
])('shows "%s" after 2 s of %j', async (title, readingOverrides) => {
  const { app } = await startRecording(ASPHALT_LOT_OVERRIDES);
  app.simulator.controls.readingOverrides = readingOverrides;
  await advanceTime(2200);
  expectBanner(new RegExp(title));
});

test('reports no further gain on the second pass over soil of constant stiffness', async () => {
  const { app } = await startRecording();
  app.simulator.controls.readingOverrides = { stiffness: 40 };
  await advanceTime(30_000);
  expectBanner(/No further gain/);
});

test('reports a roller that sends positions but no readings', async () => {
  const { app } = await startRecording();
  app.simulator.controls.isSendingReadings = false;
  await advanceTime(3500);
  expectBanner(/No roller values/);
});
