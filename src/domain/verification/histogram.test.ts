import { measureTestLot } from '../../../dev/fixtures/resultFixtures';
import { generatePasses } from '../../../dev/fixtures/sessionFixtures';
import { calculateHistogram } from './histogram';

async function calculateForStrips(readings, targetStiffness = 45) {
  const passes = readings.map((stiffness, stripIndex) => ({ stiffness, stripIndex }));
  const measuredLot = await measureTestLot({
    lotOverrides: { targetStiffness },
    generateSamples: lot => generatePasses(lot, passes),
  });
  return calculateHistogram(measuredLot, jest.fn());
}

test('each bin holds its share of the measured area', async () => {
  const { bins } = await calculateForStrips([60, 40, 40, 50]);

  expect(bins).toEqual([
    { min: 40, max: 41, areaPct: 50 },
    { min: 50, max: 51, areaPct: 25 },
    { min: 60, max: 61, areaPct: 25 },
  ]);
});

test('the target separates two bins', async () => {
  const { bins } = await calculateForStrips([20, 47.2, 47.3, 70], 47.3);

  expect([bins[1].max, bins[2].min]).toEqual([47.3, 47.3]);
});

test('equal readings give one bin', async () => {
  expect((await calculateForStrips([45, 45])).bins).toMatchObject([{ min: 45, areaPct: 100 }]);
});

test('a lot without a reading has no histogram', async () => {
  expect(await calculateForStrips([null])).toBeNull();
});
