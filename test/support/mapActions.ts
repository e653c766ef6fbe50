import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';
import { parseRectangles } from './parseRectangles';
import { advanceTime, applyChange } from './renderApp';

export const MAP_SIZE = { width: 400, height: 400 };

/** Jest computes no layout, and a map draws nothing until it has one. */
export async function layoutMap() {
  fireEvent(screen.getByTestId('mapCanvas'), 'layout', { nativeEvent: { layout: MAP_SIZE } });
  await advanceTime(0);
}

export async function tapMap(screenPoint) {
  await layoutMap();
  // One event each for the begin, active and end state.
  const events = Array(3).fill(screenPoint);
  await applyChange(() => fireGestureHandler(getByGestureTestId('mapTap'), events));
}

export async function panMap({ x, y }) {
  const events = [0, 0, 1, 1].map(ratio => ({ translationX: x * ratio, translationY: y * ratio }));
  await applyChange(() => fireGestureHandler(getByGestureTestId('mapPan'), events));
}

export async function pinchMap(zoomFactor) {
  const events = [1, 1, zoomFactor, zoomFactor].map(scale => ({ scale, focalX: 200, focalY: 200 }));
  await applyChange(() => fireGestureHandler(getByGestureTestId('mapPinch'), events));
}

/** Returns the props of the paths with `testID` on the visible map. */
export function listMapPaths(testID) {
  return screen
    .getByTestId('mapCanvas')
    .findAllByType(Path)
    .map(path => path.props)
    .filter(props => props.testID === testID);
}

export function listCellRectangles() {
  return parseRectangles(
    listMapPaths('cellPath').map(({ fill, d }) => ({ color: fill, pathData: d })),
  );
}
