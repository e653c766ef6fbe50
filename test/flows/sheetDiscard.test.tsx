import { screen } from '@testing-library/react-native';
import { openRoute, pressControl, renderApp, typeText } from '../support/renderApp';

async function openNameSheet() {
  await renderApp();
  await openRoute('Account');
  await pressControl('Display name');
}

async function closeEditedSheet() {
  await openNameSheet();
  await typeText('Your name', 'Night shift');
  await pressControl('Close');
}

test('closing a sheet with an edited form asks and keeps the text', async () => {
  await closeEditedSheet();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Night shift')).toBeOnTheScreen();
});

test('Discard closes a sheet with an edited form', async () => {
  await closeEditedSheet();

  await pressControl('Discard');

  expect(screen.queryByLabelText('Your name')).toBeNull();
});

test('a sheet with an unedited form closes at once', async () => {
  await openNameSheet();

  await pressControl('Close');

  expect(screen.queryByLabelText('Your name')).toBeNull();
});
