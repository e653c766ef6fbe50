import { format } from 'node:util';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import { FakeApp } from '../../dev/fakes/FakeApp';
import { navigationRef } from '../../src/routes/navigationRef';

const PHONE_SIZE = { width: 390, height: 844 };
const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, ...PHONE_SIZE },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
const CONTROL_ROLE = /^(button|tab|radio|switch|link)$/;

let renderedApp;
let consoleMessages;
let consoleSpies;

beforeEach(() => {
  // Animations, toasts and list batching use the global timers; the app's logic uses its Clock.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  setWindowSize(PHONE_SIZE);
  // A test that expects console output replaces the implementation of the spy.
  consoleMessages = [];
  consoleSpies = ['error', 'warn'].map(level =>
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => consoleMessages.push(format(...args))),
  );
});

afterEach(() => {
  renderedApp?.killProcess();
  jest.useRealTimers();
  consoleSpies.forEach(spy => spy.mockRestore());
  expect(consoleMessages).toEqual([]);
});

export function setWindowSize(size) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

/** Every helper below runs this check, so it covers each state that a test visits. */
function expectLabelledControls() {
  const unlabelledControls = screen.UNSAFE_root.findAll(({ type, props }) => {
    const isControl =
      type === 'TextInput' || (type === 'View' && props.onClick && props.accessible);
    return isControl && !(props.accessibilityLabel ?? props['aria-label']);
  });
  if (unlabelledControls.length > 0) {
    const descriptions = unlabelledControls.map(
      control => control.findAllByType('Text')[0]?.props.children ?? control.type,
    );
    throw new Error(`found controls without an accessibility label: ${descriptions.join(', ')}`);
  }
}

export async function advanceTime(durationMs) {
  await act(async () => {
    await renderedApp.services.clock.advanceTime(durationMs);
    await jest.advanceTimersByTimeAsync(Math.min(durationMs, 1000));
  });
  expectLabelledControls();
}

/** Runs a change from outside the UI, such as a call on a fake, and waits for its effects. */
export async function applyChange(change) {
  await act(async () => change());
  await advanceTime(0);
}

export async function renderApp(app = new FakeApp()) {
  renderedApp = app;
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App services={app.services} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
  return app;
}

export async function restartApp() {
  screen.unmount();
  return renderApp(renderedApp.restartProcess());
}

export function openRoute(routeName, params) {
  return applyChange(() => navigationRef.navigate(routeName, params));
}

export function getRouteName() {
  return navigationRef.getCurrentRoute().name;
}

export function getControl(name) {
  return screen.getByRole(CONTROL_ROLE, { name });
}

export async function pressControl(name) {
  fireEvent.press(getControl(name));
  await advanceTime(0);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}
