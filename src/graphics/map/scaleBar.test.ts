import { createTestLocalization } from '../../../dev/fixtures/localizationFixtures';
import { getScaleBar } from './scaleBar';

test.each([
  ['metric', 12, '5\u00A0m', 60],
  ['metric', 10, '10\u00A0m', 100],
  ['metric', 0.03, '2,000\u00A0m', 60],
  ['us', 12, '20\u00A0ft', 73.152],
])('in %s units at %d dp per metre the bar reads %s', (unitSystem, scale, label, length) => {
  const { formatter } = createTestLocalization({ unitSystem });
  expect(getScaleBar(scale, 100, formatter)).toMatchObject({
    label,
    length: expect.closeTo(length),
  });
});
