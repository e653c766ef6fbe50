import { DEFAULT_VERIFICATION_RULES } from '../lotRules';
import { evaluateCalibration, roundRollerTarget } from './calibration';

const LINEAR_ROLLER_VALUES = [30, 35, 40, 45, 50, 55, 60, 65, 70];

function calibrateLot({ rollerValues = LINEAR_ROLLER_VALUES, mean = 60, ...rules } = {}) {
  return evaluateCalibration(
    rollerValues.map((rollerValue, index) => ({ referenceValue: 60 + 10 * index, rollerValue })),
    { ...DEFAULT_VERIFICATION_RULES, requiredReferenceValue: 100, ...rules },
    { stiffness: mean && { mean }, stiffnessStandardDeviation: 5 },
  );
}

test('the roller target is the line at the required reference value', () => {
  expect(calibrateLot().rollerTarget).toBe(50);
});

test.each([
  [56.4, true],
  [56.39, false],
  [null, false],
])(
  'a mean of %s with a deviation of 5 against a target of 50 gives isPassed %s',
  (mean, expected) => {
    expect(calibrateLot({ mean }).isPassed).toBe(expected);
  },
);

test.each([
  ['tooFewSpotTests', { rollerValues: LINEAR_ROLLER_VALUES.slice(1) }],
  ['noVariance', { rollerValues: Array(9).fill(50) }],
  ['weakCorrelation', { rollerValues: [50, 30, 60, 40, 55, 35, 65, 45, 50] }],
  ['weakCorrelation', { rollerValues: LINEAR_ROLLER_VALUES.toReversed() }],
  ['noRequiredValue', { requiredReferenceValue: null }],
  [
    'targetNotPositive',
    { rollerValues: LINEAR_ROLLER_VALUES.map(value => value - 25), requiredReferenceValue: 10 },
  ],
])('the calibration is unusable with the problem %s', (problem, options) => {
  expect(calibrateLot(options)).toMatchObject({ isUsable: false, problem });
});

test('a perfect fit reaches a required correlation of 1', () => {
  expect(calibrateLot({ minCorrelationCoefficient: 1 }).isUsable).toBe(true);
});

test.each([
  [47.31, 47.4],
  [47.3, 47.3],
])('a roller target of %d is rounded to %s', (rollerTarget, expected) => {
  expect(roundRollerTarget({ rollerTarget })).toBe(expected);
});
