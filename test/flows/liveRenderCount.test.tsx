import { Path } from 'react-native-svg';
import { createRectangleBoundary } from '../../dev/fixtures/recordFixtures';
import * as accountNavigatorModule from '../../src/routes/AccountNavigator';
import * as liveScreenModule from '../../src/screens/liveRecording/LiveRecordingScreen';
import * as controlsModule from '../../src/screens/liveRecording/RecordingControls';
import { startRecording } from '../support/liveActions';
import { listMapPaths } from '../support/mapActions';
import { advanceTime } from '../support/renderApp';

/** Each step commits separately, as on a phone. */
async function receiveSamples(sampleCount) {
  for (let index = 0; index < sampleCount; index++) {
    await advanceTime(100);
  }
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['AccountNavigator', accountNavigatorModule],
  ['LiveRecordingScreen', liveScreenModule],
  ['RecordingControls', controlsModule],
])('samples do not render %s', async (componentName, componentModule) => {
  const renderComponent = jest.spyOn(componentModule, componentName);
  // React Navigation warns about a screen whose function name is not capitalized.
  Object.defineProperty(renderComponent, 'name', { value: componentName });
  await startRecording();
  await advanceTime(1000);
  const initialRenderCount = renderComponent.mock.calls.length;

  await receiveSamples(30);

  expect(initialRenderCount).toBeGreaterThan(0);
  expect(renderComponent).toHaveBeenCalledTimes(initialRenderCount);
});

test('samples render only the chunk under the roller', async () => {
  // A chunk is 32 m long here, and the roller has travelled 36 m after 34 s.
  await startRecording({ boundary: createRectangleBoundary(6, 60) });
  await advanceTime(34_000);
  const [finishedPath] = listMapPaths('cellPath');
  const renderPath = jest.spyOn(Path.prototype, 'render');

  await receiveSamples(30);

  const renderedPaths = new Set(
    renderPath.mock.contexts.filter(path => path.props.testID === 'cellPath'),
  );
  expect(listMapPaths('cellPath')).toEqual([
    finishedPath,
    ...Array.from(renderedPaths, path => path.props),
  ]);
});
