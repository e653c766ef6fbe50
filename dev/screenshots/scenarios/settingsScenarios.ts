import type { Scenario } from '../scenario';

export const settingsScenarios: Scenario[] = [
  { name: 'start-not-configured', hasBackend: false },
  {
    name: 'screen-crash',
    async prepareState({ openRoute }) {
      // React logs the error that the missing route parameters cause.
      console.error = () => {};
      await openRoute('ProjectDetail');
    },
  },
  { name: 'settings-default', prepareState: ({ pressControl }) => pressControl('Settings') },
  {
    name: 'color-thresholds-default',
    prepareState: ({ openRoute }) => openRoute('ColorThresholds'),
  },
  {
    name: 'color-thresholds-error-us-units',
    async prepareState({ pressControl, revealText, typeText }) {
      await pressControl('Settings');
      await pressControl('US');
      await pressControl('Edit thresholds');
      await typeText('Too fast above', '2');
      await pressControl('Save');
      await revealText('Too fast above');
    },
  },
];
