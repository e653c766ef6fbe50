import { CommonActions } from '@react-navigation/native';
import { configure, fireEvent, screen, waitFor } from '@testing-library/dom';
import { navigationRef } from '../../src/routes/navigationRef';
import type { FakeApp } from '../fakes/FakeApp';
import type { ScenarioContext } from './scenario';

configure({
  asyncUtilTimeout: 15_000,
  getElementError: message => new Error(message ?? undefined),
});

export async function waitForRender(): Promise<void> {
  // A state change, the layout event that follows it and the resulting render take a frame each.
  for (let frameIndex = 0; frameIndex < 4; frameIndex++) {
    await new Promise(requestAnimationFrame);
  }
}

let revealedElement: HTMLElement | undefined;

export function scrollToRevealedText(): void {
  revealedElement?.scrollIntoView({ block: 'center' });
}

function findVisibleElement(
  listElements: () => HTMLElement[],
  description: string,
): Promise<HTMLElement> {
  return waitFor(() => {
    const element = listElements().find(
      candidate => candidate.checkVisibility() && !candidate.closest('[aria-hidden="true"]'),
    );
    if (element === undefined) {
      throw new Error(`no visible element has ${description}`);
    }
    return element;
  });
}

function findControl(label: string | RegExp): Promise<HTMLElement> {
  return findVisibleElement(() => screen.queryAllByLabelText(label), `the label ${label}`);
}

export function createScenarioContext(app: FakeApp): ScenarioContext {
  async function advanceTime(durationMs: number): Promise<void> {
    await app.services.clock.advanceTime(durationMs);
    await waitForRender();
  }

  return {
    app,
    advanceTime,
    async openRoute(routeName, params) {
      navigationRef.dispatch(CommonActions.navigate(routeName, params));
      await advanceTime(0);
    },
    async pressControl(name) {
      fireEvent.click(await findControl(name));
      await advanceTime(0);
    },
    async typeText(label, text) {
      fireEvent.change(await findControl(label), { target: { value: text } });
      await advanceTime(0);
    },
    async revealText(text) {
      const element = await findVisibleElement(
        () => screen.queryAllByText(text),
        `the text ${text}`,
      );
      revealedElement = element;
      scrollToRevealedText();
    },
  };
}
