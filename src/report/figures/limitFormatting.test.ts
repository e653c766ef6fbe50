import { createTestLocalization } from '../../../dev/fixtures/localizationFixtures';
import { ASPHALT_LOT_OVERRIDES, EARTHWORK_LOT_FIELDS } from '../../../dev/fixtures/recordFixtures';
import {
  formatChange,
  formatShare,
  formatStiffnessValue,
  getTemperatureDecimalCount,
} from './limitFormatting';

const lot = EARTHWORK_LOT_FIELDS;
const { formatter } = createTestLocalization();

test.each([
  [44.96, '44.96'],
  [44.94, '44.9'],
  [45.0002, '45.0'],
  [null, '—'],
])('against a target of 45, a stiffness of %s is formatted as %s', (stiffness, expected) => {
  expect(formatStiffnessValue(stiffness, lot, formatter)).toBe(expected);
});

test.each([
  [89.99, 90, '89\u00A0%'],
  [92.7, 92.5, '92.7\u00A0%'],
  [92.49, 92.5, '92.4\u00A0%'],
])(
  'a share of %d with a limit of %d is formatted as %s',
  (sharePct, requiredCompliancePct, expected) => {
    expect(formatShare(sharePct, { requiredCompliancePct }, formatter)).toBe(expected);
  },
);

test.each([
  [25, '+25\u00A0%'],
  [4.8, '+4.8\u00A0%'],
  [-5.04, '-5.04\u00A0%'],
])('against limits of ±5, a change of %d is formatted as %s', (changePct, expected) => {
  expect(formatChange(changePct, lot, formatter)).toBe(expected);
});

test.each(['metric', 'us'])(
  'a temperature just below the window gets a decimal in %s units',
  unitSystem => {
    const localization = createTestLocalization({ unitSystem });

    expect(getTemperatureDecimalCount(99.9, ASPHALT_LOT_OVERRIDES, localization.formatter)).toBe(1);
  },
);
