import { createTestLocalization } from '../../../dev/fixtures/localizationFixtures';
import { ASPHALT_LOT_OVERRIDES } from '../../../dev/fixtures/recordFixtures';
import { measureTestLot, overrideRules } from '../../../dev/fixtures/resultFixtures';
import { findWeakAreas } from '../../domain/verification/weakAreas';
import { createCheckFigures } from './checkFigures';

async function listChecks(options) {
  const results = await measureTestLot(options);
  return createCheckFigures(
    results,
    await findWeakAreas(results, jest.fn()),
    createTestLocalization(),
  );
}

test('an advisory check asks for a review instead of failing', async () => {
  const checks = await listChecks({ passes: [{ stiffness: 20 }, { stiffness: 30 }] });

  expect(checks.map(check => check.status)).toEqual(['Failed', 'Review', 'Review', 'Not checked']);
});

test('without a stiffness reading no check passes', async () => {
  const checks = await listChecks({ passes: [{ stiffness: null }] });

  expect(checks.map(check => check.status)).toEqual(['Failed', ...Array(3).fill('Not checked')]);
});

test('asphalt has only the method and weak area checks', async () => {
  const checks = await listChecks({ lotOverrides: ASPHALT_LOT_OVERRIDES });

  expect(checks.map(check => check.id)).toEqual(['method', 'weakAreas']);
});

test('a narrowly failed calibration prints two different values', async () => {
  const checks = await listChecks({
    lotOverrides: overrideRules({ requiredReferenceValue: 100.02 }),
    spotTestCount: 9,
  });

  expect(checks.at(-1).finding).toMatch(/50\.0\sCMV, misses .* 50\.1\sCMV/);
});

test('the printed rule has the exact values of the lot', async () => {
  const checks = await listChecks({
    lotOverrides: overrideRules({ standardDeviationFactor: 1.645, minSpotTestCount: 6 }),
  });

  expect(checks.at(-1).rule).toMatch(/6 spot tests .* 1\.645 × standard deviation/);
});
