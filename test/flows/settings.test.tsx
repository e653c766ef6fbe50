import { screen } from '@testing-library/react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import {
  ASPHALT_LOT_OVERRIDES,
  LANE_LOT_OVERRIDES,
  seedLot,
} from '../../dev/fixtures/recordFixtures';
import { DEFAULT_COLOR_THRESHOLDS } from '../../src/domain/settings';
import { DARK_COLORS } from '../../src/theme/tokens';
import { openRoute, pressControl, renderApp, restartApp, typeText } from '../support/renderApp';

async function chooseSetting(name, app = new FakeApp()) {
  await renderApp(app);
  await pressControl('Settings');
  await pressControl(name);
  return app;
}

async function openLotFormInUsUnits() {
  const app = new FakeApp();
  const lot = seedLot(app.storage, { ...ASPHALT_LOT_OVERRIDES, ...LANE_LOT_OVERRIDES });
  await chooseSetting('US', app);
  await openRoute('LotForm', { layerId: lot.layerId, lotId: lot.id });
  return { lot, repository: app.storage.repository };
}

test('the language persists across a restart', async () => {
  await chooseSetting('Deutsch');

  await restartApp();

  expect(screen.getByText('Projekte')).toBeOnTheScreen();
});

test('the dark theme applies at once', async () => {
  await chooseSetting('Dark');

  expect(screen.getByText('Display')).toHaveStyle({ color: DARK_COLORS.text });
});

test('saving a form in US units does not alter the values that were not edited', async () => {
  const { lot, repository } = await openLotFormInUsUnits();

  await typeText('Lot name', 'Renamed');
  await pressControl('Save');

  expect(repository.getRecord('lots', lot.id)).toEqual({ ...lot, name: 'Renamed' });
});

test('a value entered in US units is stored in metric units', async () => {
  const { lot, repository } = await openLotFormInUsUnits();

  await typeText('Max. temp.', '302');
  await pressControl('Save');

  expect(repository.getRecord('lots', lot.id).targetTempMax).toBe(150);
});

test('the preview follows an edited threshold', async () => {
  await chooseSetting('Edit thresholds');

  await typeText('Green up to', '200');

  expect(screen.getByText('50–100')).toBeOnTheScreen();
});

test('the preview ignores speed steps that are out of order', async () => {
  await chooseSetting('Edit thresholds');

  await typeText('Too fast above', '3');

  expect(screen.getByText('4.0–6.0')).toBeOnTheScreen();
});

test('speed steps that are out of order are refused', async () => {
  await chooseSetting('Edit thresholds');

  await typeText('Too fast above', '3');
  await pressControl('Save');

  expect(screen.getByText('Enter more than the step before.')).toBeOnTheScreen();
});

test('the reset restores the default thresholds', async () => {
  const app = new FakeApp();
  const { settingsStore } = app.appServices;
  settingsStore.setState({ colorThresholds: { ...DEFAULT_COLOR_THRESHOLDS, maxSpeedKmh: 9 } });
  await chooseSetting('Edit thresholds', app);

  await pressControl('Reset to defaults');
  await pressControl('Save');

  expect(settingsStore.getState().colorThresholds).toEqual(DEFAULT_COLOR_THRESHOLDS);
});
