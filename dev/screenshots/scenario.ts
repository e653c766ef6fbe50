import type { RouteName, RouteParameters } from '../../src/routes/types';
import type { FakeApp, FakeAppOptions } from '../fakes/FakeApp';

/** Controls are found by their English accessible name. */
export interface ScenarioContext {
  app: FakeApp;
  openRoute<N extends RouteName>(routeName: N, params?: RouteParameters[N]): Promise<void>;
  pressControl(name: string | RegExp): Promise<void>;
  typeText(label: string | RegExp, text: string): Promise<void>;
  /** Waits for the text and scrolls it into view. */
  revealText(text: string | RegExp): Promise<void>;
  advanceTime(durationMs: number): Promise<void>;
}

/** Runs in the browser on a rendered `FakeApp`. */
export interface Scenario {
  /** `<screen>-<state>`, the start of the file name. */
  name: string;
  appOptions?: FakeAppOptions;
  hasBackend?: boolean;
  prepareState?(context: ScenarioContext): Promise<unknown>;
}
