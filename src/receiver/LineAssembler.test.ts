import { strToU8 } from 'fflate';
import { LineAssembler } from './LineAssembler';

function assembleLines(...fragments) {
  const assembler = new LineAssembler();
  return fragments.flatMap(fragment => assembler.appendBytes(strToU8(fragment)));
}

test('a line ends in CR LF or LF', () => {
  expect(assembleLines('$A\r', '\n$B\n$C')).toEqual(['$A', '$B']);
});

test('a sentence start discards the incomplete sentence before it', () => {
  expect(assembleLines('noise$A,1', '$B,2\n')).toEqual(['$B,2']);
});

test.each([
  [256, 1],
  [257, 0],
])('a sentence of %d characters gives %d lines', (length, expectedLineCount) => {
  expect(assembleLines('$'.padEnd(length, 'A'), '\r', '\n')).toHaveLength(expectedLineCount);
});
