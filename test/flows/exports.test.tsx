import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import { FakeApp } from '../../dev/fakes/FakeApp';
import { seedLot } from '../../dev/fixtures/recordFixtures';
import { openRoute, pressControl, renderApp } from '../support/renderApp';
import { openCompliantLot } from '../support/reportActions';

test('the CSV has the announced number of rows', async () => {
  const { sharedFiles } = await openCompliantLot('Report');
  await pressControl('Export data');

  await pressControl('Share CSV');

  const rowCount = strFromU8(sharedFiles[0].bytes).trim().split('\n').length - 1;
  expect(screen.getByText(`CSV · ${rowCount} rows`)).toBeOnTheScreen();
  expect(sharedFiles[0].fileName).toBe('North-ring-road_West-half_samples.csv');
});

test('the GeoJSON has the announced number of cells', async () => {
  const { sharedFiles } = await openCompliantLot('Export');

  await pressControl('Share GeoJSON');

  expect(screen.getByText('GeoJSON · 480 cells')).toBeOnTheScreen();
  expect(JSON.parse(strFromU8(sharedFiles[0].bytes)).features).toHaveLength(480);
});

test('a lot without a session has nothing to export', async () => {
  const app = new FakeApp();
  const lot = seedLot(app.storage);
  await renderApp(app);

  await openRoute('Export', { lotId: lot.id });

  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
});
