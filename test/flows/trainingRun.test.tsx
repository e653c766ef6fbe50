import { screen } from '@testing-library/react-native';
import { createLotGeometry } from '../../src/domain/grid/lotGeometry';
import { startRecording } from '../support/liveActions';
import {
  advanceTime,
  getControl,
  getRouteName,
  openRoute,
  pressControl,
  restartApp,
} from '../support/renderApp';

async function startTrainingRun() {
  const context = await startRecording({ isTraining: true });
  await pressControl('Start a training run');
  const getRun = () => context.app.storage.repository.listRecords('trainingRuns')[0];
  return { ...context, getRun };
}

test('hides the map and the values', async () => {
  await startTrainingRun();
  expect(screen.queryByTestId('mapCanvas')).toBeNull();
  expect(screen.queryByTestId('stiffnessTile')).toBeNull();
});

test('stays hidden after a restart', async () => {
  const { lot } = await startTrainingRun();
  await restartApp();
  await openRoute('LiveRecording', { lotId: lot.id });
  expect(screen.getByText(/The map and the values are hidden/)).toBeOnTheScreen();
});

test('a training lot can also be recorded with the map', async () => {
  const { app, listSessions } = await startRecording({ isTraining: true });
  await pressControl('Record with the map');
  expect(listSessions()).toMatchObject([{ state: 'recording' }]);
  expect(app.storage.repository.listRecords('trainingRuns')).toEqual([]);
});

test('marks a soft spot at the position of the drum', async () => {
  const { lot, getRun } = await startTrainingRun();
  await advanceTime(9500);
  await pressControl('Feels soft here');

  const point = createLotGeometry(lot).projectLocation(getRun().softSpotLocations[0]);
  // 10 s since the connection, at 3.8 km/h.
  expect(point.y).toBeCloseTo(10.5, 0);
});

test('removes the last mark', async () => {
  const { getRun } = await startTrainingRun();
  await pressControl('Feels soft here');
  const firstLocations = getRun().softSpotLocations;
  await advanceTime(2000);
  await pressControl('Feels soft here');

  await pressControl('Remove the last mark');

  expect(getRun().softSpotLocations).toEqual(firstLocations);
  expect(screen.getByText('1 spot marked')).toBeOnTheScreen();
});

test('takes no mark without a position', async () => {
  const { app } = await startTrainingRun();
  app.simulator.controls.positionQuality = 'none';
  await advanceTime(11_000);
  expect(getControl('Feels soft here')).toBeDisabled();
});

test('opens the comparison above the result after the stop', async () => {
  await startTrainingRun();
  await pressControl('Stop');
  await pressControl('Stop and compare');
  expect(getRouteName()).toBe('Training');
  await pressControl('Back');
  expect(getRouteName()).toBe('LotResult');
});

test('stores the estimates with the completed session', async () => {
  const { getRun, listSessions } = await startTrainingRun();
  await advanceTime(2000);
  await pressControl('Stop');
  await pressControl('More passes');
  await pressControl('More passes');
  await pressControl('Not yet');
  await pressControl('Stop and compare');

  expect(getRun()).toMatchObject({ estimatedPassCount: 2, isEstimatedReady: false });
  expect(listSessions()).toMatchObject([{ id: getRun().sessionId, state: 'completed' }]);
});
