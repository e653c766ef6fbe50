import { getSitePosition } from '../../../dev/fixtures/recordFixtures';
import { COMPLIANT_PASSES, measureTestLot } from '../../../dev/fixtures/resultFixtures';
import { compareTrainingRun } from './compareTrainingRun';

const PASSES_WITH_WEAK_BAND = [...COMPLIANT_PASSES, { stiffness: 30, startM: 4, endM: 8 }];

async function compareMarks(northDistancesM) {
  const softSpotLocations = northDistancesM.map(northM => getSitePosition(3, northM));
  const measuredLot = await measureTestLot({ passes: PASSES_WITH_WEAK_BAND });
  return compareTrainingRun({ softSpotLocations }, measuredLot, jest.fn());
}

test('a mark within the tolerance of a weak area is confirmed', async () => {
  expect((await compareMarks([10.5])).marks).toMatchObject([
    { isBelowTarget: true, minStiffness: 30, weakAreaNumbers: [1] },
  ]);
});

test('a mark beyond the tolerance is not confirmed', async () => {
  expect((await compareMarks([11])).marks).toMatchObject([
    { isBelowTarget: false, minStiffness: 50, weakAreaNumbers: [] },
  ]);
});

test('a mark outside the lot is neither confirmed nor refuted', async () => {
  expect((await compareMarks([40])).marks).toMatchObject([{ isBelowTarget: null }]);
});

test('two marks on one weak area detect it once', async () => {
  expect((await compareMarks([5, 7])).detectedWeakAreaCount).toBe(1);
});

test('the measured pass count is the median', async () => {
  expect((await compareMarks([])).medianPassCount).toBe(3);
});

test('a lot that fails the method check is not ready', async () => {
  expect((await compareMarks([])).isReady).toBe(false);
});
