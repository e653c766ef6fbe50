import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import { seedProject } from '../../dev/fixtures/recordFixtures';
import { navigationRef } from '../../src/routes/navigationRef';
import {
  applyChange,
  getRouteName,
  openRoute,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';

async function openProjectMenu() {
  const app = new FakeApp();
  const project = seedProject(app.storage);
  await renderApp(app);
  await pressControl(project.name);
  await pressControl('More actions');
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['closes the sheet', false],
  ['keeps the sheet while the keyboard is visible', true],
])('a tap on the backdrop %s', async (_title, isKeyboardVisible) => {
  await openProjectMenu();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);

  fireEvent.press(screen.getByTestId('sheetBackdrop', { includeHiddenElements: true }));

  expect(screen.queryByText('Edit project') !== null).toBe(isKeyboardVisible);
});

describe('the back button of Android', () => {
  let handlers;

  beforeEach(() => {
    handlers = new Set();
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  });

  function pressBackButton() {
    return applyChange(() => [...handlers].reverse().some(handler => handler()));
  }

  test('closes a sheet and keeps its screen', async () => {
    await openProjectMenu();

    await pressBackButton();

    expect(screen.queryByText('Edit project')).toBeNull();
    expect(getRouteName()).toBe('ProjectDetail');
  });

  test('ignores a sheet on a covered screen', async () => {
    await openProjectMenu();
    await openRoute('Settings');

    await pressBackButton();

    expect(getRouteName()).toBe('ProjectDetail');
  });

  test('asks before it discards an edit', async () => {
    await renderApp();
    await pressControl('New project');
    await typeText('Project name', 'Mill Lane');

    await pressBackButton();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the back gesture of iOS', () => {
  test('is disabled while a sheet is open', async () => {
    await openProjectMenu();

    expect(navigationRef.getCurrentOptions().gestureEnabled).toBe(false);
  });

  test('works from the screen edge only after the sheet has closed', async () => {
    await openProjectMenu();

    await pressControl('Close');

    expect(navigationRef.getCurrentOptions()).toMatchObject({
      gestureEnabled: true,
      fullScreenGestureEnabled: false,
    });
  });
});
