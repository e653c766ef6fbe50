import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openRecordedLot } from '../support/recordedLot';
import { advanceTime, applyChange, getControl, pressControl } from '../support/renderApp';

const SLIDER_WIDTH = 200;

async function dragSlider(ratio) {
  fireEvent(screen.getByRole('adjustable'), 'layout', {
    nativeEvent: { layout: { width: SLIDER_WIDTH } },
  });
  await applyChange(() =>
    fireGestureHandler(getByGestureTestId('timeSliderPan'), [{ x: ratio * SLIDER_WIDTH }]),
  );
  await advanceTime(0);
}

test('the tiles show the values of the pass that is playing', async () => {
  await openRecordedLot('Replay');

  await pressControl('Play');
  await advanceTime(5000);
  await pressControl('Pause');

  expect(screen.getByText('00:25')).toBeOnTheScreen();
  expect(screen.getByTestId('stiffnessTile')).toHaveAccessibilityValue({ text: /^49\s.*45/ });
});

test('the speed button accelerates the playback', async () => {
  await openRecordedLot('Replay');

  await pressControl('Playback speed 5×');
  await pressControl('Play');
  await advanceTime(3000);

  expect(screen.getByText('01:00')).toBeOnTheScreen();
});

test('dragging the slider back removes the later passes', async () => {
  await openRecordedLot('Replay');

  await dragSlider(1);
  expect(screen.getByText('Lot on target: 100 %')).toBeOnTheScreen();

  await dragSlider(0.5);
  expect(screen.getByText('Lot on target: 50 %')).toBeOnTheScreen();
});

test('a screen reader can adjust the slider', async () => {
  await openRecordedLot('Replay');

  await applyChange(() =>
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    }),
  );

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /^9\ss$/ });
});

test('the playback stops at the end', async () => {
  await openRecordedLot('Replay');
  await dragSlider(0.9);

  await pressControl('Play');
  await advanceTime(5000);

  expect(getControl('Play')).toBeOnTheScreen();
});

test('a session without samples has nothing to replay', async () => {
  await openRecordedLot('Replay', { passes: [] });

  expect(screen.getByText('Nothing to replay')).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  const { app } = await openRecordedLot('LotResult');
  const errorLog = jest.spyOn(console, 'error').mockImplementation();
  const readBytes = jest
    .spyOn(app.services.fileSystem, 'readBytes')
    .mockRejectedValue(new Error('EIO'));
  await pressControl('Replay');
  readBytes.mockRestore();
  errorLog.mockRestore();

  await pressControl('Try again');

  expect(getControl('Play')).toBeOnTheScreen();
});
