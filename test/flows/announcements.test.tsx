import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { showToast } from '../../src/hooks/useAction';
import { applyChange, pressControl, renderApp, typeText } from '../support/renderApp';

const TOAST_DURATION_MS = 4000;

beforeEach(async () => {
  await renderApp();
  await pressControl('New project');
  AccessibilityInfo.announceForAccessibility.mockClear();
});

test('a repeated toast is announced each time', async () => {
  await applyChange(() => showToast('error', 'Not saved'));
  await applyChange(() => jest.advanceTimersByTime(TOAST_DURATION_MS));

  await applyChange(() => showToast('error', 'Not saved'));

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Not saved'],
    ['Not saved'],
  ]);
});

test('a sheet announces its title', async () => {
  await typeText('Project name', 'Mill Lane');

  await pressControl('Back');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Discard your changes?');
});

test('a field error is a live region', async () => {
  await pressControl('Save');

  expect(screen.getByText('Fill in this field.')).toHaveProp('accessibilityLiveRegion', 'polite');
});
