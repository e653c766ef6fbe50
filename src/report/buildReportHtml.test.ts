import { createTestLocalization } from '../../dev/fixtures/localizationFixtures';
import { seedLot } from '../../dev/fixtures/recordFixtures';
import {
  COMPLIANT_PASSES,
  overrideRules,
  seedLinearSpotTests,
} from '../../dev/fixtures/resultFixtures';
import { generatePasses, seedSession, seedSessionRecord } from '../../dev/fixtures/sessionFixtures';
import { buildSampleReport } from '../../dev/reports/buildSampleReport';
import { SAMPLE_LOT_SEEDERS } from '../../dev/reports/sampleLots';
import { seedSimulatedSession } from '../../dev/simulator/seedSimulatedSession';
import {
  readPageTexts,
  seedCompliantLot,
  SPECIAL_CHARACTER_NAME,
} from '../../test/support/reportContent';

async function buildPageTexts(seedSampleLot, options) {
  return readPageTexts(await buildSampleReport(seedSampleLot, options));
}

async function buildText(seedSampleLot, options) {
  return (await buildPageTexts(seedSampleLot, options)).join(' ');
}

/** Of four strips, one is on target, one is too soft, one has one pass, and one is not rolled. */
async function seedMixedLot(storage) {
  const lot = seedLot(storage);
  const softPasses = Array(3).fill({ stripIndex: 1, stiffness: 30 });
  await seedSession(
    storage,
    lot,
    generatePasses(lot, [...COMPLIANT_PASSES, ...softPasses, { stripIndex: 2 }]),
  );
  return lot;
}

test.each([
  ['identity', 'North ring road West half Client County road authority Site Junction 4 to 6'],
  ['verdict', 'Targets not met 25 % of the lot is on target; 90 % is required.'],
  ['three shares', 'Lot on target 25 % Lot rolled 75 % Rolled area on target 33 %'],
  ['criteria', 'Stiffness 45 CMV or more 66 % Passes 3 or more 66 %'],
  [
    'area per class',
    /30 m² Too few passes.* 0 m² Too few passes.* 30 m² On target.* 30 m² Target missed.* 30 m² Not rolled/,
  ],
  ['signature lines', 'Contractor Name, date, signature Client Name, date, signature'],
])('page 1 has the %s', async (_, expected) => {
  const [coverText] = await buildPageTexts(seedMixedLot);

  expect(coverText).toMatch(expected);
});

test('every page has the revision and its page number', async () => {
  const pageTexts = await buildPageTexts(seedCompliantLot, { revisionNumber: 7 });

  expect(pageTexts.length).toBeGreaterThan(3);
  pageTexts.forEach((text, index) =>
    expect(text).toMatch(new RegExp(`Revision 7 .* Page ${index + 1} of ${pageTexts.length} `)),
  );
});

test.each([true, false])(
  'the training label on each page follows isTraining = %s',
  async isTraining => {
    const pageTexts = await buildPageTexts(storage => seedCompliantLot(storage, { isTraining }));

    expect(new Set(pageTexts.map(text => text.includes('Training lot')))).toEqual(
      new Set([isTraining]),
    );
  },
);

test('user text stays text', async () => {
  const overrides = {
    name: SPECIAL_CHARACTER_NAME,
    stiffnessUnit: '<b>',
    isTraining: true,
    trainerNote: '<b>',
  };

  const html = await buildSampleReport(async storage => {
    const lot = seedLot(storage, overrides);
    await seedSimulatedSession(storage, lot);
    return lot;
  });

  expect(html).not.toContain('<b>');
  expect(readPageTexts(html)[0]).toContain(SPECIAL_CHARACTER_NAME);
});

test('an earthwork report has the stiffness change', async () => {
  expect(await buildText(seedCompliantLot)).toContain('Mean stiffness change +25 %');
});

test('a weak area is listed with its location, area and minimum', async () => {
  expect(await buildText(seedMixedLot)).toMatch(/Minimum 1 48\.2\d+, 11\.4\d+ 30\.0 m² 30\.0 CMV/);
});

test('a calibrated report has the derived target', async () => {
  const text = await buildText(async storage => {
    const lot = await seedCompliantLot(storage, overrideRules({ requiredReferenceValue: 80 }));
    seedLinearSpotTests(storage, lot, 9);
    return lot;
  });

  expect(text).toContain('Calibrated target 40.0 CMV');
});

test('an excluded session is listed with its reason', async () => {
  const text = await buildText(async storage => {
    const lot = await seedCompliantLot(storage);
    const sessionId = seedSessionRecord(storage, lot).id;
    storage.repository.createRecord('sessionExclusions', {
      lotId: lot.id,
      sessionId,
      reason: 'Wrong lot',
    });
    return lot;
  });

  expect(text).toContain('Excluded: Wrong lot');
});

test('a parameter that was not measured is named instead of mapped', async () => {
  expect(await buildText(SAMPLE_LOT_SEEDERS['nothing-measured'])).toContain(
    'without a map: Stiffness, Temperature.',
  );
});

test('the report uses the language and units of its localization', async () => {
  const localization = createTestLocalization({ language: 'de', unitSystem: 'us' });

  expect(await buildText(seedCompliantLot, { localization })).toContain('Losgröße 1.292 ft²');
});

test('the progress increases to 1', async () => {
  const ratios = [];

  await buildSampleReport(seedCompliantLot, { onProgress: ratio => ratios.push(ratio) });

  expect(ratios).toEqual(ratios.toSorted());
  expect(ratios.at(-1)).toBe(1);
});

test('an abort ends the build', async () => {
  const controller = new AbortController();

  const build = buildSampleReport(seedCompliantLot, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(build).rejects.toThrow('aborted');
});
