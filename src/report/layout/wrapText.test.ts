import fc from 'fast-check';
import { measureText, wrapText } from './wrapText';

const textArbitrary = fc.oneof(fc.string({ maxLength: 300 }), fc.string({ unit: 'grapheme' }));
const widthArbitrary = fc.integer({ min: 20, max: 700 });

test('breaks at the last space that fits', () => {
  expect(wrapText('one two three', 'body', measureText('one two t', 'body'))).toEqual([
    'one two',
    'three',
  ]);
});

test('keeps a value and its unit together', () => {
  expect(wrapText('from 45\u00A0CMV', 'body', measureText('from 45 C', 'body'))).toEqual([
    'from',
    '45\u00A0CMV',
  ]);
});

test('treats a line break as a space', () => {
  expect(wrapText('one\ntwo', 'body', 500)).toEqual(['one two']);
});

test('no line exceeds maxWidth', () => {
  fc.assert(
    fc.property(textArbitrary, widthArbitrary, (text, maxWidth) => {
      const widths = wrapText(text, 'body', maxWidth).map(line => measureText(line, 'body'));

      expect(Math.max(...widths)).toBeLessThan(maxWidth + 1e-6);
    }),
    { seed: 1 },
  );
});

test('keeps every visible character in order', () => {
  fc.assert(
    fc.property(textArbitrary, widthArbitrary, (text, maxWidth) => {
      expect(wrapText(text, 'body', maxWidth).join('').replace(/\s/g, '')).toBe(
        text.replace(/\s/g, ''),
      );
    }),
    { seed: 2 },
  );
});
