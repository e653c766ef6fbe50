import { convertFromUnit } from '../domain/units';
import { createFormatter } from './formatter';

const english = createFormatter({ language: 'en', unitSystem: 'metric', systemLocaleTag: 'en-GB' });
const german = createFormatter({ language: 'de', unitSystem: 'metric', systemLocaleTag: 'en-US' });
const american = createFormatter({ language: 'en', unitSystem: 'us', systemLocaleTag: 'en-US' });

test('a percentage below its limit is not rounded up to it', () => {
  expect(english.formatPercent(89.99)).toBe('89\u00A0%');
});

test('floating-point error does not lower an exact percentage', () => {
  expect(english.formatPercent((29 / 100) * 100)).toBe('29\u00A0%');
});

test.each([
  [25, '+25\u00A0%'],
  [-3, '-3\u00A0%'],
  [-0.2, '0\u00A0%'],
])('a change of %d is formatted as %s', (changePct, expected) => {
  expect(english.formatSignedPercent(changePct)).toBe(expected);
});

test('a null value is formatted as a dash without a unit', () => {
  expect(english.formatQuantity('temperature', null)).toBe('—');
});

test('numbers use the separators of the language', () => {
  expect(german.formatNumber(7240.5, 1)).toBe('7.240,5');
});

test('dates use the region of the system locale', () => {
  expect(american.formatDate(new Date(2027, 4, 12).getTime())).toBe('May 12, 2027');
});

test.each([
  ['temperature', 100, '212\u00A0°F'],
  ['speed', 16.09344, '10.0\u00A0mph'],
  ['area', 100, '1,076\u00A0ft²'],
  ['thickness', 7.62, '3.0\u00A0in'],
  ['frequency', 50, '3,000\u00A0vpm'],
])('%s %d is converted to %s', (quantity, value, expected) => {
  expect(american.formatQuantity(quantity, value)).toBe(expected);
});

test('a converted input has no floating-point error', () => {
  expect(convertFromUnit(7, american.getUnit('width'))).toBe(2.1336);
});

test.each([
  [59.9, '00:59'],
  [2530, '42:10'],
  [36_005, '10:00:05'],
])('the timer shows %d s as %s', (durationS, expected) => {
  expect(english.formatTimer(durationS)).toBe(expected);
});
