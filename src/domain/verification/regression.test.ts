import { fitRegressionLine } from './regression';

function fitPairs(pairs) {
  return fitRegressionLine(
    pairs.map(([referenceValue, rollerValue]) => ({ referenceValue, rollerValue })),
  );
}

test('the roller value is regressed on the reference value', () => {
  expect(
    fitPairs([
      [1, 2],
      [2, 6],
      [3, 4],
      [4, 8],
    ]),
  ).toEqual({
    slope: expect.closeTo(1.6, 12),
    intercept: expect.closeTo(1, 12),
    correlationCoefficient: expect.closeTo(0.8, 12),
  });
});

test.each([
  ['no pair', []],
  ['one pair', [[1, 2]]],
  ['a constant reference value', [1, 2, 3].map(value => [0.1, value])],
  ['a constant roller value', [1, 2, 3].map(value => [value, 0.1])],
  ['a variance that underflows', [1, 2, 3].map(value => [value * 1e-200, value])],
])('%s gives null', (_description, pairs) => {
  expect(fitPairs(pairs)).toBeNull();
});
