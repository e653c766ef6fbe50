import type { Scenario } from '../scenario';

export const settingsScenarios: Scenario[] = [
  { name: 'start-not-configured', hasBackend: false },
  { name: 'settings-default', prepareState: ({ pressControl }) => pressControl('Settings') },
  {
    name: 'color-thresholds-default',
    prepareState: ({ openRoute }) => openRoute('ColorThresholds'),
  },
  {
    name: 'color-thresholds-error-us-units',
    async prepareState({ pressControl, typeText }) {
      await pressControl('Settings');
      await pressControl('US');
      await pressControl('Edit thresholds');
      await typeText('Too fast above', '2');
      await pressControl('Save');
    },
  },
];
