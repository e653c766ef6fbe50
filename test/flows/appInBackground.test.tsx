import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { startRecording } from '../support/liveActions';
import { openFilledLotForm } from '../support/lotFormActions';
import { advanceTime, applyChange, openRoute, pressControl } from '../support/renderApp';

function readVisibleContent() {
  return {
    texts: screen
      .getAllByText(/./)
      .flatMap(text => text.children.filter(child => typeof child === 'string')),
    paths: screen.UNSAFE_getAllByType(Path).map(path => path.props.d),
  };
}

async function recordInBackground(routeName) {
  const { app, lot } = await startRecording();
  await openRoute(routeName, { lotId: lot.id, projectId: lot.projectId });
  await advanceTime(3000);
  await applyChange(() => app.services.device.setForeground(false));
  await advanceTime(1000);
  const initialContent = readVisibleContent();
  await advanceTime(5000);
  return { app, initialContent };
}

describe.each(['LiveRecording', 'ProjectDetail'])('%s during a recording', routeName => {
  test('does not change while the app is in the background', async () => {
    const { initialContent } = await recordInBackground(routeName);

    expect(readVisibleContent()).toEqual(initialContent);
  });

  test('is updated when the app returns to the foreground', async () => {
    const { app, initialContent } = await recordInBackground(routeName);

    await applyChange(() => app.services.device.setForeground(true));

    expect(readVisibleContent()).not.toEqual(initialContent);
  });
});

test('the boundary editor stops the GPS while the app is in the background', async () => {
  const { device, locationClient } = (await openFilledLotForm()).services;
  await pressControl('Set boundary');
  expect(locationClient.isWatching()).toBe(true);

  await applyChange(() => device.setForeground(false));

  expect(locationClient.isWatching()).toBe(false);
});
