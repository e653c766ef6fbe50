import { createTestLocalization } from '../../../dev/fixtures/localizationFixtures';
import { ASPHALT_LOT_OVERRIDES } from '../../../dev/fixtures/recordFixtures';
import { measureTestLot } from '../../../dev/fixtures/resultFixtures';
import { createStatisticsTable } from './statisticsTable';

async function listRows(passes, settings) {
  const results = await measureTestLot({ lotOverrides: ASPHALT_LOT_OVERRIDES, passes });
  return createStatisticsTable(results, createTestLocalization(settings)).rows;
}

test('rows use the language and the unit system', async () => {
  const rows = await listRows([{ tempC: 100 }], { language: 'de', unitSystem: 'us' });

  expect(rows.slice(0, 3)).toEqual([
    ['Steifigkeit, CMV', '50,0', '50,0', '50,0'],
    ['Übergänge', '1', '1', '1'],
    ['Temperatur, °F', '212', '212', '212'],
  ]);
});

test('a parameter that was not measured shows dashes', async () => {
  expect(await listRows([{ tempC: null }])).toContainEqual(['Temperature, °C', '—', '—', '—']);
});
