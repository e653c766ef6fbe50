import { screen } from '@testing-library/react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import { TEST_ACCOUNT, TEST_PASSWORD } from '../../dev/fixtures/accountFixtures';
import { ASPHALT_LAYER_OVERRIDES } from '../../dev/fixtures/recordFixtures';
import { drawBoundary, openFilledLotForm, TRIANGLE_TAPS } from '../support/lotFormActions';
import { pressControl, renderApp, typeText } from '../support/renderApp';

test('acceptance 1: a fresh sign-in shows the empty prompt and no demo projects', async () => {
  const app = new FakeApp({ isSignedIn: false });
  app.services.backend.authClient.addUser(TEST_ACCOUNT, TEST_PASSWORD);
  await renderApp(app);

  await typeText('E-mail', TEST_ACCOUNT.email);
  await typeText('Password', TEST_PASSWORD);
  await pressControl('Sign in');

  expect(screen.getByText('Create your first project')).toBeOnTheScreen();
  expect(app.storage.repository.listRecords('projects')).toEqual([]);
});

test('acceptance 2: a project with an empty name shows an inline error and is not saved', async () => {
  const app = await renderApp();
  await pressControl('New project');

  await pressControl('Save');

  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  expect(app.storage.repository.listRecords('projects')).toEqual([]);
});

test('acceptance 3: a minimum temperature above the maximum blocks the save', async () => {
  const app = await openFilledLotForm(ASPHALT_LAYER_OVERRIDES);
  await drawBoundary(app, TRIANGLE_TAPS);
  await typeText('Min. temp.', '150');
  await typeText('Max. temp.', '120');

  await pressControl('Save');

  expect(screen.getByText(/temperature range/)).toBeOnTheScreen();
  expect(app.storage.repository.listRecords('lots')).toEqual([]);
});

test('acceptance 4: a boundary of two points is refused', async () => {
  const app = await openFilledLotForm();
  await drawBoundary(app, TRIANGLE_TAPS.slice(0, 2));

  await pressControl('Save');

  expect(screen.getByText('2 corners')).toBeOnTheScreen();
  expect(screen.getByText('The boundary needs at least 3 corners.')).toBeOnTheScreen();
  expect(app.storage.repository.listRecords('lots')).toEqual([]);
});
