import { createTestLocalization } from '../../../dev/fixtures/localizationFixtures';
import { ASPHALT_LOT_OVERRIDES, EARTHWORK_LOT_FIELDS } from '../../../dev/fixtures/recordFixtures';
import { CELL_CLASSES_BY_VIEW } from '../../domain/grid/cellClasses';
import { DEFAULT_COLOR_THRESHOLDS } from '../../domain/settings';
import { buildLegend } from './legend';

function listEntries(view, { lot, thresholds, ...locale } = {}) {
  const style = {
    view,
    lot: { ...EARTHWORK_LOT_FIELDS, ...ASPHALT_LOT_OVERRIDES, ...lot },
    thresholds: { ...DEFAULT_COLOR_THRESHOLDS, ...thresholds },
  };
  return buildLegend(style, createTestLocalization(locale)).entries;
}

function listRanges(view, options) {
  return listEntries(view, options)
    .map(entry => entry.range)
    .filter(Boolean);
}

describe.each(Object.keys(CELL_CLASSES_BY_VIEW))('the %s legend', view => {
  test('has every class that a lot with all targets can show', () => {
    const expectedClasses = CELL_CLASSES_BY_VIEW[view].filter(name => name !== 'noTarget');
    expect(new Set(listEntries(view).map(entry => entry.cellClass))).toEqual(
      new Set(expectedClasses),
    );
  });

  test('has a distinct colour for each class', () => {
    const colors = listEntries(view).map(entry => entry.color);
    expect(new Set(colors).size).toBe(colors.length);
  });
});

test('stiffness ranges follow the target and the thresholds', () => {
  const thresholds = { stiffnessFarBelowPct: 60 };
  expect(listRanges('stiffness', { thresholds })).toEqual(['< 27', '27–45', '45–67.5', '> 67.5']);
});

test('pass ranges follow the target', () => {
  expect(listRanges('passes', { lot: { targetPasses: 5 } })).toEqual(['1–3', '4', '5–8', '9+']);
});

test('a target of one pass has no class below it', () => {
  expect(listRanges('passes', { lot: { targetPasses: 1 } })).toEqual(['1–4', '5+']);
});

test('a lot with a pass target alone has no class for a missed target', () => {
  const lot = { targetStiffness: null, targetTempMin: null, targetTempMax: null };
  expect(listRanges('targets', { lot })).toEqual(['2 to go', '1 to go', '3× or more']);
});

test('temperature ranges use the unit system', () => {
  expect(listRanges('lastTemperature', { unitSystem: 'us' })).toEqual([
    '< 212',
    '212–320',
    '> 320',
  ]);
});

test('speed ranges use the decimal separator of the language', () => {
  expect(listRanges('speed', { language: 'de' })).toContain('2,0–4,0');
});
