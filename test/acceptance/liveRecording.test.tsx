import { screen } from '@testing-library/react-native';
import { ASPHALT_LOT_OVERRIDES, LANE_LOT_OVERRIDES } from '../../dev/fixtures/recordFixtures';
import { getLotStatus } from '../../src/domain/lotRules';
import { MAP_COLORS } from '../../src/theme/tokens';
import { connectMachine, openLiveScreen, readTile, startRecording } from '../support/liveActions';
import { listCellRectangles } from '../support/mapActions';
import { advanceTime, pressControl } from '../support/renderApp';

const NUMERIC_METRICS = ['stiffness', 'temperature', 'speed', 'frequency', 'amplitude', 'jump'];

test('acceptance 5: tiles update and cells are coloured within 1 s of the start', async () => {
  await startRecording(ASPHALT_LOT_OVERRIDES);
  const initialReadings = NUMERIC_METRICS.map(readTile);
  expect(listCellRectangles()).toEqual([]);

  await advanceTime(1000);

  const readings = NUMERIC_METRICS.map(readTile);
  expect(readings).toEqual(NUMERIC_METRICS.map(() => expect.stringMatching(/^\d/)));
  expect(readings).not.toEqual(initialReadings);
  expect(readTile('mode')).toMatch(/Forward/);
  expect(listCellRectangles()[0].color).toBe(MAP_COLORS.farBelow);
});

test('acceptance 6: a stream that stops for 4 s pauses the lot and resumes its session', async () => {
  const { app, listSessions } = await startRecording();
  await advanceTime(2000);

  app.simulator.controls.isSending = false;
  await advanceTime(4000);

  const [pausedSession] = listSessions();
  const pausedRectangles = listCellRectangles();
  expect(getLotStatus(listSessions())).toBe('paused');
  expect(screen.getByRole('alert')).toHaveTextContent(/Roller connection lost/);

  app.simulator.controls.isSending = true;
  await advanceTime(7000);

  expect(listSessions()).toMatchObject([{ id: pausedSession.id, state: 'recording' }]);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(listCellRectangles()).not.toEqual(pausedRectangles);
});

test('acceptance 12: passes on lane 2 of 4 colour only the segments of lane 2', async () => {
  const { app } = await openLiveScreen(LANE_LOT_OVERRIDES);
  app.simulator.controls.positionQuality = 'none';
  await connectMachine(app);

  await pressControl('Lane 2');
  await pressControl('Start');
  await advanceTime(30_000);

  const rectangles = listCellRectangles();
  expect(rectangles.map(({ color }) => color)).toEqual(
    expect.arrayContaining([MAP_COLORS.farBelow, MAP_COLORS.below]),
  );
  expect(rectangles.filter(({ x, width }) => x !== 1 || Math.round(width) !== 1)).toEqual([]);
});
