import { render, screen } from '@testing-library/react-native';
import { Pressable, Text, TextInput } from 'react-native';
import { advanceTime, applyChange, renderApp } from '../support/renderApp';

test.each([
  [
    'Pressable',
    <Pressable onPress={() => {}}>
      <Text>Unlabelled</Text>
    </Pressable>,
    'Unlabelled',
  ],
  ['TextInput', <TextInput />, 'TextInput'],
])('the helpers fail on an unlabelled %s', async (_componentName, control, expectedText) => {
  await renderApp();

  screen.unmount();
  render(control);

  await expect(advanceTime(0)).rejects.toThrow(expectedText);
});

test('the helpers fail on a button of the app whose label is empty', async () => {
  const { i18n, settingsStore } = (await renderApp()).appServices;
  const translate = i18n.t;
  jest
    .spyOn(i18n, 't')
    .mockImplementation((key, options) =>
      key === 'settings.title' ? '' : translate(key, options),
    );

  const change = applyChange(() => settingsStore.setState({ language: 'de' }));

  await expect(change).rejects.toThrow('controls without an accessibility label');
});
