import { createTestLocalization } from '../../../dev/fixtures/localizationFixtures';
import { ASPHALT_LOT_OVERRIDES, EARTHWORK_LOT_FIELDS } from '../../../dev/fixtures/recordFixtures';
import { BASE_SAMPLE } from '../../../dev/fixtures/sessionFixtures';
import { DEFAULT_COLOR_THRESHOLDS } from '../../domain/settings';
import { createMetrics } from './metricModel';

function createSampleMetrics(sampleFields, overrides) {
  return createMetrics({
    ...createTestLocalization(),
    sample: { ...BASE_SAMPLE, ...sampleFields },
    stiffnessUnit: 'CMV',
    lot: { ...EARTHWORK_LOT_FIELDS, ...ASPHALT_LOT_OVERRIDES },
    thresholds: DEFAULT_COLOR_THRESHOLDS,
    ...overrides,
  });
}

test('shows every value as missing without a sample', () => {
  const values = Object.values(createSampleMetrics({}, { sample: null })).map(({ value }) => value);
  expect(values).toEqual(Array(7).fill('—'));
});

test('shows a missing temperature without a state', () => {
  expect(createSampleMetrics({ tempC: null }).temperature).toEqual({
    value: '—',
    caption: '100–160\u00A0°C',
  });
});

test('hides the stale stiffness of static mode', () => {
  expect(createSampleMetrics({ vibMode: 'static' }).stiffness.value).toBe('—');
});

test('never rounds a failing stiffness up to the target', () => {
  expect(createSampleMetrics({ stiffness: 44.8 }).stiffness).toMatchObject({
    value: '44',
    stateLabel: 'Below',
  });
});

test('does not judge a stiffness in another unit than the target', () => {
  expect(createSampleMetrics({}, { stiffnessUnit: 'MN/m²' }).stiffness).toEqual({
    value: '50',
    caption: 'MN/m²',
  });
});

test.each([
  ['vibration', 'Too fast'],
  ['static', undefined],
])('judges 7 km/h in %s mode as %s', (vibMode, expectedLabel) => {
  expect(createSampleMetrics({ speedKmh: 7, vibMode }).speed.stateLabel).toBe(expectedLabel);
});

test('converts the temperature and its window to US units', () => {
  const localization = createTestLocalization({ unitSystem: 'us' });
  expect(createSampleMetrics({ tempC: 120 }, localization).temperature).toMatchObject({
    value: '248',
    caption: '212–320\u00A0°F',
  });
});
