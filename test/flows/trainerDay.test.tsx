import { screen } from '@testing-library/react-native';
import { selectReceiver } from '../support/connectionActions';
import { drawBoundary, openFilledLotForm, TRIANGLE_TAPS } from '../support/lotFormActions';
import { advanceTime, pressControl, typeText } from '../support/renderApp';

async function pressControls(...names) {
  for (const name of names) {
    await pressControl(name);
  }
}

test('a trainer gets from a new lot through a training run to its comments and replay', async () => {
  await drawBoundary(await openFilledLotForm(), TRIANGLE_TAPS);
  await pressControls('Training lot', 'Save', 'North ring road', 'Lot 1');
  await selectReceiver('Compactor 1');
  await pressControls('Continue', 'Start', 'Start a training run');
  await advanceTime(10_000);
  await pressControls('Feels soft here', 'Stop', 'Not yet', 'Stop and compare');

  await pressControl('Trainer’s comments');
  await typeText('Comments', 'Overlap the strips more.');
  await pressControls('Save', 'Back', 'Replay', 'Play', 'Back');

  expect(screen.getByText('Overlap the strips more.')).toBeOnTheScreen();
});
