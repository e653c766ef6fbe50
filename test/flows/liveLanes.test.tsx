import { screen } from '@testing-library/react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import { FakeGoogleMap } from '../../dev/fakes/FakeGoogleMap';
import { LANE_LOT_OVERRIDES } from '../../dev/fixtures/recordFixtures';
import { SIMULATED_GNSS_RECEIVER } from '../../dev/simulator/simulatedMachines';
import { connectMachine, openLiveScreen, startRecording } from '../support/liveActions';
import { listCellRectangles } from '../support/mapActions';
import {
  advanceTime,
  applyChange,
  getControl,
  pressControl,
  setWindowSize,
  typeText,
} from '../support/renderApp';

const WIDE_LANES = { ...LANE_LOT_OVERRIDES, laneCount: 2, laneWidthM: 3.5 };

function readDistanceM() {
  return parseFloat(getControl('Distance along the lane').props.accessibilityValue.text);
}

async function enterDistance(text) {
  await typeText('Distance from the start line', text);
  await pressControl('Set distance');
}

test('needs neither GPS nor a base map', async () => {
  const app = new FakeApp({ platform: { GoogleMap: FakeGoogleMap } });
  app.simulator.controls.positionQuality = 'none';
  await startRecording(LANE_LOT_OVERRIDES, app);
  await pressControl('Yes');
  await advanceTime(1000);
  await advanceTime(11_000);

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.UNSAFE_queryByType(FakeGoogleMap)).toBeNull();
});

test('reports a GPS loss when the roller sends no speed', async () => {
  const { app } = await startRecording(LANE_LOT_OVERRIDES);
  app.simulator.controls.positionQuality = 'none';
  app.simulator.controls.readingOverrides = { speedKmh: null };
  await advanceTime(11_000);
  expect(screen.getByRole('alert')).toHaveTextContent(/GPS signal lost/);
});

test('shows the legend with the map views in a low window', async () => {
  setWindowSize({ width: 360, height: 640 });
  await openLiveScreen(LANE_LOT_OVERRIDES);
  expect(screen.queryByText('Almost')).toBeNull();
  await pressControl('Map view');
  expect(screen.getByText('Almost')).toBeOnTheScreen();
});

test('reaches any of 20 lanes and its neighbour', async () => {
  await startRecording({ ...LANE_LOT_OVERRIDES, laneCount: 20 });
  await pressControl('Choose the lane');
  await pressControl('Lane 19');
  await pressControl('Next lane');
  await advanceTime(3000);

  expect(listCellRectangles()).toMatchObject([{ x: 19 }]);
  expect(getControl('Next lane')).toBeDisabled();
});

test('asks for the distance again after a pause', async () => {
  await startRecording(LANE_LOT_OVERRIDES);
  await pressControl('Yes');
  await advanceTime(5000);
  await pressControl('Pause');
  await advanceTime(1000);
  await pressControl('Resume');
  expect(screen.getByRole('alert')).toHaveTextContent(/Are you at 5\sm\?/);
});

test('corrects the distance from the prompt', async () => {
  await startRecording(LANE_LOT_OVERRIDES);
  await pressControl('No');
  await enterDistance('12');
  await advanceTime(200);
  expect(readDistanceM()).toBe(12);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('refuses a distance that is not a number', async () => {
  await startRecording(LANE_LOT_OVERRIDES);
  await pressControl('No');
  await enterDistance('far');
  expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
});

test('resets the distance at the start line', async () => {
  await startRecording(LANE_LOT_OVERRIDES);
  await advanceTime(5000);
  await pressControl('Distance along the lane');
  await pressControl('I am at the start line');
  expect(readDistanceM()).toBe(0);
});

test('flips the direction of a machine without gear data', async () => {
  const { app } = await openLiveScreen(LANE_LOT_OVERRIDES);
  await connectMachine(app, SIMULATED_GNSS_RECEIVER);
  const { connection } = app.accountServices.recording;
  await applyChange(() => connection.saveMachineSettings(SIMULATED_GNSS_RECEIVER.settings));
  await pressControl('Start');
  await advanceTime(2000);

  await pressControl('Distance along the lane');
  await pressControl('Flip the direction');
  await advanceTime(6000);

  expect(readDistanceM()).toBe(-4);
});

test('splits lanes that are wider than the drum before the first recording', async () => {
  const { app, lot, listSessions } = await startRecording(WIDE_LANES);
  await pressControl(/Split into 4 lanes of 1.75\sm/);

  const expectedLayout = { laneCount: 4, laneWidthM: 1.75 };
  expect(app.storage.repository.getRecord('lots', lot.id)).toMatchObject(expectedLayout);
  expect(listSessions()).toEqual([]);
});

test('records on wide lanes when the driver keeps them', async () => {
  const { listSessions } = await startRecording(WIDE_LANES);
  await pressControl('Start with these lanes');
  expect(listSessions()).toMatchObject([{ state: 'recording' }]);
});

test('offers no split into more than 20 lanes', async () => {
  await startRecording({ ...WIDE_LANES, laneCount: 11 });
  expect(screen.getByText(/at most 20 lanes/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Split into/ })).toBeNull();
});
