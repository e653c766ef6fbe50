import { createTestLocalization } from '../../../dev/fixtures/localizationFixtures';
import { ASPHALT_LOT_OVERRIDES, LANE_LOT_OVERRIDES } from '../../../dev/fixtures/recordFixtures';
import { measureTestLot, overrideRules } from '../../../dev/fixtures/resultFixtures';
import { createNotes } from './notes';

function measureCalibratedLot({ lotOverrides, passes } = {}) {
  return measureTestLot({
    lotOverrides: { ...overrideRules({ requiredReferenceValue: 90 }), ...lotOverrides },
    passes,
    spotTestCount: 9,
  });
}

function listNoteIds(results) {
  return createNotes(results, createTestLocalization()).map(note => note.id);
}

test.each([
  ['an accuracy of 0.5 m', { passes: [{ accuracyM: 0.5 }] }, []],
  ['an accuracy of 3 m', { passes: [{ accuracyM: 3 }] }, ['indicativePasses']],
  ['no accuracy', { passes: [{ accuracyM: null }] }, ['unknownAccuracy']],
  ['lanes and no fix', { lotOverrides: LANE_LOT_OVERRIDES }, []],
  [
    'lanes wider than the drum',
    { lotOverrides: { ...LANE_LOT_OVERRIDES, laneWidthM: 3 } },
    ['wideLanes'],
  ],
  ['no stiffness target', { lotOverrides: { targetStiffness: null } }, ['stiffnessExcluded']],
  [
    'another stiffness unit',
    { lotOverrides: { stiffnessUnit: 'MN/m²' } },
    ['ignoredStiffness', 'stiffnessNotMeasured'],
  ],
  ['no stiffness reading', { passes: [{ stiffness: null }] }, ['stiffnessNotMeasured']],
  [
    'no temperature reading',
    { lotOverrides: ASPHALT_LOT_OVERRIDES },
    ['temperatureNotMeasured', 'uncalibrated'],
  ],
  [
    'asphalt and no temperature target',
    { lotOverrides: { machineType: 'tandem' } },
    ['temperatureExcluded', 'uncalibrated'],
  ],
])('a lot with %s has the expected notes', async (_description, options, expected) => {
  expect(listNoteIds(await measureCalibratedLot(options))).toEqual(expected);
});

test('a lot without spot tests is noted as uncalibrated', async () => {
  expect(listNoteIds(await measureTestLot())).toEqual(['uncalibrated']);
});

test('a damaged block is noted', async () => {
  const results = await measureCalibratedLot();
  results.summary.sessions[0].damagedBlockCount = 1;

  expect(listNoteIds(results)).toEqual(['damagedData']);
});
