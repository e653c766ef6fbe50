import './doubles/allLibraries';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The result must not depend on the developer's .env file.
jest.mock('../../src/networking/productionBackend', () => ({
  createProductionBackend: () => null,
}));

jest.useFakeTimers();

function renderEntryPoint(modulePath) {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require(modulePath);
  const [, provideRoot] = registerComponent.mock.calls.findLast(([name]) => name === appName);
  const Root = provideRoot();
  render(<Root />);
}

test('a release build without a backend says that it is not configured', async () => {
  renderEntryPoint('../../index');

  expect(await screen.findByText(/Firebase/)).toBeVisible();
});

test('a debug build shows the sign-in screen and the dev controls', async () => {
  renderEntryPoint('../../dev/index');

  expect(await screen.findByLabelText(/^E-mail( address)?$/)).toBeVisible();
  expect(screen.getByLabelText('Dev controls')).toBeVisible();
});
