import { ASPHALT_LOT_OVERRIDES, LANE_LOT_OVERRIDES } from '../../../dev/fixtures/recordFixtures';
import {
  COMPLIANT_PASSES,
  measureTestLot,
  overrideRules,
} from '../../../dev/fixtures/resultFixtures';
import { generatePasses } from '../../../dev/fixtures/sessionFixtures';
import { checkMethod, verifyLot } from './verifyLot';

test('a lot whose cells all comply meets its targets', async () => {
  expect(verifyLot(await measureTestLot()).verdict).toBe('met');
});

test('one compliant strip in an unrolled lot does not meet the targets', async () => {
  const results = await measureTestLot({
    generateSamples: lot => generatePasses(lot, COMPLIANT_PASSES),
  });

  expect(verifyLot(results).verdict).toBe('notMet');
});

test.each([
  [(57 / 100) * 100, true],
  [56.9999, false],
])('a lot compliance of %d against a required 57 gives %s', (lotCompliancePct, expected) => {
  expect(checkMethod({ requiredCompliancePct: 57 }, { lotCompliancePct })).toBe(expected);
});

test('a lane lot without a length has no verdict', async () => {
  const results = await measureTestLot({
    lotOverrides: { ...LANE_LOT_OVERRIDES, laneLengthM: null },
  });

  expect(verifyLot(results).verdict).toBeNull();
});

test.each([
  ['a passed', 90, 9, 'met'],
  ['a failed', 110, 9, 'notMet'],
  ['an unusable', 110, 8, 'met'],
])(
  '%s calibration decides the verdict of a compliant lot',
  async (_description, requiredReferenceValue, spotTestCount, expected) => {
    const results = await measureTestLot({
      lotOverrides: overrideRules({ requiredReferenceValue }),
      spotTestCount,
    });

    expect(verifyLot(results).verdict).toBe(expected);
  },
);

test('an outdated spot test does not count toward a usable calibration', async () => {
  const results = await measureTestLot({
    lotOverrides: overrideRules({ requiredReferenceValue: 90 }),
    spotTestCount: 9,
  });
  results.spotTests[0].isOutdated = true;

  expect(verifyLot(results).calibration.problem).toBe('tooFewSpotTests');
});

test.each([
  [[40, 42], 'increased'],
  [[40, 41.9], 'unchanged'],
  [[40, 38], 'unchanged'],
  [[40, 37.9], 'decreased'],
  [[40], 'notMeasured'],
])('the gain of passes with the stiffness %j is %s', async (readings, expected) => {
  const results = await measureTestLot({ passes: readings.map(stiffness => ({ stiffness })) });

  expect(verifyLot(results).gain).toBe(expected);
});

test('asphalt has no gain check and no calibration', async () => {
  const results = await measureTestLot({ lotOverrides: ASPHALT_LOT_OVERRIDES, spotTestCount: 9 });

  expect(verifyLot(results)).toMatchObject({ gain: null, calibration: null });
});
