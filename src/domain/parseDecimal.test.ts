import { parseDecimal } from './parseDecimal';

test.each([
  ['2.5', 2.5],
  ['2,5', 2.5],
  [' 45 ', 45],
  [',5', 0.5],
  ['3.', 3],
  ['−1,8', -1.8],
  ['0,125', 0.125],
  ['1.500', 1.5],
  ['1,250.5', 1250.5],
  ['1.250,5', 1250.5],
  ['1 250', 1250],
  ['1,250,000', 1250000],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text, '.')).toBe(expected);
});

test.each(['abc', '1e3', '0x10', '1,2,3', '4 5', '-', '12 m'])('rejects %j', text => {
  expect(parseDecimal(text, '.')).toBe('notANumber');
});

test.each([
  ['1,500', '.'],
  ['1.500', ','],
])('reports %j as ambiguous when the locale separator is %j', (text, localeSeparator) => {
  expect(parseDecimal(text, localeSeparator)).toBe('ambiguousSeparator');
});
