import { AppRegistry, Dimensions } from 'react-native';
import { App } from '../../App';
import type { Services } from '../../src/services';
import { getAppServices } from '../../src/store/appServices';
import { FakeApp } from '../fakes/FakeApp';
import { FakeFileSystem } from '../fakes/FakeFileSystem';
import { createBrowserViewCapturer } from '../preview/browserDocuments';
import { BrowserHtmlView } from '../preview/BrowserHtmlView';
import { listOverflowingTexts, scaleText } from './pageInspection';
import { createScenarioContext, scrollToRevealedText, waitForRender } from './scenarioContext';
import { accountScenarios } from './scenarios/accountScenarios';
import { connectionScenarios } from './scenarios/connectionScenarios';
import { liveScenarios } from './scenarios/liveScenarios';
import { lotScenarios } from './scenarios/lotScenarios';
import { projectScenarios } from './scenarios/projectScenarios';
import { reportScenarios } from './scenarios/reportScenarios';
import { resultScenarios } from './scenarios/resultScenarios';
import { settingsScenarios } from './scenarios/settingsScenarios';
import { syncScenarios } from './scenarios/syncScenarios';

const SCENARIOS = [
  ...accountScenarios,
  ...connectionScenarios,
  ...liveScenarios,
  ...lotScenarios,
  ...projectScenarios,
  ...reportScenarios,
  ...resultScenarios,
  ...settingsScenarios,
  ...syncScenarios,
];

let services: Services;

window.screenshotApi = {
  listScenarioNames: () => SCENARIOS.map(scenario => scenario.name),

  async runScenario(scenarioName) {
    const [{ appOptions, hasBackend = true, prepareState }] = SCENARIOS.filter(
      scenario => scenario.name === scenarioName,
    );
    const fileSystem = new FakeFileSystem();
    const app = new FakeApp({
      ...appOptions,
      platform: {
        fileSystem,
        viewCapturer: createBrowserViewCapturer(fileSystem),
        HtmlView: BrowserHtmlView,
        ...appOptions?.platform,
      },
    });
    services = hasBackend ? app.services : { ...app.services, backend: null };
    await Promise.all(Array.from(document.fonts, font => font.load()));
    AppRegistry.registerComponent('Rollmap', () => () => <App services={services} />);
    AppRegistry.runApplication('Rollmap', { rootTag: document.getElementById('root') });
    await waitForRender();
    await prepareState?.(createScenarioContext(app));
  },

  async applyVariant({ theme, language, fontScale }) {
    await waitForRender();
    Dimensions.get('window').fontScale = fontScale;
    getAppServices(services).settingsStore.setState({ themePreference: theme, language });
    await waitForRender();
    if (fontScale !== 1) {
      scaleText(fontScale);
      await waitForRender();
    }
    scrollToRevealedText();
    return listOverflowingTexts();
  },
};
