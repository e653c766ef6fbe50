import { screen } from '@testing-library/react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import { FakeGoogleMap } from '../../dev/fakes/FakeGoogleMap';
import { getSitePosition } from '../../dev/fixtures/recordFixtures';
import { generatePasses, seedSession } from '../../dev/fixtures/sessionFixtures';
import { MAP_COLORS } from '../../src/theme/tokens';
import { openLiveScreen, startRecording } from '../support/liveActions';
import {
  layoutMap,
  listCellRectangles,
  listMapPaths,
  panMap,
  pinchMap,
  tapMap,
} from '../support/mapActions';
import {
  advanceTime,
  applyChange,
  getRouteName,
  pressControl,
  setWindowSize,
} from '../support/renderApp';

const MAP_CENTER = 'translate(200.0 200.0)';

function getRollerTransform() {
  return listMapPaths('roller')[0].transform;
}

function expectScaleBar(label) {
  expect(screen.getByText(label, { includeHiddenElements: true })).toBeTruthy();
}

async function addPasses({ app, lot }, passes) {
  await applyChange(() => seedSession(app.storage, lot, generatePasses(lot, passes)));
  await advanceTime(1000);
  await layoutMap();
}

test('keeps the roller in the centre while recording', async () => {
  await startRecording();
  await advanceTime(5000);
  expect(getRollerTransform()).toContain(MAP_CENTER);
});

test('a pan ends follow mode, and the button restores it', async () => {
  await startRecording();
  await panMap({ x: 50, y: -30 });
  expect(getRollerTransform()).toContain('translate(250.0 170.0)');

  await pressControl('Follow the roller');
  await advanceTime(2000);

  expect(getRollerTransform()).toContain(MAP_CENTER);
});

test('stays at the last position during a GPS loss', async () => {
  const { app } = await startRecording();
  app.simulator.controls.positionQuality = 'none';
  await advanceTime(11_000);
  expect(getRollerTransform()).toContain(MAP_CENTER);
});

test('zooms with a button', async () => {
  await startRecording();
  expectScaleBar('5 m');
  await pressControl('Zoom out');
  expectScaleBar('10 m');
});

test('zooms with a pinch', async () => {
  await startRecording();
  await pinchMap(3);
  expectScaleBar('2 m');
});

test('colours the cells by the selected view', async () => {
  await addPasses(await openLiveScreen(), [{ stiffness: 50 }]);
  await pressControl('Stiffness');
  expect(listMapPaths('cellPath')).toMatchObject([{ fill: MAP_COLORS.onTarget }]);
  expect(screen.getByLabelText(/^Stiffness, CMV: Far below < 36/)).toBeOnTheScreen();
});

test('selects the view with a map button in a low window', async () => {
  setWindowSize({ width: 360, height: 640 });
  await openLiveScreen();
  await pressControl('Map view');
  await pressControl('Speed');
  expect(screen.getByLabelText('Map of West half: Speed')).toBeOnTheScreen();
});

test('keeps the view and the camera on rotation', async () => {
  await startRecording();
  await pressControl('Passes');
  await pressControl('Zoom out');

  setWindowSize({ width: 844, height: 390 });

  expect(screen.getByLabelText('Map of West half: Passes')).toBeOnTheScreen();
  expectScaleBar('10 m');
});

test('shows the share of the lot that is done, which opens the result', async () => {
  await addPasses(await openLiveScreen(), [{}, {}, {}]);
  await pressControl(/25\s% of lot done/);
  expect(getRouteName()).toBe('LotResult');
});

test('a tap on a cell shows its values only while paused', async () => {
  const pointBehindDrum = { x: 200, y: 220 };
  await startRecording();
  await advanceTime(5000);
  await tapMap(pointBehindDrum);
  expect(screen.queryByText('Values at this spot')).toBeNull();

  await pressControl('Pause');
  await tapMap(pointBehindDrum);

  expect(screen.getByText('Values at this spot')).toBeOnTheScreen();
});

test('retries a failed load', async () => {
  const context = await openLiveScreen();
  const readBytes = jest.spyOn(context.app.services.fileSystem, 'readBytes');
  const logError = jest.spyOn(console, 'error').mockImplementation();
  readBytes.mockRejectedValue(new Error('EIO: read failed'));
  await applyChange(() =>
    seedSession(context.app.storage, context.lot, generatePasses(context.lot, [{}])),
  );
  await advanceTime(1000);
  readBytes.mockRestore();
  logError.mockRestore();

  await pressControl('Try again');
  await layoutMap();

  expect(listCellRectangles()).toHaveLength(1);
});

test('spreads a slow rebuild over several slices and shows a notice', async () => {
  const context = await openLiveScreen();
  await addPasses(context, [{}]);
  const { clock } = context.app.services;
  const pendingYields = [];
  let elapsedMs = clock.getMonotonicMs();
  const readTime = jest.spyOn(clock, 'getMonotonicMs').mockImplementation(() => (elapsedMs += 20));
  jest
    .spyOn(clock, 'yieldThread')
    .mockImplementation(() => new Promise(resolve => pendingYields.push(resolve)));

  await pressControl('Stiffness');
  readTime.mockRestore();
  await advanceTime(500);
  expect(screen.getByText('Drawing the map…')).toBeOnTheScreen();

  await applyChange(() => pendingYields.forEach(resolve => resolve()));
  expect(listMapPaths('cellPath')).toMatchObject([{ fill: MAP_COLORS.onTarget }]);
});

describe('with a base map', () => {
  function openWithBaseMap() {
    return openLiveScreen({}, new FakeApp({ platform: { GoogleMap: FakeGoogleMap } }));
  }

  test('shows it at the position of the lot instead of the grid', async () => {
    await openWithBaseMap();
    const { center, zoomLevel } = screen.UNSAFE_getByType(FakeGoogleMap).props;
    expect(center.lat).toBeCloseTo(getSitePosition(3, 10).lat, 6);
    expect(zoomLevel).toBeCloseTo(20);
    expect(listMapPaths('mapGrid')).toEqual([]);
  });

  test('covers it with the grid beyond its highest zoom level', async () => {
    await openWithBaseMap();
    await pressControl('Zoom in');
    expect(listMapPaths('mapGrid')).toHaveLength(1);
  });

  test('unmounts it when the user chooses the grid', async () => {
    await openWithBaseMap();
    await pressControl('Map background');
    await pressControl('Grid');
    expect(screen.UNSAFE_queryByType(FakeGoogleMap)).toBeNull();
  });
});
